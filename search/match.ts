import { lowerCaseText, type Catalog, type Doc } from "./catalog";
import type { Keyword } from "./keyword";

/** The documents that a keyword finds, each list in journal order. */
export interface Matches {
  /** The keyword stands in one field as typed. */
  together: Doc[];
  /** Its words and phrases are all there, but apart. */
  apart: Doc[];
}

/**
 * Counts, for each slot, how many of `words` in a row the lexicon vouches for. A word that is nearly
 * everywhere is quicker to find in the text itself, and is left out of `vouched`.
 */
function consultLexicon({ lexicon, slots }: Catalog, words: string[]): { marks: Uint8Array; vouched: string[] } {
  const marks = new Uint8Array(slots.length);
  const vouched: string[] = [];
  let budget = 2 * lexicon.size;
  for (const word of words) {
    const found = lexicon.find(word, budget);
    if (!found) continue;
    const before = vouched.length;
    const after = vouched.push(word);
    found.lists.forEach((list) => {
      for (let at = 0, end = list.length; at < end; at++) if (marks[list[at]] === before) marks[list[at]] = after;
    });
    budget = Math.min(budget, 8 * found.cost);
  }
  return { marks, vouched };
}

export function matchKeyword(catalog: Catalog, { literal, whole, terms }: Keyword): Matches {
  const { docs } = catalog;
  if (literal === "") return { together: docs, apart: [] };
  if (whole === "") return { together: docs.filter(({ entry }) => lowerCaseText(entry).includes(literal)), apart: [] };

  const words = [...new Set(terms.flatMap((term) => term.split(" ")))].sort((a, b) => b.length - a.length);
  const { marks, vouched } = consultLexicon(catalog, words);
  const needed = vouched.length;
  const indexed = catalog.lexicon.size;
  const wholeIsVouched = vouched.includes(whole);
  const unvouched = terms.filter((term) => !vouched.includes(term));

  const together: Doc[] = [];
  const apart: Doc[] = [];
  let found = 0;
  for (let at = 0, end = docs.length; at < end; at++) {
    const doc = docs[at];
    if (doc.literal !== null && doc.literal.includes(literal)) together[found++] = doc;
    else if (marks[doc.slot] === needed || doc.slot >= indexed) {
      const inLexicon = doc.slot < indexed;
      if ((wholeIsVouched && inLexicon) || doc.text.includes(whole)) together[found++] = doc;
      else if (holdsAll(doc.text, inLexicon ? unvouched : terms, whole)) apart.push(doc);
    }
  }
  return { together, apart };
}

function holdsAll(text: string, terms: string[], knownAbsent: string): boolean {
  for (let at = 0; at < terms.length; at++) if (terms[at] === knownAbsent || !text.includes(terms[at])) return false;
  return true;
}
