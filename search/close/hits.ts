import { append } from "../indexing/multimap";
import type { TextIndex } from "../indexing/textIndex";
import type { CloseTerm } from "./closeTerms";

/** A passage is about this many words long. */
const PASSAGE = 60;
/** A term is followed no further than this, newest first. One that is so common tells few entries apart. */
const MOST_POSITIONS = 20_000;
/** What a hit is worth in the game's name, the notes, and the title or tags. */
const FIELD_WEIGHT = [0.95, 1, 1.05];

/** Every place where a term of a keyword was found. The hits of a slot form a chain, from its last one back to 0. */
export interface Hits {
  positions: Int32Array;
  terms: Uint8Array;
  values: Float32Array;
  previous: Int32Array;
  /** By slot: its last hit, how many terms it has, and the sum of the best value of each. */
  last: Int32Array;
  termCounts: Uint8Array;
  ceilings: Float32Array;
  /** The slots that have a hit. */
  slots: Int32Array;
}

/** The forms of a term that are equally sure: tokens, and the first positions of names. */
interface Tier {
  tokens: number[];
  names: number[];
  /** The positions of this tier and the surer ones. */
  count: number;
  worth: number;
}

/** A hit is worth more the surer it is, and the rarer the term is among the forms that are at least as sure. */
function tiersOf({ vocabulary, counts, size, length }: TextIndex, term: CloseTerm): Tier[] {
  const tokens = new Map([[1, [...term.tokens]]]);
  const names = new Map<number, number[][]>();
  term.variants.forEach((weight, word) =>
    vocabulary.tokensOfWord[word].forEach((token) => append(tokens, weight, token)),
  );
  term.names.forEach(({ name, form }) => append(names, form.weight, name.positions));
  const passages = Math.max(size, length / PASSAGE);
  let count = 0;
  return [...new Set([...tokens.keys(), ...names.keys()])]
    .sort((a, b) => b - a)
    .map((weight) => {
      const tier = { tokens: tokens.get(weight) ?? [], names: ([] as number[]).concat(...(names.get(weight) ?? [])) };
      count += tier.tokens.reduce((sum, token) => sum + counts[token], tier.names.length);
      return { ...tier, count, worth: weight * Math.log(1 + passages / count) };
    });
}

export function findHits(index: TextIndex, closeTerms: CloseTerm[]): Hits {
  const { latest, previous: earlier, places, size } = index;
  const tiers = closeTerms.map((term) => tiersOf(index, term));
  const limits = tiers.map((ofTerm) => Math.min(ofTerm[ofTerm.length - 1].count, MOST_POSITIONS));
  const room = limits.reduce((sum, limit) => sum + limit, 1);
  const positions = new Int32Array(room);
  const terms = new Uint8Array(room);
  const values = new Float32Array(room);

  // First the positions of each term in turn, so that the loop below is the only one that weighs them.
  let end = 1;
  tiers.forEach((ofTerm, term) => {
    const limit = end + limits[term];
    terms.fill(term, end, limit);
    for (const { tokens, names, worth } of ofTerm) {
      let hit = end;
      for (let at = names.length - 1; at >= 0 && hit < limit; at--) positions[hit++] = names[at];
      for (let at = 0; at < tokens.length; at++)
        for (let position = latest[tokens[at]]; position > 0 && hit < limit; position = earlier[position])
          positions[hit++] = position;
      values.fill(worth, end, hit);
      end = hit;
    }
  });
  return { positions, terms, values, ...chainBySlot(places, size, positions, terms, values) };
}

function chainBySlot(
  places: Int32Array,
  size: number,
  positions: Int32Array,
  terms: Uint8Array,
  values: Float32Array,
): Omit<Hits, "positions" | "terms" | "values"> {
  const previous = new Int32Array(positions.length);
  const last = new Int32Array(size);
  const termCounts = new Uint8Array(size);
  const ceilings = new Float32Array(size);
  const best = new Float32Array(size);
  const slots = new Int32Array(Math.min(size, positions.length));
  let slotCount = 0;
  for (let hit = 1, end = positions.length; hit < end; hit++) {
    const place = places[positions[hit]];
    const slot = place >> 2;
    const before = last[slot];
    const value = (values[hit] *= FIELD_WEIGHT[place & 3]);
    if (before === 0 || terms[before] !== terms[hit]) {
      if (before === 0) slots[slotCount++] = slot;
      termCounts[slot]++;
      ceilings[slot] += value;
      best[slot] = value;
    } else if (value > best[slot]) {
      ceilings[slot] += value - best[slot];
      best[slot] = value;
    }
    previous[hit] = before;
    last[slot] = hit;
  }
  return { previous, last, termCounts, ceilings, slots: slots.subarray(0, slotCount) };
}
