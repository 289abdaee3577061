import type { GestureResponderEvent } from "react-native";
import { create } from "zustand";

interface Point {
  x: number;
  y: number;
}

/** Where the player tapped a moment ago. `DoubleTapShield` covers that spot, and clears it. */
export const useLastTap = create<{ point: Point | null }>(() => ({ point: null }));

export function recordTap(event?: GestureResponderEvent): void {
  // A press by keyboard or screen reader has no place on the screen.
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (x && y) useLastTap.setState({ point: { x, y } });
}
