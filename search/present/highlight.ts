import { joinRanges, type Range } from "../text/ranges";

export interface Run {
  text: string;
  /** For a highlighted run, its number among those of the text. */
  match?: number;
}

/** The stretches to highlight, in order. Marks with only spaces between them are one. */
export function highlightsIn(text: string, marks: Range[]): Range[] {
  return joinRanges(marks, ({ start, end }) => /^ +$/.test(text.slice(start, end)));
}

/** Cuts a text, or a window of it, into highlighted and plain runs. */
export function runsIn(text: string, marks: Range[], window: Range = { start: 0, end: text.length }): Run[] {
  const runs: Run[] = [];
  let at = window.start;
  const take = (until: number, match?: number): void => {
    const end = Math.min(until, window.end);
    if (end <= at) return;
    runs.push({ text: text.slice(at, end), match });
    at = end;
  };
  highlightsIn(text, marks).forEach(({ start, end }, number) => {
    take(start);
    take(end, number);
  });
  take(window.end);
  return runs;
}
