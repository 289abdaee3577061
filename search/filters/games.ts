import { gameKey } from "@/journal/games";
import type { CountedGroup } from "./group";
import { INCLUDED, selectionKeys, selectionSchema, sidesById, type Selection } from "./selection";

export const games: CountedGroup<Selection, string> = {
  schema: selectionSchema,
  empty: { include: [], exclude: [] },
  keys: (value) => selectionKeys(value, gameKey),
  labels: ({ include, exclude }) => [...include, ...exclude.map((name) => `not ${name}`)],

  mark(value, docs, faults, bit, { index }) {
    const { gameIds } = index.shared;
    const sides = sidesById(value, gameIds.size, (name) => gameIds.get(gameKey(name)));
    const wanted = value.include.length > 0 ? INCLUDED : 0;
    for (let at = 0, end = docs.length; at < end; at++) if (sides[docs[at].game] !== wanted) faults[at] |= bit;
  },

  count(_, docs, { index }) {
    const { gameIds } = index.shared;
    const counts = new Int32Array(gameIds.size);
    for (let at = 0, end = docs.length; at < end; at++) counts[docs[at].game]++;
    return (name) => counts[gameIds.get(gameKey(name)) ?? -1] ?? 0;
  },
};
