import { docsIn, type Corpus, type Indexed } from "./indexing/corpus";
import { lowerCaseText, searchedTexts, type TextIndex } from "./indexing/textIndex";
import type { Lookup, TokenHits } from "./lookup";
import type { Query, Term } from "./parse";
import { fitOfPhrase, letterBits, WHOLE_WORD, type Token } from "./text/tokenize";

/** The documents that a keyword finds, in the corpus's order. */
export interface Matches<Doc> {
  docs: Doc[];
  /** For each term, in the keyword's order: by slot, 4 * fit + field of its best hit. */
  grades: Uint8Array[];
}

export const fitOfGrade = (grade: number): number => grade >> 2;

export function isSingleLetter({ parts }: Term): boolean {
  return parts.length === 1 && parts[0].length === 1 && letterBits(parts[0]) !== 0;
}

// Four ways to fill in the grades of one term. `among` are the slots that are still in play, or null for all.

function gradeLetter({ letters, size }: TextIndex, letter: string, among: Int32Array | null, grades: Uint8Array): void {
  const bit = letterBits(letter);
  for (let at = 0, end = among ? among.length : size; at < end; at++) {
    const slot = among ? among[at] : at;
    const first = 9 * slot;
    let set = 8;
    while (set >= 0 && (letters[first + set] & bit) === 0) set--;
    if (set >= 0) grades[slot] = 4 + set + ((set / 3) | 0);
  }
}

/** Returns the slots that it has graded. */
function gradeByPositions(index: TextIndex, { tokens, fits, count }: TokenHits, grades: Uint8Array): Int32Array {
  const { latest, previous, places } = index;
  const found = new Int32Array(Math.min(count, grades.length));
  let length = 0;
  for (let at = 0; at < tokens.length; at++) {
    const fit = 4 * fits[tokens[at]];
    let place = -1;
    for (let position = latest[tokens[at]]; position > 0; position = previous[position]) {
      const next = places[position];
      // A common word comes again and again in one field.
      if (next === place) continue;
      place = next;
      const before = grades[place >> 2];
      if (fit + (place & 3) <= before) continue;
      if (before === 0) found[length++] = place >> 2;
      grades[place >> 2] = fit + (place & 3);
    }
  }
  return found.subarray(0, length);
}

function gradeByReading(index: TextIndex, { fits }: TokenHits, among: Int32Array, grades: Uint8Array): void {
  const { starts, stream, places } = index;
  for (let at = 0; at < among.length; at++) {
    const slot = among[at];
    for (let position = starts[slot], end = starts[slot + 1]; position < end; position++) {
      const fit = fits[stream[position]];
      if (fit > 0) grades[slot] = Math.max(grades[slot], 4 * fit + (places[position] & 3));
    }
  }
}

function gradePhrase(index: TextIndex, lookup: Lookup, parts: string[], grades: Uint8Array): void {
  const { latest, previous, places, stream, vocabulary } = index;
  // It starts from its rarest part. A short one is in so many tokens that even looking it up is slow.
  const longest = Math.min(3, Math.max(...parts.map(({ length }) => length)));
  const [{ tokens, offset }] = parts
    .flatMap((part, at) => (part.length >= longest ? [{ ...lookup.tokensContaining(part), offset: at }] : []))
    .sort((a, b) => a.count - b.count);
  let start = 0;
  const tokenAt = (part: number): Token | undefined => vocabulary.tokens[stream[start + part]];
  for (let at = 0; at < tokens.length; at++) {
    for (let position = latest[tokens[at]]; position > 0; position = previous[position]) {
      start = position - offset;
      const fit = fitOfPhrase(parts, tokenAt);
      const place = places[position];
      if (fit > 0) grades[place >> 2] = Math.max(grades[place >> 2], 4 * fit + (place & 3));
    }
  }
}

function graded(among: Int32Array | null, grades: Uint8Array): Int32Array {
  const found = new Int32Array(among ? among.length : grades.length);
  let length = 0;
  for (let at = 0, end = found.length; at < end; at++) {
    const slot = among ? among[at] : at;
    if (grades[slot] > 0) found[length++] = slot;
  }
  return found.subarray(0, length);
}

/** Grades a term, and returns the slots in play that hold it. */
function narrowByTerm(
  index: TextIndex,
  lookup: Lookup,
  term: Term,
  among: Int32Array | null,
  grades: Uint8Array,
): Int32Array {
  if (isSingleLetter(term)) gradeLetter(index, term.parts[0], among, grades);
  else if (term.parts.length > 1) gradePhrase(index, lookup, term.parts, grades);
  else {
    const hits = lookup.tokensContaining(term.parts[0]);
    if (!among) return gradeByPositions(index, hits, grades);
    // Reading a few documents through is quicker than visiting every position of a common word.
    if ((among.length * index.length) / index.size < hits.count) gradeByReading(index, hits, among, grades);
    else gradeByPositions(index, hits, grades);
  }
  return graded(among, grades);
}

/** For each slot, the grade of one term. */
export function gradesOf(index: TextIndex, lookup: Lookup, term: Term): Uint8Array {
  const grades = new Uint8Array(index.size);
  narrowByTerm(index, lookup, term, null, grades);
  return grades;
}

/** The documents that hold every term of the keyword, or else hold it as a plain substring of one field. */
export function findMatches<Doc extends Indexed>(corpus: Corpus<Doc>, lookup: Lookup, query: Query): Matches<Doc> {
  const { text, docs, numbers } = corpus;
  const { literal, terms } = query;
  const grades = terms.map(() => new Uint8Array(text.size));
  // What folds to nothing has no case.
  if (terms.length === 0)
    return { docs: docs.filter(({ entry }) => searchedTexts(entry).some((field) => field.includes(literal))), grades };

  // The longest term is likely the rarest, and leaves the others least to do.
  const lengthOf = (term: number): number => terms[term].parts.join("").length;
  const [first, ...others] = terms.map((_, term) => term).sort((a, b) => lengthOf(b) - lengthOf(a));
  let slots = narrowByTerm(text, lookup, terms[first], null, grades[first]);
  for (const term of others) if (slots.length > 0) slots = narrowByTerm(text, lookup, terms[term], slots, grades[term]);

  const quoted = grades.filter((_, term) => terms[term].whole);
  if (quoted.length > 0) {
    slots = slots.filter(
      (slot) =>
        quoted.every((ofTerm) => fitOfGrade(ofTerm[slot]) === WHOLE_WORD) ||
        (numbers[slot] > 0 && lowerCaseText(docs[numbers[slot] - 1].entry).includes(literal)),
    );
  }
  const plain: number[] = [];
  text.literals.forEach((fields, slot) => fields.includes(literal) && plain.push(slot));
  // Through an array, since Hermes may make an empty typed array of a Set.
  if (plain.length > 0) slots = Int32Array.from([...new Set([...slots, ...plain])]);
  return { docs: docsIn(corpus, slots), grades };
}
