import { doubleMetaphone } from "double-metaphone";
import { distance } from "fastest-levenshtein";
import { stemmer } from "stemmer";
import { memoize } from "@/journal/memoize";

/** What the stemmer does not know: wolves and knives, guardsmen. */
const singular = (word: string): string =>
  word
    .replace(/([lra]|oo|ie)ves$/, "$1f")
    .replace(/([nlw]i)ves$/, "$1fe")
    .replace(/men$/, "man");

/** Two words have the same root when they share one of these. */
export const stemsOf = memoize((word) => [stemmer(word), stemmer(singular(word))]);

export const soundsOf = memoize((word): string[] => doubleMetaphone(word));

export function shareAny(a: string[], b: string[]): boolean {
  return a.some((one) => one !== "" && b.includes(one));
}

/** How many slips turn one word into the other, if no more than `allowed`. Two letters swapped are one slip. */
export function slipsBetween(typed: string, word: string, allowed: number): number {
  let slips = distance(typed, word);
  if (slips < 2 || slips > allowed + 1) return slips;
  for (let at = 1; at < typed.length; at++) {
    const pair = typed[at] + typed[at - 1];
    if (word.includes(pair))
      slips = Math.min(slips, 1 + distance(typed.slice(0, at - 1) + pair + typed.slice(at + 1), word));
  }
  return slips;
}

/** Each final consonant of a Hangul syllable, and each double vowel, as the keys that type it. */
const FINALS =
  "ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ".split(" ");
const DOUBLE_VOWELS: Record<string, string> = {
  ᅪ: "ㅗㅏ",
  ᅫ: "ㅗㅐ",
  ᅬ: "ㅗㅣ",
  ᅯ: "ㅜㅓ",
  ᅰ: "ㅜㅔ",
  ᅱ: "ㅜㅣ",
  ᅴ: "ㅡㅣ",
};

export const isHangul = (word: string): boolean => /[\u3131-\u318e\uac00-\ud7a3]/.test(word);

/** The keys that type a Korean word. Whatever the keyboard shows along the way is typed by the first of them. */
export const keystrokesOf = memoize((word) =>
  word
    .normalize("NFKD")
    .replace(
      /[\u116a-\u1174\u11a8-\u11c2]/g,
      (jamo) => DOUBLE_VOWELS[jamo] ?? FINALS[jamo.charCodeAt(0) - 0x11a8] ?? jamo,
    )
    .normalize("NFKD"),
);
