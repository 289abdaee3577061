import * as fc from "fast-check";
import { ENTRY_TYPES, entrySchema, STATUSES } from "@/journal/entry";
import { newestFirst } from "@/journal/order";

/** Few enough pieces that texts often match, and awkward enough to reach every folding rule. */
const PIECES = [
  ..."aabbo  sSI=-'\"(*.\\\n",
  ..."éÉßẞłİıΣςόйиガカｶﾞＦ’“”—骑각가\u0301\u0306\u3099\u0338\u1161\u00a0\u200b",
  ...["🐉", "❤️", "👩‍👧", "🇵🇱", "👍🏽", "कि", "ﬁ", "boss", " run"],
];

export const awkwardText = (maxLength, minLength = 0) =>
  fc.array(fc.constantFrom(...PIECES), { minLength, maxLength }).map((pieces) => pieces.join(""));

export const instantBetween = (from, to) =>
  fc.integer({ min: Date.parse(from), max: Date.parse(to) }).map((time) => new Date(time).toISOString());

/** Valid entries. Any field's generator can be replaced. */
export function entries(fields = {}, maxLength = 12) {
  const instant = instantBetween("2025-11-01", "2026-04-30");
  const entry = fc.record({
    id: fc.uuid(),
    type: fc.constantFrom(...ENTRY_TYPES),
    title: awkwardText(8, 1),
    game: fc.constantFrom("Hades", "hades", "Hades II", "Dragon's Keep", "dragon’s keep", "Pokémon", "Poke\u0301mon"),
    status: fc.constantFrom(...STATUSES),
    occurredAt: instant,
    durationMin: fc.oneof(fc.constantFrom(0, 30, 1440), fc.nat(1440)),
    tags: fc.array(fc.constantFrom("boss", "run", "co-op", "é", "__proto__"), { maxLength: 3 }),
    notes: awkwardText(20),
    createdAt: instant,
    updatedAt: instant,
    ...fields,
  });
  return fc
    .uniqueArray(entry, { maxLength, size: "max", selector: ({ id }) => id })
    .map((list) => list.flatMap((one) => entrySchema.safeParse(one).data ?? []).sort(newestFirst));
}
