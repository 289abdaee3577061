/** The quote marks that make a phrase of a keyword. */
export const QUOTES = '"“”„‟＂«»';

/** What a lower-case character becomes where Unicode's decomposition does not already say. */
const REPLACEMENTS: [from: string, to: string][] = [
  [`${QUOTES}″‹›「」『』‘’‚‛ʼʻ´′`, "'"],
  // Trade marks, and the stroke that stretches an Arabic word.
  ["™®©\u0640", ""],
  ["ٱ", "ا"],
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
/** Hebrew points, and Arabic vowel marks with those that make the forms of alef. */
const OPTIONAL_MARKS =
  /[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06dc]/g;
/** Soft hyphens, zero-width characters, direction marks, and the selectors for a character's style. */
const INVISIBLE = /[\u00ad\u034f\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufe00-\ufe0f\ufeff]/g;

/** Characters that belong to the one before them: marks, half-width voicing signs, Hangul vowels and finals. */
export const JOINER = /[\p{M}\uff9e-\uffdc\u1160-\u11ff]/u;

export function isAscii(text: string): boolean {
  return !BEYOND_ASCII.test(text);
}

/** Folds every difference that matching ignores, except that each quote mark or apostrophe becomes a plain '. */
export function foldKeepingQuotes(text: string): string {
  const lower = text.toLowerCase();
  if (isAscii(lower)) return lower.includes('"') ? lower.replace(/"/g, "'") : lower;
  return lower
    .replace(INVISIBLE, "")
    .replace(WIDTH_VARIANTS, (run) => run.normalize("NFKC"))
    .normalize("NFD")
    .replace(ACCENTED_LATIN_OR_GREEK, "$1")
    .replace(OPTIONAL_MARKS, "")
    .replace(/е\u0308/g, "е")
    .replace(REPLACEABLE, replace)
    .normalize("NFC");
}

/** The form in which keywords and entries are compared. */
export function fold(text: string): string {
  return foldKeepingQuotes(text).replace(/'/g, "");
}

/**
 * Whether folding may merge neighbouring characters of this text. Only there can a plain
 * substring be lost by folding, so only such texts also get the plain test.
 */
export function hasJoiners(text: string): boolean {
  return !isAscii(text) && JOINER.test(text.replace(/[\x00-\x7f]+/g, "").toLowerCase());
}
