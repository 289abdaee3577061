import type { Doc } from "./indexing/searchIndex";

export interface Totals {
  playedMin: number;
  plannedMin: number;
  /** Over the played sessions that have a duration. Null unless there are several. */
  averageMin: number | null;
}

export function totalsOf(docs: Doc[]): Totals {
  let playedMin = 0;
  let plannedMin = 0;
  let timed = 0;
  for (let at = 0, end = docs.length; at < end; at++) {
    const doc = docs[at];
    if (doc.playedMin > 0) {
      playedMin += doc.playedMin;
      timed++;
    } else plannedMin += doc.plannedMin;
  }
  return { playedMin, plannedMin, averageMin: timed > 1 ? Math.round(playedMin / timed) : null };
}
