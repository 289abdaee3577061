import { memoize } from "@/journal/memoize";
import { descending } from "./descending";
import { fitOfGrade, isSingleLetter, type Matches } from "./find";
import type { Corpus, Indexed } from "./indexing/corpus";
import type { TextIndex } from "./indexing/textIndex";
import type { Lookup } from "./lookup";
import type { Query } from "./parse";
import { fold } from "./text/fold";
import { WHOLE_WORD, wordsOf } from "./text/tokenize";

/** Nearness is measured between this many terms at most. */
const MOST_TERMS = 12;
/** Terms that are this many words apart are as scattered as any. */
const FARTHEST = 500;

const bareName = (name: string): string => wordsOf(fold(name)).join(" ");
const bareGame = memoize(bareName);

/** For each token, one bit for each term that it holds; and for each term, its fit in each token. */
function termTables(
  { vocabulary }: TextIndex,
  lookup: Lookup,
  { terms }: Query,
): { bits: Uint16Array; fits: Uint8Array[] } {
  const bits = new Uint16Array(vocabulary.tokens.length);
  const fits = terms.slice(0, MOST_TERMS).map((term, at) => {
    const [text] = term.parts;
    if (!isSingleLetter(term)) {
      const hits = lookup.tokensContaining(text);
      hits.tokens.forEach((token) => (bits[token] |= 1 << at));
      return hits.fits;
    }
    const asWord = new Uint8Array(bits.length);
    vocabulary.tokensOfWord[vocabulary.wordIds.get(text) ?? -1]?.forEach((token) => {
      bits[token] |= 1 << at;
      asWord[token] = WHOLE_WORD;
    });
    return asWord;
  });
  return { bits, fits };
}

/** Makes a measure of how few tokens hold the best hit of every term. In the keyword's order is a half step nearer. */
function spanMeasure(index: TextIndex, lookup: Lookup, query: Query, grades: Uint8Array[]): (slot: number) => number {
  const { stream, starts } = index;
  const { bits, fits } = termTables(index, lookup, query);
  const count = fits.length;
  const seen = new Int32Array(count);
  // A single letter has a place only as a word of its own, so an entry without that word need not be read.
  const letters = grades.filter((_, term) => term < count && isSingleLetter(query.terms[term]));
  return (slot) => {
    for (let at = 0; at < letters.length; at++) if (fitOfGrade(letters[at][slot]) < WHOLE_WORD) return Infinity;
    let best = Infinity;
    seen.fill(0);
    for (let position = starts[slot], end = starts[slot + 1]; position < end && best > count - 1; position++) {
      const token = stream[position];
      if (!(bits[token] > 0)) continue;
      let first = position;
      let disorder = 0;
      for (let term = 0; term < count; term++) {
        const fit = fits[term][token];
        if (fit > 0 && fit >= fitOfGrade(grades[term][slot])) seen[term] = position;
        if (seen[term] < first) first = seen[term];
        if (term > 0 && seen[term] < seen[term - 1]) disorder = 0.5;
      }
      if (first > 0) best = Math.min(best, Math.max(position - first + disorder, count - 1));
    }
    return best;
  };
}

/** Orders by the sum of the terms' fits, then by that of their fields, with a step between for a game named in full. */
function scoresOf(docs: Indexed[], grades: Uint8Array[], name: string): Int32Array {
  const scores = new Int32Array(docs.length);
  const fitStep = 4 * grades.length + 1;
  for (let at = 0; at < docs.length; at++) {
    const { slot } = docs[at];
    let fits = 0;
    let fields = 0;
    for (let term = 0; term < grades.length; term++) {
      const grade = grades[term][slot];
      fits += grade >> 2;
      fields += grade & 3;
    }
    scores[at] = fitStep * fits + (fields === 0 && bareGame(docs[at].entry.game) === name ? 1 : 2 * fields);
  }
  return scores;
}

/**
 * The first `limit` of some matches, best first: by how well the terms fit, then by their fields, then a game that
 * the keyword names in full, then by how near the terms stand. Ties keep their order.
 */
export function rankMatches<Doc extends Indexed>(
  { text }: Corpus<Doc>,
  lookup: Lookup,
  query: Query,
  { docs, grades }: Matches<Doc>,
  limit: number,
): Doc[] {
  const scores = scoresOf(docs, grades, bareName(query.keyword));
  const order = descending(scores);
  const nearest = Math.min(grades.length, MOST_TERMS) - 1;
  if (nearest < 1 || docs.length < 2) return Array.from(order.subarray(0, limit), (at) => docs[at]);

  const spanOf = spanMeasure(text, lookup, query, grades);
  let ranked: Doc[] = [];
  for (let next = 0; next < order.length && ranked.length < limit;) {
    const wanted = limit - ranked.length;
    const score = scores[order[next]];
    const equals: Doc[] = [];
    const nearness: number[] = [];
    // Once enough have their terms side by side, no later one can pass them.
    for (let unbeatable = 0; scores[order[next]] === score && unbeatable < wanted; next++) {
      const span = spanOf(docs[order[next]].slot);
      if (span === nearest) unbeatable++;
      equals.push(docs[order[next]]);
      nearness.push(2 * Math.max(0, FARTHEST - span));
    }
    ranked = ranked.concat(Array.from(descending(Int32Array.from(nearness)).subarray(0, wanted), (at) => equals[at]));
  }
  return ranked;
}
