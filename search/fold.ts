import { rememberByText } from "@/journal/remember";

/** What a lower-case character becomes where Unicode's decomposition does not already say. */
const REPLACEMENTS: [from: string, to: string][] = [
  ["'‘’‚‛ʼʻ´′", ""],
  ['"“”„‟″«»‹›「」『』', ""],
  // Soft hyphen, zero-width space, direction marks, and the selectors for an emoji's style.
  ["\u00ad\u200b\u200e\u200f\ufe0e\ufe0f", ""],
  ["‐‑‒–—―−﹘﹣", "-"],
  ["ƀɓ", "b"],
  ["ƈȼ", "c"],
  ["đðɖɗ", "d"],
  ["ɇəǝ", "e"],
  ["ƒ", "f"],
  ["ǥɠ", "g"],
  ["ħ", "h"],
  ["ıɨ", "i"],
  ["ȷɉ", "j"],
  ["ĸƙ", "k"],
  ["łŀƚ", "l"],
  ["ŋɲŉ", "n"],
  ["øɵ", "o"],
  ["ɍ", "r"],
  ["ſ", "s"],
  ["ŧƭ", "t"],
  ["ʉ", "u"],
  ["ƴɏ", "y"],
  ["ƶȥ", "z"],
  ["æ", "ae"],
  ["ǆǳ", "dz"],
  ["ĳ", "ij"],
  ["ǉ", "lj"],
  ["ǌ", "nj"],
  ["œ", "oe"],
  ["ß", "ss"],
  ["þ", "th"],
  ["ς", "σ"],
  ["µ", "μ"],
];

const REPLACEMENT = new Map(REPLACEMENTS.flatMap(([from, to]) => [...from].map((char) => [char, to] as const)));
const REPLACEABLE = new RegExp(`[${[...REPLACEMENT.keys()].join("")}]`, "g");
const replace = (char: string): string => REPLACEMENT.get(char) ?? char;

const BEYOND_ASCII = /[^\x00-\x7f]/;
/** Full-width and half-width forms, and Latin ligatures. */
const WIDTH_VARIANTS = /[\ufb00-\ufb06\uff01-\uffdc\uffe0-\uffe2\uffe4-\uffee]+/g;
const ACCENTED_LATIN_OR_GREEK = /([a-z\u00df-\u00f6\u00f8-\u02af\u0370-\u03ff])[\u0300-\u036f]+/g;

/** Characters that belong to the one before them: marks, half-width voicing signs, Hangul vowels and finals. */
export const JOINER = /[\p{M}\uff9e-\uffdc\u1160-\u11ff]/u;

/** Folds every difference that matching ignores except spacing. */
export function foldLetters(text: string): string {
  const lower = text.toLowerCase();
  if (!BEYOND_ASCII.test(lower)) return lower.includes("'") || lower.includes('"') ? lower.replace(/['"]/g, "") : lower;
  return lower
    .replace(WIDTH_VARIANTS, (run) => run.normalize("NFKC"))
    .normalize("NFD")
    .replace(ACCENTED_LATIN_OR_GREEK, "$1")
    .replace(REPLACEABLE, replace)
    .normalize("NFC");
}

/** The form in which keywords and entries are compared. */
export function fold(text: string): string {
  return foldLetters(text).replace(/\s{2,}|[^\S ]/g, " ");
}

/** `fold` for games, tags and other short texts that repeat. */
export const foldName = rememberByText(fold);

/**
 * Whether folding may merge neighbouring characters of this text. Only there can a plain
 * substring be lost by folding, so only such texts also get the plain test.
 */
export function hasJoiners(text: string): boolean {
  return BEYOND_ASCII.test(text) && JOINER.test(text.replace(/[\x00-\x7f]+/g, "").toLowerCase());
}
