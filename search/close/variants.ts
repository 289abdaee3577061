import type { TextIndex } from "../indexing/textIndex";
import type { Lookup } from "../lookup";
import { isAscii } from "../text/fold";
import { letterBits } from "../text/tokenize";
import { irregularsOf } from "./irregular";
import { isHangul, keystrokesOf, shareAny, slipsBetween, soundsOf, stemsOf } from "./likeness";

/** How surely each kind of word stands for the typed one. */
const WEIGHT = {
  same: 1,
  ending: 0.9,
  irregular: 0.85,
  slip: 0.8,
  halfTyped: 0.8,
  sound: 0.7,
  twoSlips: 0.6,
  start: 0.6,
  inside: 0.35,
};
/** A word that the journal has this seldom may be a slip itself, on either side. */
const RARE = 2;
/** The letters that stay the same when a name is spelled by ear. */
const FIRM_LETTERS = letterBits("blmnr");

export function countOfWord({ vocabulary, counts }: TextIndex, word: number | undefined): number {
  return word === undefined ? 0 : vocabulary.tokensOfWord[word].reduce((sum, token) => sum + counts[token], 0);
}

type Offer = (word: number, weight: number) => void;

function offerEndings({ vocabulary }: TextIndex, typed: string, offer: Offer): void {
  const { words } = vocabulary;
  const stems = stemsOf(typed);
  // An ending may change the last letter of the stem, and no more.
  const shortest = Math.min(stems[0].length, stems[1].length);
  const root = typed.slice(0, Math.max(2, shortest - (/(fe|man)$/.test(stems[1]) ? 2 : 1)));
  for (const id of words.startingWith(root)) if (shareAny(stems, stemsOf(words.texts[id]))) offer(id, WEIGHT.ending);
}

function offerIrregulars(index: TextIndex, typed: string, offer: Offer): void {
  const offerForm = (id: number | undefined): void => void (id !== undefined && offer(id, WEIGHT.irregular));
  for (const { base, forms } of irregularsOf(typed)) {
    if (forms.includes(typed)) offerEndings(index, base, offerForm);
    for (const form of forms) offerForm(index.vocabulary.wordIds.get(form));
  }
}

function offerSlips({ vocabulary }: TextIndex, typed: string, offer: Offer): void {
  const { words, wordLetters } = vocabulary;
  const allowed = typed.length < 7 ? 1 : 2;
  const letters = letterBits(typed);
  const byEar = typed.length > 4 && isAscii(typed);
  for (const candidates of vocabulary.wordsNear(typed)) {
    for (let at = 0; at < candidates.length; at++) {
      const id = candidates[at];
      const differing = wordLetters[id] ^ letters;
      // A slip changes two of a word's letters at most. Each step clears the lowest bit.
      let beyond = differing & (differing - 1);
      beyond &= beyond - 1;
      let farBeyond = beyond & (beyond - 1);
      farBeyond &= farBeyond - 1;
      if ((farBeyond & (farBeyond - 1)) !== 0) continue;
      const word = words.texts[id];
      const longer = Math.abs(word.length - typed.length);
      const spelledAlike = longer <= allowed && (allowed === 1 ? beyond : farBeyond) === 0;
      const maySoundAlike = byEar && longer <= 2 && (differing & FIRM_LETTERS) === 0;
      if (!spelledAlike && !maySoundAlike) continue;
      const slips = slipsBetween(typed, word, allowed);
      if (slips === 1) offer(id, WEIGHT.slip);
      else if (maySoundAlike && 2 * slips <= typed.length + 1 && shareAny(soundsOf(typed), soundsOf(word)))
        offer(id, WEIGHT.sound);
      else if (slips <= allowed) offer(id, WEIGHT.twoSlips);
    }
  }
}

/** The journal's words that a folded word may stand for, each with how surely, from 0 to 1. */
export function variantsOf(index: TextIndex, lookup: Lookup, typed: string): Map<number, number> {
  const { vocabulary } = index;
  const { texts } = vocabulary.words;
  const variants = new Map<number, number>();
  const offer: Offer = (word, weight) => void (weight > (variants.get(word) ?? 0) && variants.set(word, weight));
  const same = vocabulary.wordIds.get(typed);
  if (same !== undefined) offer(same, WEIGHT.same);

  if (isHangul(typed)) {
    const keys = keystrokesOf(typed);
    for (const id of vocabulary.wordsNear(typed)[0])
      if (keystrokesOf(texts[id]).startsWith(keys)) offer(id, WEIGHT.halfTyped);
  }
  if (typed.length < 3 || /^\d+$/.test(typed)) return variants;

  if (isAscii(typed)) {
    offerEndings(index, typed, offer);
    offerIrregulars(index, typed, offer);
  }
  const count = [...variants.keys()].reduce((sum, word) => sum + countOfWord(index, word), 0);
  if (typed.length > 3 && count <= RARE) offerSlips(index, typed, offer);
  for (const id of lookup.wordsContaining(typed)) {
    if (texts[id].startsWith(typed)) offer(id, WEIGHT.start);
    else if (typed.length > 3) offer(id, WEIGHT.inside);
  }
  return variants;
}
