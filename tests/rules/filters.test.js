import * as fc from "fast-check";
import { ENTRY_TYPES, STATUSES } from "@/journal/entry";
import { filterKey, filterLabel, filterSchema, GROUP_NAMES, GROUPS, isActive } from "@/search/filter";
import { dayRange, monthRange, yearRange, yearsOf } from "@/search/filters/dayRange";
import { parseDurationRange } from "@/search/filters/duration";
import { withName } from "@/search/filters/selection";
import { PERIODS } from "@/search/filters/when";
import { entries, GAMES, GROUP_VALUES, groups, searches, TAGS } from "../support/arbitraries";
import { aFilter, someGames, someTags } from "../support/builders";
import { referenceSearch } from "../support/referenceSearch";
import { anEntry } from "../support/samples.mjs";
import { indexOf, search } from "../support/search";

const NOW = Date.parse("2026-01-20T12:00:00Z");

test.each(GROUP_NAMES)("%s alone equals the reference, and both keeps and drops entries", (name) => {
  let telling = 0;
  fc.assert(
    fc.property(entries({}, 20), GROUP_VALUES[name], (list, value) => {
      const filter = aFilter({ [name]: value });
      const { matches, count } = referenceSearch(list, filter, NOW);
      expect(search(indexOf(list), filter, { now: NOW }).matches(99)).toEqual(matches);
      expect(filterSchema.parse(JSON.parse(JSON.stringify(filter)))).toEqual(filter);
      if (isActive(filter, name)) expect(filterLabel(filter)).not.toBe("");
      if (count > 0 && count < list.length) telling++;
    }),
  );
  expect(telling).toBeGreaterThan(20);
});

/** For each group with listed options: those, and the value that an option's count stands for. */
const COUNTED = {
  types: [ENTRY_TYPES, (type) => [type]],
  statuses: [STATUSES, (status) => [status]],
  games: [GAMES, (game) => someGames([game])],
  tags: [TAGS, (tag, value) => withName(value.all ? value : { ...value, include: [] }, "include", tag)],
  when: [[...PERIODS, monthRange("2026-01"), monthRange("2026-02", "2025-11"), yearRange("2025")], (when) => when],
};

test.each(GROUP_NAMES.filter((name) => GROUPS[name].count))("each count in %s is what its option finds", (name) => {
  const [options, valueOf] = COUNTED[name];
  fc.assert(
    fc.property(searches(), GROUP_VALUES[name], fc.boolean(), ({ list, filter: others }, value, keyed) => {
      const filter = { ...others, [name]: value, keyword: keyed ? others.keyword : "" };
      const index = indexOf(list);
      const countOf = GROUPS[name].count(value, search(index, filter, { now: NOW }).eligibleFor(name), {
        index,
        now: NOW,
      });
      expect(options.map(countOf)).toEqual(
        options.map((option) => referenceSearch(list, { ...filter, [name]: valueOf(option, value) }, NOW).count),
      );
    }),
  );
});

test.each(GROUP_NAMES)("two filters that differ in %s have different keys", (name) => {
  // These say the same in two ways.
  const plain = (value) =>
    JSON.stringify(value?.all && value.include.length < 2 ? { ...value, all: false } : value).replace(
      '{"from":null,"to":null}',
      "null",
    );
  fc.assert(
    fc.property(groups, GROUP_VALUES[name], GROUP_VALUES[name], (rest, one, other) => {
      const [a, b] = [one, other].map((value) => filterKey(aFilter({ ...rest, [name]: value })));
      expect(a === b).toBe(plain(one) === plain(other));
    }),
  );
});

test("case, spacing and the order of choices make no other filter", () =>
  expect(
    filterKey(aFilter({ keyword: " Boss  run", types: ["quest", "session"], games: someGames(["HADES", "Celeste"]) })),
  ).toBe(
    filterKey(aFilter({ keyword: "boss run", types: ["session", "quest"], games: someGames(["celeste", "Hades"]) })),
  ));

test.each([
  [{ when: monthRange("2024-10") }, "October 2024"],
  [{ when: monthRange("2024-05", "2024-03") }, "Mar 2024 – May 2024"],
  [{ when: monthRange("2024-02") }, "February 2024"],
  [{ when: yearRange("2024") }, "2024"],
  [{ when: dayRange(null, "2026-03-31") }, "Up to 31 Mar 2026"],
  [{ when: dayRange("2026-04-02", "2026-04-01") }, "1 Apr 2026 – 2 Apr 2026"],
  [{ duration: { min: null, max: 40 }, without: "practice" }, "Up to 40 min · without “practice”"],
  [{ tags: someTags(["a", "b"], { all: true, exclude: ["c"] }) }, "#a and #b, not #c"],
])("%j reads %s", (fields, label) => expect(filterLabel(aFilter(fields))).toBe(label));

test.each([
  ["", " 40 ", { range: { min: null, max: 40 } }],
  ["1:30", "９０", { range: { min: 90, max: 90 } }],
  ["1.5", "", { error: expect.stringContaining("whole minutes") }],
  ["", "9".repeat(400), { error: expect.stringContaining("1,440") }],
  ["50", "40", { error: expect.stringContaining("more than") }],
])("a duration from %p to %p", (min, max, expected) =>
  expect(parseDurationRange({ min, max })).toMatchObject(expected),
);

test("the grid has the local years that have entries", () => {
  const list = [new Date(2026, 0, 1), new Date(2025, 11, 31, 23, 59), new Date(2025, 0, 1), new Date(1999, 5)];
  expect(yearsOf(list.map((at) => anEntry({ at })))).toEqual(["2026", "2025", "1999"]);
});
