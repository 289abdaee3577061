import * as fc from "fast-check";
import { ENTRY_TYPES, entrySchema, STATUSES } from "@/journal/entry";
import { newestFirst } from "@/journal/order";
import { NO_FILTER } from "@/search/filter";
import { PERIODS } from "@/search/filters/when";
import { anEntry } from "./samples.mjs";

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
    .map((list) => list.flatMap((one) => entrySchema.safeParse(anEntry(one)).data ?? []).sort(newestFirst));
}

/** A keyword made of pieces of one of the entries, in any order, some of them quoted or with a slip. */
export function keywordFrom(list, { slips = false } = {}) {
  if (list.length === 0) return awkwardText(4);
  const piece = fc.record({
    field: fc.nat(),
    start: fc.nat(),
    length: fc.integer({ min: 1, max: 9 }),
    form: fc.constantFrom("plain", "plain", "plain", "upper", "closed", "open", ...(slips ? ["slip", "slip"] : [])),
  });
  return fc.tuple(fc.constantFrom(...list), fc.array(piece, { minLength: 1, maxLength: 3 })).map(([entry, pieces]) => {
    const fields = [entry.title, entry.game, entry.notes, ...entry.tags.map((tag) => `#${tag}`)].filter(Boolean);
    const typed = pieces.map(({ field, start, length, form }) => {
      const characters = [...fields[field % fields.length]];
      const text = characters.splice(start % characters.length, length).join("");
      const forms = {
        upper: text.toUpperCase(),
        closed: `"${text}"`,
        open: `“${text}`,
        slip: text.replace(/(\w\w)\w/, "$1x"),
      };
      return forms[form] ?? text;
    });
    return typed.join(" ");
  });
}

const often = (usual, other) => fc.oneof({ arbitrary: fc.constant(usual), weight: 4 }, other);
export const GAMES = ["HADES", "Hades II", "dragon's keep", "Gone"];
export const TAGS = ["boss", "run", "__proto__", "gone"];

const orOpen = (...ends) => fc.constantFrom(null, ...ends);
const selection = (names) =>
  fc
    .tuple(fc.subarray(names), fc.subarray(names, { maxLength: 2 }))
    .map(([include, exclude]) => ({ include: include.filter((name) => !exclude.includes(name)), exclude }));

/** The values of each filter group. A test fails when a group is missing here. */
export const GROUP_VALUES = {
  types: fc.subarray([...ENTRY_TYPES]),
  statuses: fc.subarray([...STATUSES]),
  games: selection(GAMES),
  tags: fc.tuple(selection(TAGS), fc.boolean()).map(([chosen, all]) => ({ ...chosen, all })),
  when: fc.oneof(
    fc.constantFrom(...PERIODS),
    fc.record({ from: orOpen("2025-12-01", "2026-01-15"), to: orOpen("2026-01-15", "2026-03-31") }),
  ),
  duration: fc.record({ min: orOpen(0, 30, 600), max: orOpen(0, 30, 1440) }),
  without: fc.constantFrom("boss", "oss", "hades, run", '"a"', '"hades ii" pok', "骑", "b"),
};

/** Every group of a filter, mostly left empty. */
export const groups = fc.record(
  Object.fromEntries(Object.entries(GROUP_VALUES).map(([name, values]) => [name, often(NO_FILTER[name], values)])),
);

/** A journal with a filter whose keyword, if it has one, is drawn from it. */
export const searches = (options) =>
  entries({}, 30).chain((list) =>
    fc
      .tuple(groups, fc.oneof({ arbitrary: keywordFrom(list, options), weight: 4 }, awkwardText(3)))
      .map(([chosen, keyword]) => ({ list, filter: { ...chosen, keyword } })),
  );
