import { hashtag } from "@/journal/tags";
import type { SearchedFields } from "../indexing/textIndex";
import { fold, isAscii } from "../text/fold";
import { findNameForm, nameWordsOf } from "../text/nameForms";
import { originOf, type Range } from "../text/ranges";
import { allWordsOf, fitBetween, fitOfPhrase, tokenize, WHOLE_WORD, type Token } from "../text/tokenize";
import type { Marker, MarkerTerm } from "./marker";

/** Where a term stands in a text, and how surely, from 0 to 1. */
export interface Mark extends Range {
  term: number;
  strength: number;
}

export interface EntryMarks {
  title: Mark[];
  game: Mark[];
  /** In each tag as `hashtag` writes it. */
  tags: Mark[][];
  notes: Mark[];
  /** The typed words that the entry does not have. */
  lacking: string[];
}

/** A token with its place in the unfolded text. */
interface Placed {
  token: Token;
  chunk: string;
  offset: number;
}

/** A weaker hit, such as orc in torch, is marked only when the entry has no better. */
const STRONG = 0.6;

/** What sets tokens apart. Folding adds and removes none of these. */
const SPACE = /[^\S\ufeff]/;
/** Notes are sifted in blocks of about this many characters, since few of them hold a mark. */
const BLOCK = 120;

/** The tokens of a text or, to spare long notes the work, just those that hold one of some `needles`. */
function placedTokens(text: string, needles = [""]): Placed[] {
  const holdsNeedle = (stretch: string): boolean => {
    const folded = fold(stretch);
    return needles.some((needle) => folded.includes(needle));
  };
  const placed: Placed[] = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = text.indexOf(" ", start + BLOCK) + 1 || text.length;
    const block = text.slice(start, end);
    const chunks = holdsNeedle(block) ? block.split(SPACE) : [];
    for (let at = 0, offset = start; at < chunks.length; offset += chunks[at++].length + 1) {
      const token = holdsNeedle(chunks[at]) && tokenize(chunks[at])[0];
      if (token) placed.push({ token, chunk: chunks[at], offset });
    }
  }
  return placed;
}

/** What a token must hold to be marked for one of these terms. A phrase needs every token, to know its neighbours. */
function needlesOf(terms: MarkerTerm[]): string[] {
  const ofTerm = ({ parts, variants }: MarkerTerm): string[] =>
    variants?.map(([word]) => word.slice(0, 3)) ?? [parts.length > 1 ? "" : parts[0]];
  return [...new Set(terms.flatMap(ofTerm))];
}

/** Takes a range in a token back to the text. A mark that follows a space is one character with it. */
function inText({ chunk, offset }: Placed, start: number, end: number): Range {
  const space = offset > 0 && !isAscii(chunk) ? " " : "";
  const range = originOf(space + chunk, (text) => fold(text).trim())({ start, end });
  return { start: offset - space.length + range.start, end: offset - space.length + range.end };
}

type Found = Range & { strength: number };

function findPhrase(placed: Placed[], parts: string[]): Found[] {
  return placed.flatMap((first, at) => {
    const fit = fitOfPhrase(parts, (part) => placed[at + part]?.token);
    if (fit === 0) return [];
    const { length } = first.token.text;
    const { start } = inText(first, length - parts[0].length, length);
    const { end } = inText(placed[at + parts.length - 1], 0, parts[parts.length - 1].length);
    return [{ start, end, strength: fit / WHOLE_WORD }];
  });
}

/** Every place of a folded text in one token, with its fit. */
function findIn(one: Placed, text: string): Found[] {
  const { token } = one;
  const found: Found[] = [];
  for (let at = token.text.indexOf(text); at >= 0; at = token.text.indexOf(text, at + 1))
    found.push({
      ...inText(one, at, at + text.length),
      strength: fitBetween(token, at, token, at + text.length) / WHOLE_WORD,
    });
  return found;
}

function findVariants(placed: Placed[], variants: [string, number][]): Found[] {
  const weights = new Map(variants);
  return placed.flatMap((one) =>
    allWordsOf(one.token).flatMap((word) => {
      const strength = weights.get(word);
      return strength
        ? findIn(one, word).flatMap((found) => (found.strength === 1 ? [{ ...found, strength }] : []))
        : [];
    }),
  );
}

