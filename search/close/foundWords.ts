import type { TextIndex } from "../indexing/textIndex";
import { spellingIn } from "../text/ranges";
import type { CloseTerm } from "./closeTerms";
import type { Hits } from "./hits";

function wordsAt({ stream, vocabulary }: TextIndex, { text, variants, names }: CloseTerm, position: number): string {
  const token = stream[position];
  let best = { words: text, weight: 0 };
  for (const word of vocabulary.wordsOfToken[token]) {
    const weight = variants.get(vocabulary.wordIds.get(word) ?? -1) ?? 0;
    if (weight > best.weight) best = { words: spellingIn(vocabulary.spellings[token], word), weight };
  }
  const named = names.find(({ name }) => name.positions.includes(position));
  if (!named || named.form.weight <= best.weight) return best.words;
  const words = named.name.words.slice(named.form.from, named.form.to).map((word) => word.text);
  return words.filter((word) => word !== "and").join(words.every(({ length }) => length === 1) ? "." : " ");
}

/** For each term that a slot has, the words that it really has for it. */
export function foundWords(index: TextIndex, terms: CloseTerm[], hits: Hits, slot: number): string[] {
  const best = terms.map(() => 0);
  for (let hit = hits.last[slot]; hit > 0; hit = hits.previous[hit])
    if (hits.values[hit] > hits.values[best[hits.terms[hit]]]) best[hits.terms[hit]] = hit;
  return terms.flatMap((term, at) => (best[at] > 0 ? [wordsAt(index, term, hits.positions[best[at]])] : []));
}
