import VERBS from "english-verbs-irregular/dist/verbs.json";
import { append } from "../indexing/multimap";
import { shareAny, stemsOf } from "./likeness";

/** A word, and those of its forms that no stemmer leads back to it. */
interface Irregular {
  base: string;
  forms: string[];
}

const NOUNS = { child: ["children"], foot: ["feet"], goose: ["geese"], mouse: ["mice"], tooth: ["teeth"] };

const openingOf = (word: string): string => word.slice(0, 2);

const BY_OPENING = new Map<string, Irregular[]>();
for (const [base, forms] of Object.entries({ ...VERBS, ...NOUNS })) {
  const irregular = { base, forms: forms.flat() };
  for (const opening of new Set([base, ...irregular.forms].map(openingOf))) append(BY_OPENING, opening, irregular);
}

/** The irregular words of which a word is a form: buy, for both buying and bought. */
export function irregularsOf(word: string): Irregular[] {
  return (BY_OPENING.get(openingOf(word)) ?? []).filter(
    ({ base, forms }) =>
      forms.includes(word) || (word.startsWith(base.slice(0, -1)) && shareAny(stemsOf(base), stemsOf(word))),
  );
}
