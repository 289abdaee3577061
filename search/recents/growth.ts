import { keystrokesOf } from "../close/likeness";
import { choiceKeys, type Filter } from "../filter";
import { keywordKey } from "../parse";

/** As keystrokes, so that a Hangul syllable or a kana still being composed counts as its own start. */
const wordsOf = ({ keyword }: Filter): string[] => (keywordKey(keyword).match(/"|[^" ]+/g) ?? []).map(keystrokesOf);

/** Whether `larger` has all that `smaller` has: each choice, and each word in its order, perhaps with more letters. */
export function holds(larger: Filter, smaller: Filter): boolean {
  const choices = choiceKeys(larger);
  const wanted = wordsOf(smaller);
  const found = wordsOf(larger).reduce(
    (at, word) => (at < wanted.length && word.startsWith(wanted[at]) ? at + 1 : at),
    0,
  );
  return found === wanted.length && choiceKeys(smaller).every((choice) => choices.includes(choice));
}
