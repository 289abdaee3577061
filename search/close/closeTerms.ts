import type { Name } from "../indexing/nameIndex";
import type { TextIndex } from "../indexing/textIndex";
import type { Lookup } from "../lookup";
import type { Query } from "../parse";
import { isFiller } from "../text/fillers";
import type { NameForm } from "../text/nameForms";
import { unspacedRunsOf, wordsOf } from "../text/tokenize";
import { countOfWord, variantsOf } from "./variants";

/** Past this many words a keyword is pasted text, and its first words must do. */
const MOST_TERMS = 12;

/** A word of a keyword, with all that it may stand for. */
export interface CloseTerm {
  text: string;
  /** The journal's words, each with how surely. */
  variants: Map<number, number>;
  names: { name: Name; form: NameForm }[];
  /** In a script without spaces: the tokens that hold it. */
  tokens: number[];
}

function wordsOfPart(part: string): string[] {
  const words = wordsOf(part);
  // S.T.A.L.K.E.R. and d&d are one word each.
  const isSpelledOut = words.length > 1 && words.every(({ length }) => length === 1);
  return [...(isSpelledOut ? [words.join("")] : words), ...unspacedRunsOf(part)];
}

/** Two of the journal's words that a word is made of, as chainmail is, or a word and a number, as civ5 is. */
function halvesOf(index: TextIndex, word: string): string[] {
  const numbered = /^(\D{2,})(\d+)$/.exec(word);
  if (numbered) return numbered.slice(1);
  const countOf = (half: string): number => countOfWord(index, index.vocabulary.wordIds.get(half));
  let best = { halves: [] as string[], count: 0 };
  for (let at = 3; at <= word.length - 3; at++) {
    const halves = [word.slice(0, at), word.slice(at)];
    const count = halves.some(isFiller) ? 0 : Math.min(...halves.map(countOf));
    if (count > best.count) best = { halves, count };
  }
  return best.halves;
}

/** The words of a keyword that tell entries apart. Quotes, punctuation and filler words are left out. */
export function closeTermsOf(index: TextIndex, lookup: Lookup, { terms }: Query): CloseTerm[] {
  const termOf = (text: string): CloseTerm =>
    wordsOf(text).length === 0
      ? { text, variants: new Map(), names: [], tokens: lookup.tokensContaining(text).tokens }
      : { text, variants: variantsOf(index, lookup, text), names: index.names.find(text), tokens: [] };
  const isSure = ({ variants, names }: CloseTerm): boolean =>
    names.length > 0 || [...variants.values()].some((weight) => weight >= 0.8);

  const words = [...new Set(terms.flatMap(({ parts }) => parts.flatMap(wordsOfPart)))];
  // Typed alone, a filler word may be initials, as got is for Game of Thrones.
  if (words.length === 1 && isFiller(words[0]))
    return [{ text: words[0], variants: new Map(), names: index.names.find(words[0]), tokens: [] }];
  return words
    .filter((word) => !isFiller(word))
    .slice(0, MOST_TERMS)
    .flatMap((word) => {
      const term = termOf(word);
      const halves = isSure(term) ? [] : halvesOf(index, word);
      return halves.length > 0 ? halves.map(termOf) : [term];
    })
    .slice(0, MOST_TERMS);
}