function findInName(placed: Placed[], text: string): Found[] {
  const words = nameWordsOf(placed.map(({ token }) => token));
  const form = findNameForm(words, text);
  if (!form) return [];
  const [first, last] = [words[form.from], words[form.to - 1]];
  const [opening, closing] = [placed[first.token], placed[last.token]];
  const from = Math.max(0, opening.token.text.indexOf(first.text));
  const to = Math.max(0, closing.token.text.lastIndexOf(last.text)) + last.text.length;
  return [
    { start: inText(opening, from, from + 1).start, end: inText(closing, to - 1, to).end, strength: form.weight },
  ];
}

function findTerm(placed: Placed[], { parts, variants }: MarkerTerm, isName: boolean): Found[] {
  if (variants) return [...findVariants(placed, variants), ...(isName ? findInName(placed, parts[0]) : [])];
  if (parts.length > 1) return findPhrase(placed, parts);
  return placed.filter(({ token }) => token.text.includes(parts[0])).flatMap((one) => findIn(one, parts[0]));
}

/** Where the keyword stands as typed, for an entry that only the plain substring test finds. */
function findLiteral(text: string, literal: string): Mark[] {
  const lowerCase = (some: string): string => some.toLowerCase().replace(/ς/g, "σ");
  const [lower, needle] = [lowerCase(text), lowerCase(literal)];
  if (!lower.includes(needle)) return [];
  const origin = originOf(text, lowerCase);
  const marks: Mark[] = [];
  for (let at = lower.indexOf(needle); at >= 0; at = lower.indexOf(needle, at + needle.length))
    marks.push({ ...origin({ start: at, end: at + needle.length }), term: 0, strength: 1 });
  return marks;
}

/** Of each term's marks in all the texts, those worth showing. */
function strongest(found: Mark[][], terms: MarkerTerm[]): Mark[][] {
  const all = found.flat();
  const least = terms.map(({ minor, whole }, term) => {
    const best = all.reduce((most, mark) => (mark.term === term ? Math.max(most, mark.strength) : most), 0);
    return minor || whole ? best : Math.min(best, STRONG);
  });
  const strong = found.map((marks) => marks.filter(({ term, strength }) => strength >= least[term]));
  if (terms.every(({ minor }) => minor)) return strong;
  // Beside a telling word, a minor one is marked only where it runs up to one.
  return strong.map((marks, at) => {
    const kept = new Set(marks.filter(({ term }) => !terms[term].minor));
    const inOrder = found[at].filter((mark) => kept.has(mark) || (terms[mark.term].minor && mark.strength >= STRONG));
    inOrder.sort((a, b) => a.start - b.start);
    for (const run of [inOrder, [...inOrder].reverse()]) {
      run.forEach((mark, next) => {
        const before = run[next - 1];
        const gap = before && Math.max(mark.start - before.end, before.start - mark.end);
        if (kept.has(before) && gap === 1 && mark.strength >= least[mark.term]) kept.add(mark);
      });
    }
    return [...kept];
  });
}

export function marksOf({ title, game, tags, notes }: SearchedFields, marker: Marker | undefined): EntryMarks {
  const { literal = "", terms = [] } = marker ?? {};
  const texts = [title, game, notes, ...tags.map(hashtag)];
  const found = texts.map((text, field) => {
    const isName = field < 2;
    const placed = terms.length > 0 ? placedTokens(text, isName ? undefined : needlesOf(terms)) : [];
    return terms.flatMap((term, at) => findTerm(placed, term, isName).map((one) => ({ ...one, term: at })));
  });
  const lacking = terms.filter((_, at) => found.every((marks) => marks.every(({ term }) => term !== at)));
  const plain =
    literal !== "" && (terms.length === 0 || lacking.length > 0) ? texts.map((text) => findLiteral(text, literal)) : [];
  const isPlain = plain.some((marks) => marks.length > 0);
  const [inTitle, inGame, inNotes, ...inTags] = isPlain ? plain : strongest(found, terms);
  return {
    title: inTitle,
    game: inGame,
    notes: inNotes,
    tags: inTags,
    lacking: isPlain ? [] : lacking.map(({ label }) => label),
  };
}
