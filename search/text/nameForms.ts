import { wordsOf, type Token } from "./tokenize";

/** A word of a title or of a game's name. */
export interface NameWord {
  text: string;
  /** The index of its token. */
  token: number;
  /** For a number: its digits if it is Roman, and the other way round. */
  otherForm: string | undefined;
  /** The first of the name, or of a subtitle. */
  opens: boolean;
}

/** The words from `from` up to `to` that a term stands for, and how surely, from 0 to 1. */
export interface NameForm {
  from: number;
  to: number;
  weight: number;
}

const ROMAN_UNITS = ["", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix"];
const OTHER_FORM = new Map(
  Array.from({ length: 39 }, (_, at) => at + 1).flatMap((number): [string, string][] => {
    const roman = "x".repeat(number / 10) + ROMAN_UNITS[number % 10];
    return [
      [roman, String(number)],
      [String(number), roman],
    ];
  }),
);

/** Initials are written with these and without. */
const SMALL_WORDS = new Set(["a", "an", "and", "at", "for", "in", "of", "on", "the", "to"]);

const isNumber = ({ text, otherForm }: NameWord): boolean => otherForm !== undefined || text[0] <= "9";
const isOptional = (word: NameWord): boolean => SMALL_WORDS.has(word.text) || isNumber(word);

export function nameWordsOf(tokens: Token[]): NameWord[] {
  const words: NameWord[] = [];
  let opens = true;
  for (let at = 0; at < tokens.length; at++) {
    const { text } = tokens[at];
    if (text[0] === "(") opens = true;
    const texts = wordsOf(text.includes("&") ? text.replace(/&/g, " and ") : text);
    for (let word = 0; word < texts.length; word++) {
      words.push({ text: texts[word], token: at, otherForm: OTHER_FORM.get(texts[word]), opens });
      opens = false;
    }
    if (text === "-" || text[text.length - 1] === ":") opens = true;
  }
  return words;
}

/** The ways in which a word may be written when words are joined, or else shortened to initials. */
function spellings(word: NameWord, initials: boolean): string[] {
  if (word.otherForm !== undefined) return [word.text, word.otherForm];
  const usual = initials && !isNumber(word) ? word.text[0] : word.text;
  return word.text === "and" ? [usual, "n"] : [usual];
}

/** The index after the last word that `rest` spells out from `at` on, or 0 if it does not. */
function spelledUntil(words: NameWord[], at: number, rest: string, initials: boolean, isFirst: boolean): number {
  if (rest === "") return at;
  if (at === words.length) return 0;
  for (const spelling of spellings(words[at], initials)) {
    const end = rest.startsWith(spelling) && spelledUntil(words, at + 1, rest.slice(spelling.length), initials, false);
    if (end) return end;
  }
  return !isFirst && isOptional(words[at]) ? spelledUntil(words, at + 1, rest, initials, false) : 0;
}

/** A form is surest when it stands for a whole title or subtitle. Short of that, joined words beat initials. */
function weightOf(words: NameWord[], from: number, to: number, initials: boolean): number {
  const opens = words[from].opens || (words[from - 1].opens && words[from - 1].text === "the");
  let end = to;
  while (end < words.length && !words[end].opens && isNumber(words[end])) end++;
  const closes = end === words.length || words[end].opens;
  // A sequel's number may be left out, or typed as a word of its own.
  if (opens && closes) return end === to ? 1 : 0.98;
  if (!initials) return 0.95;
  return opens ? 0.75 : to - from > 2 ? 0.55 : 0;
}

/** The best way in which a folded term stands for words of a name: joined, as initials, or as the other kind of numeral. */
export function findNameForm(words: NameWord[], term: string): NameForm | null {
  let best: NameForm | null = null;
  for (let from = 0; from < words.length; from++) {
    const { text, otherForm } = words[from];
    if (text === term || (text[0] !== term[0] && otherForm?.[0] !== term[0])) continue;
    const joinedTo = spelledUntil(words, from, term, false, true);
    const to = joinedTo || spelledUntil(words, from, term, true, true);
    const weight = joinedTo || to > from + 1 ? weightOf(words, from, to, !joinedTo) : 0;
    if (weight > (best?.weight ?? 0)) best = { from, to, weight };
  }
  return best;
}

/** The first two characters of every term for which `findNameForm` may find something. */
export function openingsOf(words: NameWord[]): string[] {
  const openings: string[] = [];
  for (let from = 0; from < words.length; from++) {
    const { text, otherForm } = words[from];
    openings.push(text.slice(0, 2));
    if (otherForm !== undefined) openings.push(otherForm.slice(0, 2));
    for (let next = from + 1; next < words.length; next++) {
      for (const first of otherForm === undefined ? [text] : [text, otherForm])
        for (const second of spellings(words[next], true)) openings.push(first[0] + second[0]);
      if (!isOptional(words[next])) break;
    }
  }
  return openings;
}
