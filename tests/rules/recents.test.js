import * as fc from "fast-check";
import { filterKey, filterLabel, isEmptyFilter } from "@/search/filter";
import { holds } from "@/search/recents/growth";
import {
  afterApplying,
  afterOpening,
  afterPinning,
  afterRemoving,
  afterShowing,
  afterUsing,
  NO_TRAIL,
} from "@/search/recents/history";
import { compactRecent, recentSchema } from "@/search/recents/recent";
import { groups } from "../support/arbitraries";
import { aFilter, aRecent, someGames, someTags } from "../support/builders";

const searchOf = (step) => ({ sort: "best", ...aFilter(typeof step === "string" ? { keyword: step } : step) });
const prefixes = (word) => [...word].map((_, at) => word.slice(0, at + 1));
const deleting = (word) => [...prefixes(word).reverse().slice(1), ""];
const fruitless = (step) => (history, now) => afterShowing(history, searchOf(step), false, now);
const named = (history, keyword) => history.list.find((recent) => recent.keyword === keyword);
const apply = (keyword) => (history, now) => afterApplying(history, named(history, keyword), now);
const pin =
  (keyword, pinned = true) =>
  (history) =>
    afterPinning(history, named(history, keyword), pinned);
const clearedElsewhere = ({ trail }) => ({ list: [], trail });

/** Each step is a search that shows matches, or a rule to apply. */
function play(steps, older = []) {
  return steps.reduce(
    (history, step, now) =>
      typeof step === "function" ? step(history, now) : afterShowing(history, searchOf(step), true, now),
    { list: older.map((keyword) => aRecent({ keyword })), trail: NO_TRAIL },
  ).list;
}

const FIVE = ["one", "two", "drag", "four", "five"];
const session = (keyword) => ({ keyword, types: ["session"] });

test.each([
  ["typing slowly takes one slot, and passes an older recent by", prefixes("dragon"), "dragon|one|two|drag|four"],
  [
    "deleting letter by letter leaves the word",
    [...prefixes("dragon"), ...deleting("dragon")],
    "dragon|one|two|drag|four",
  ],
  ["a filter added grows the search", ["boss", afterUsing, session("boss")], "boss · Session|one|two|drag|four"],
  ["so do words added anywhere", ["baron dag", "the baron's dagger"], "the baron's dagger|one|two|drag|four"],
  ["composing Hangul is typing", ["ㅎ", "하", "한", "하나"], "하나|one|two|drag|four"],
  ["replacing the keyword starts a new search", ["map", "merchant trap"], "merchant trap|map|one|two|drag"],
  ["so does swapping a choice", [..."ABCDEF"].map((game) => ({ games: someGames([game]) })), "F|E|D|C|B"],
  ["what is left is not saved", [session("boss"), session(""), ""], "boss · Session|one|two|drag|four"],
  ["until it is used", [session("boss"), "boss", afterUsing], "boss|boss · Session|one|two|drag"],
  ["or added to", [session("boss"), "boss", "boss r"], "boss r|boss · Session|one|two|drag"],
  ["no match gives the slot back", ["z", "ze", fruitless("zeb"), "ze", "z", ""], FIVE.join("|")],
  ["unless something was opened", ["boss", afterOpening, fruitless("bossy")], "boss|one|two|drag|four"],
  ["opening a close match saves the search", [fruitless("ezmarelda"), afterOpening], "ezmarelda|one|two|drag|four"],
  ["case and spacing make no new recent", ["  FOUR "], "FOUR|one|two|drag|five"],
  [
    "an applied recent outlasts its refinement",
    [apply("four"), "four", afterUsing, "fourth"],
    "fourth|four|one|two|drag",
  ],
  [
    "a removed recent stays removed",
    ["boss", (history) => afterRemoving(history, named(history, "two")), fruitless("bossy")],
    "boss|one|drag|four",
  ],
  ["a pin outlasts five look-ups, and takes no slot", [pin("two"), ..."abcde", "two"], "e|d|c|b|a|two"],
  ["an unpinned filter is the newest", [pin("two"), ..."abcde", pin("two", false)], "two|e|d|c|b"],
  ["another tab's Clear is not undone", ["boss", clearedElsewhere, fruitless("bossy")], ""],
])("%s", (_, steps, expected) => expect(play(steps, FIVE).map(filterLabel).join("|")).toBe(expected));

