import type { SearchedFields, TextIndex } from "./textIndex";

export interface Indexed {
  entry: SearchedFields;
  slot: number;
}

/** The documents of a text index that are in use. Whatever is added to the index later is not among them. */
export interface Corpus<Doc extends Indexed> {
  text: TextIndex;
  /** In the order that breaks ties. */
  docs: Doc[];
  /** For each slot, its index in `docs` plus one. Zero for one that is not in use. */
  numbers: Int32Array;
}

export function corpusOf<Doc extends Indexed>(text: TextIndex, docs: Doc[]): Corpus<Doc> {
  const numbers = new Int32Array(text.size);
  for (let at = 0; at < docs.length; at++) numbers[docs[at].slot] = at + 1;
  text.vocabulary.words.prepare();
  text.vocabulary.tokenTexts.prepare();
  return { text, docs, numbers };
}

/** The documents in these distinct slots, in order, but for those `except`. */
export function docsIn<Doc extends Indexed>(
  { docs, numbers }: Corpus<Doc>,
  slots: Int32Array,
  except: Doc[] = [],
): Doc[] {
  if (slots.length === 0) return [];
  const marks = new Uint8Array(docs.length + 1);
  for (let at = 0; at < slots.length; at++) marks[numbers[slots[at]]] = 1;
  for (let at = 0; at < except.length; at++) marks[numbers[except[at].slot]] = 0;
  const found = new Array<Doc>(slots.length);
  let length = 0;
  // The native search for the next mark beats both a loop and a sort.
  for (let number = marks.indexOf(1, 1); number > 0; number = marks.indexOf(1, number + 1))
    found[length++] = docs[number - 1];
  found.length = length;
  return found;
}
