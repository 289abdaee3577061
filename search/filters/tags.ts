import { z } from "zod";
import { hashtag } from "@/journal/tags";
import type { CountedGroup, Scope } from "./group";
import { EXCLUDED, INCLUDED, selectionKeys, selectionSchema, sidesById } from "./selection";

const schema = selectionSchema.extend({ all: z.boolean() });
export type TagSelection = z.infer<typeof schema>;

function sidesOf(value: TagSelection, { index }: Scope): Uint8Array {
  const { tagIds } = index.shared;
  return sidesById(value, tagIds.size, (tag) => tagIds.get(tag));
}

export const tags: CountedGroup<TagSelection, string> = {
  schema,
  empty: { include: [], exclude: [], all: false },
  // Any and all differ only from two tags on.
  keys: (value) => [...selectionKeys(value), ...(value.include.length > 1 ? [value.all ? "all" : "any"] : [])],
  labels({ include, exclude, all }) {
    const included = include.map(hashtag);
    return [
      ...(all && include.length > 1 ? [included.join(" and ")] : included),
      ...exclude.map((tag) => `not ${hashtag(tag)}`),
    ];
  },

  mark(value, docs, faults, bit, scope) {
    const sides = sidesOf(value, scope);
    const needed = value.all ? value.include.length : Math.min(1, value.include.length);
    for (let at = 0, end = docs.length; at < end; at++) {
      const own = docs[at].tags;
      let lacking = needed;
      for (let tag = own.length - 1; tag >= 0; tag--) {
        const side = sides[own[tag]];
        if (side === INCLUDED) lacking--;
        else if (side === EXCLUDED) lacking = Infinity;
      }
      if (lacking > 0) faults[at] |= bit;
    }
  },

  /** A tag counts alone under Any, and with the chosen ones under All. The other exclusions hold either way. */
  count(value, docs, scope) {
    const { tagIds } = scope.index.shared;
    const sides = sidesOf(value, scope);
    const needed = value.all ? value.include.length : 0;
    const counts = new Int32Array(tagIds.size);
    for (let at = 0, end = docs.length; at < end; at++) {
      const own = docs[at].tags;
      let included = 0;
      let excluded = 0;
      for (let tag = own.length - 1; tag >= 0; tag--) {
        const side = sides[own[tag]];
        if (side === INCLUDED) included++;
        else if (side === EXCLUDED) excluded++;
      }
      if (included < needed || excluded > 1) continue;
      for (let tag = own.length - 1; tag >= 0; tag--)
        if (excluded === 0 || sides[own[tag]] === EXCLUDED) counts[own[tag]]++;
    }
    return (tag) => counts[tagIds.get(tag) ?? -1] ?? 0;
  },
};
