/** Long work that pauses often, yielding how much of it is done (0 to 1), so that the screen stays alive. */
export type Work<Result> = Generator<number, Result, void>;

export type OnProgress = (fraction: number) => void;