test("a recent keeps its latest sort, which a reset does not touch", () =>
  expect(play(["boss", { keyword: "boss", sort: "shortest" }, ""])).toMatchObject([
    { keyword: "boss", sort: "shortest" },
  ]));

test("ten can be pinned", () => {
  const list = play([..."abcdefghijk"].flatMap((keyword) => [keyword, pin(keyword)]));
  expect(list.filter(({ pinned }) => !pinned)).toMatchObject([{ keyword: "k" }]);
  expect(list).toHaveLength(11);
});

test("any string of actions follows the rule", () => {
  const aSearch = fc
    .record({
      keyword: fc.constantFrom("", "", "a", "ab", "AB ", "abc", "x", "x a", "y"),
      types: fc.subarray(["session", "quest"]),
      games: fc.subarray(["A", "B"], { maxLength: 1 }).map(someGames),
    })
    .map(searchOf);
  const action = fc.record({
    kind: fc.constantFrom("show", "show", "show", "show", "show", "use", "open", "apply", "pin", "remove"),
    search: aSearch,
    pick: fc.nat(),
  });
  const finds = ({ keyword }) => keyword !== "abc";
  const keysOf = (list) => list.map(filterKey);

  fc.assert(
    fc.property(fc.array(action, { maxLength: 60, size: "max" }), (actions) => {
      let history = { list: FIVE.map((keyword) => aRecent({ keyword })), trail: NO_TRAIL };
      // The list from before the search on screen began to grow.
      let base = history.list;
      let opened = false;
      for (const [now, { kind, search, pick }] of actions.entries()) {
        const {
          list: before,
          trail: { shown: last },
        } = history;
        const picked = before[pick % before.length];
        if (kind === "show") {
          history = afterShowing(history, search, finds(search), now);
          if (!holds(search, last)) [base, opened] = [before, false];
          const pins = keysOf(before.filter(({ pinned }) => pinned));
          const others = keysOf(base.filter(({ pinned }) => !pinned));
          const key = filterKey(search);
          const unpinned = keysOf(history.list.filter(({ pinned }) => !pinned));
          expect(keysOf(history.list.filter(({ pinned }) => pinned)).sort()).toEqual(pins.sort());
          if (isEmptyFilter(search) || holds(last, search) || (!finds(search) && opened))
            expect(history.list).toEqual(before);
          else if (!finds(search) || pins.includes(key)) expect(unpinned).toEqual(others);
          else expect(unpinned).toEqual([...new Set([key, ...others])].slice(0, 5));
          if (history.trail.slot === null) opened = false;
        } else if (kind === "open" || (kind === "use" && finds(last))) {
          history = (kind === "open" ? afterOpening : afterUsing)(history, now);
          opened ||= kind === "open" && history.trail.slot !== null;
          if (!isEmptyFilter(last)) expect(keysOf(history.list)).toContain(filterKey(last));
        } else if (picked && kind !== "use") {
          const rules = { apply: [afterApplying, now], pin: [afterPinning, !picked.pinned], remove: [afterRemoving] };
          history = rules[kind][0](history, picked, rules[kind][1]);
          if (history.trail.slot === null) [base, opened] = [history.list, false];
        }
        expect(new Set(keysOf(history.list)).size).toBe(history.list.length);
        expect(history.list.filter(({ pinned }) => !pinned).length).toBeLessThanOrEqual(5);
        expect(history.list.filter(isEmptyFilter)).toEqual([]);
      }
    }),
    { numRuns: 300 },
  );
});

test("a recent of version 1.0.0 asks the same question", () => {
  const old = { keyword: "a", types: ["quest"], statuses: [], game: null, usedAt: "" };
  const when = { from: "2026-01-01", to: "2026-02-02" };
  expect(recentSchema.parse(old)).toEqual(aRecent({ keyword: "a", types: ["quest"] }));
  expect(recentSchema.parse({ ...old, game: "Hades", tags: ["a", "b"], when })).toEqual(
    aRecent({ keyword: "a", types: ["quest"], games: someGames(["Hades"]), tags: someTags(["a", "b"]), when }),
  );
});

test("a recent comes back the same from its compact form", () =>
  fc.assert(
    fc.property(groups, (chosen) => {
      const recent = aRecent({ ...chosen, keyword: "boss", sort: "oldest", pinned: true });
      const back = recentSchema.parse(JSON.parse(JSON.stringify(compactRecent(recent))));
      expect([filterKey(back), back.sort, back.pinned]).toEqual([filterKey(recent), "oldest", true]);
    }),
  ));
