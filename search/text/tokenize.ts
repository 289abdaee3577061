import { foldKeepingQuotes, isAscii } from "./fold";

/** A stretch of folded text between spaces, with its punctuation. Matching, ranking and marking all go by these. */
export interface Token {
  text: string;
  /** Where in `text` a quote mark or apostrophe stood. A word may end there, as Vallaki does in Vallaki's. */
  breaks: number[];
}

/** How well a term fits the text that holds it. Zero is not at all. */
export const INSIDE = 1;
export const WORD_START = 2;
export const WHOLE_WORD = 3;

/** Thai, Lao, Tibetan, Burmese, Khmer, Chinese and Japanese, in which a word may begin at any character. */
const UNSPACED = "\\u0e00-\\u109f\\u1780-\\u17ff\\u2e80-\\u312f\\u3190-\\u9fff\\uf900-\\ufaff\\ud800-\\udfff";
const IS_UNSPACED = new RegExp(`[${UNSPACED}]`);
const SPACED_RUN = new RegExp(`[^${UNSPACED}]+`, "g");
const LETTERS = /[\p{L}\p{N}\p{M}]+/gu;
const LETTER = /[\p{L}\p{N}\p{M}]/u;
const NO_BREAKS: number[] = [];

function tokenOf(folded: string): Token {
  if (!folded.includes("'")) return { text: folded, breaks: NO_BREAKS };
  const pieces = folded.split("'");
  let length = 0;
  return { text: pieces.join(""), breaks: pieces.slice(0, -1).map((piece) => (length += piece.length)) };
}

export function tokenize(text: string): Token[] {
  const folded = foldKeepingQuotes(text);
  const tokens = /\s/.test(folded) ? folded.split(/\s+/).map(tokenOf) : [tokenOf(folded)];
  return tokens.length === 1 && tokens[0].text !== "" ? tokens : tokens.filter((token) => token.text !== "");
}

/** The runs of letters and digits in folded text, in the scripts that put spaces between words. */
export function wordsOf(text: string): string[] {
  if (isAscii(text)) return text.match(/[a-z0-9]+/g) ?? [];
  return (text.match(SPACED_RUN) ?? []).flatMap((run) => run.match(LETTERS) ?? []);
}

/** The runs of letters in folded text, in the scripts that have no spaces. */
export function unspacedRunsOf(text: string): string[] {
  return isAscii(text) ? [] : (text.replace(SPACED_RUN, " ").match(LETTERS) ?? []);
}

/** A token's words, and also those that its apostrophes set apart. */
export function allWordsOf({ text, breaks }: Token): string[] {
  if (breaks.length === 0) return wordsOf(text);
  const pieces = [...breaks, text.length].map((end, at) => text.slice(at === 0 ? 0 : breaks[at - 1], end));
  return [...new Set([text, ...pieces].flatMap(wordsOf))];
}

function isWordCharacter(character: string): boolean {
  if (character < "\x80") return (character >= "a" && character <= "z") || (character >= "0" && character <= "9");
  return !IS_UNSPACED.test(character) && LETTER.test(character);
}

function isBoundary({ text, breaks }: Token, at: number): boolean {
  return (
    at === 0 ||
    at === text.length ||
    !isWordCharacter(text[at - 1]) ||
    !isWordCharacter(text[at]) ||
    breaks.includes(at)
  );
}

/** The fit of a stretch that runs from `start` in the first token to `end` in the last. */
export function fitBetween(first: Token, start: number, last: Token, end: number): number {
  return !isBoundary(first, start) ? INSIDE : isBoundary(last, end) ? WHOLE_WORD : WORD_START;
}

/** The best fit of a term in one token. */
export function fitIn(token: Token, term: string): number {
  let best = 0;
  for (let at = token.text.indexOf(term); at >= 0 && best < WHOLE_WORD; at = token.text.indexOf(term, at + 1))
    best = Math.max(best, fitBetween(token, at, token, at + term.length));
  return best;
}

/** The fit of a phrase of two or more parts in the tokens that `tokenAt` gives for each. */
export function fitOfPhrase(parts: string[], tokenAt: (part: number) => Token | undefined): number {
  const end = parts.length - 1;
  const first = tokenAt(0);
  const last = tokenAt(end);
  if (!first?.text.endsWith(parts[0]) || !last?.text.startsWith(parts[end])) return 0;
  for (let part = 1; part < end; part++) if (tokenAt(part)?.text !== parts[part]) return 0;
  return fitBetween(first, first.text.length - parts[0].length, last, parts[end].length);
}

/** One bit for each of the letters a to z in folded text. */
export function letterBits(text: string): number {
  let bits = 0;
  for (let at = 0; at < text.length; at++) {
    const letter = text.charCodeAt(at) - 97;
    if (letter >= 0 && letter < 26) bits |= 1 << letter;
  }
  return bits;
}
