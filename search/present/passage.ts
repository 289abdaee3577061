import type { Range } from "../text/ranges";
import type { EntryMarks, Mark } from "./marks";

/** A full stop before a space, a sentence's end in Chinese or Japanese, or a line break. */
const SENTENCE_END = /[.!?]["”’')\]]*\s+|[。！？]|\n+/g;
/** A title such as Mr. ends no sentence, and nor does an initial. */
const ABBREVIATION = /(?:^|\s)(?:[A-Z]|[DMS]rs?|Ms|St|vs)$/;

/** The sentence of the notes that answers a search best, and one mark in it for each term that it has. */
export interface Passage extends Range {
  anchors: Mark[];
}

function sentencesOf(text: string): Range[] {
  const sentences: Range[] = [];
  let start = 0;
  for (const { index, 0: stop } of text.matchAll(SENTENCE_END)) {
    if (stop === ". " && ABBREVIATION.test(text.slice(Math.max(start, index - 4), index))) continue;
    sentences.push({ start, end: (start = index + stop.length) });
  }
  return [...sentences, { start, end: text.length }];
}

/** For each term among some marks, the one nearest to `centre`. */
function around(marks: Mark[], centre: Mark): Mark[] {
  const nearest = new Map<number, Mark>();
  const distance = ({ start }: Mark): number => Math.abs(start - centre.start);
  for (const mark of marks) {
    const known = nearest.get(mark.term);
    if (!known || distance(mark) < distance(known)) nearest.set(mark.term, mark);
  }
  return [...nearest.values()].sort((a, b) => a.start - b.start);
}

export function bestPassage(notes: string, marks: EntryMarks): Passage | null {
  if (marks.notes.length === 0) return null;
  // A term counts for less the more often the notes have it, and when the row shows it anyway.
  const shown = new Set([...marks.title, ...marks.game, ...marks.tags.flat()].map(({ term }) => term));
  const counts: number[] = [];
  for (const { term } of marks.notes) counts[term] = (counts[term] ?? 0) + 1;
  const worth = ({ term, strength }: Mark): number => strength * (shown.has(term) ? 0.2 : 1) * (1 + 1 / counts[term]);

  let best: Passage | null = null;
  let bestScore = 0;
  for (const sentence of sentencesOf(notes)) {
    const inside = marks.notes.filter(({ start }) => start >= sentence.start && start < sentence.end);
    if (inside.length === 0) continue;
    const rarest = Math.min(...new Set(inside.map(({ term }) => counts[term])));
    for (const centre of inside.filter(({ term }) => counts[term] === rarest).slice(0, 8)) {
      const anchors = around(inside, centre);
      const spread = anchors[anchors.length - 1].start - anchors[0].start;
      const score = anchors.reduce((sum, mark) => sum + worth(mark), 0) - spread / 1e6;
      if (score > bestScore) [best, bestScore] = [{ ...sentence, anchors }, score];
    }
  }
  return best;
}
