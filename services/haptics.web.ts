/** A browser stays still: its only haptic is a coarse buzz, which it refuses outside a tap. */
export const haptics = { tick: (): void => undefined, outcome: (): void => undefined };
