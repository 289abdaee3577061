import { descending } from "../descending";
import type { Corpus, Indexed } from "../indexing/corpus";
import { GAP, NOTES, type TextIndex } from "../indexing/textIndex";
import type { Hits } from "./hits";

const MOST_CLOSE = 50;
/** A word that stands far from the others keeps this share of its value, and is halfway there at this many words. */
const FAR_SHARE = 0.35;
const HALF_DISTANCE = 20;
/** An entry under this share of the best score is left out. */
const LEAST_SHARE = 0.4;
/** Passages are scored, best candidates first, until this many hits have been read. */
const MOST_READ = 4000;
/** Candidates are taken in this many steps to a point of score. */
const STEPS = 8;

/** The score of a slot's best passage. Words in its title, tags or game count for every passage. */
function passageScore(
  { places }: TextIndex,
  hits: Hits,
  slot: number,
  termCount: number,
): { score: number; read: number } {
  const { positions, terms, values, previous } = hits;
  const floors = new Array<number>(termCount).fill(0);
  const inNotes: number[] = [];
  for (let hit = hits.last[slot]; hit > 0; hit = previous[hit]) {
    const isNote = (places[positions[hit]] & 3) === NOTES;
    floors[terms[hit]] = Math.max(floors[terms[hit]], isNote ? FAR_SHARE * values[hit] : values[hit]);
    if (isNote) inNotes.push(hit);
  }

  const nearest = new Array<number>(termCount).fill(0);
  const valueAt = (hit: number, position: number): number =>
    values[hit] * (FAR_SHARE + ((1 - FAR_SHARE) * HALF_DISTANCE) / (HALF_DISTANCE + position - positions[hit]));
  let score = floors.reduce((sum, floor) => sum + floor, 0);
  inNotes.sort((a, b) => positions[a] - positions[b]);
  for (let at = 0; at < inNotes.length; at++) {
    const hit = inNotes[at];
    const position = positions[hit];
    if (values[hit] >= valueAt(nearest[terms[hit]], position)) nearest[terms[hit]] = hit;
    let sum = 0;
    for (let term = 0; term < termCount; term++) sum += Math.max(floors[term], valueAt(nearest[term], position));
    if (sum > score) score = sum;
  }
  return { score, read: inNotes.length + 10 };
}

/** How many tokens the title or game has in which a slot's last hit stands. Of two such names, the shorter fits better. */
function nameLength({ places, stream }: TextIndex, hits: Hits, slot: number): number {
  let start = hits.positions[hits.last[slot]];
  if ((places[start] & 3) === NOTES) return 0;
  let end = start;
  while (stream[start - 1] !== GAP) start--;
  while (stream[end] !== GAP) end++;
  return end - start;
}

/** The best of some documents that have hits, best first. Ties keep their order. */
export function rankClose<Doc extends Indexed>(
  { text }: Corpus<Doc>,
  hits: Hits,
  termCount: number,
  candidates: Doc[],
): Doc[] {
  const { ceilings, termCounts } = hits;
  const steps = new Int32Array(candidates.length);
  for (let at = 0; at < steps.length; at++) steps[at] = STEPS * ceilings[candidates[at].slot] + 1;
  const order = descending(steps);

  const best: { doc: Doc; score: number }[] = [];
  let read = 0;
  // A score never passes its ceiling, so candidates are taken from the highest down until none could get in.
  for (let next = 0; next < order.length; next++) {
    const doc = candidates[order[next]];
    const toBeat = Math.max(best[MOST_CLOSE - 1]?.score ?? 0, LEAST_SHARE * (best[0]?.score ?? 0));
    if (steps[order[next]] / STEPS <= toBeat || (read > MOST_READ && best.length === MOST_CLOSE)) break;
    let score = ceilings[doc.slot];
    if (score <= toBeat) continue;
    if (termCounts[doc.slot] > 1) {
      const passage =
        read > MOST_READ ? { score: FAR_SHARE * score, read: 0 } : passageScore(text, hits, doc.slot, termCount);
      read += passage.read;
      score = passage.score;
    }
    score *= 1 - nameLength(text, hits, doc.slot) / 1000;
    let place = best.length;
    while (place > 0 && best[place - 1].score < score) place--;
    if (place < MOST_CLOSE) best.splice(place, 0, { doc, score });
    if (best.length > MOST_CLOSE) best.pop();
  }
  return best.filter(({ score }) => score >= LEAST_SHARE * best[0].score).map(({ doc }) => doc);
}
