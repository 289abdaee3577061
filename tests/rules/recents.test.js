import * as fc from "fast-check";
import { NO_FILTER } from "@/search/filter";
import {
  afterApplying,
  afterLeaving,
  afterRemoving,
  afterShowing,
  afterUsing,
  NO_TRAIL,
  recentKey,
  recentSchema,
} from "@/search/recents";

const filterOf = (step) => ({ ...NO_FILTER, ...(typeof step === "string" ? { keyword: step } : step) });
const prefixes = (word) => [...word].map((_, at) => word.slice(0, at + 1));
const deleting = (word) => [...prefixes(word).reverse().slice(1), ""];
const enter = (step) => (recents) => afterUsing(recents, filterOf(step), true, 0);
const fruitless = (step) => (recents) => afterShowing(recents, filterOf(step), false, 0);

/** Each step is a filter that shows results, or a rule to apply. */
function play(steps, older = []) {
  const start = { list: older.map((step) => ({ ...filterOf(step), usedAt: "" })), trail: NO_TRAIL };
  return steps.reduce(
    (recents, step) => (typeof step === "function" ? step(recents) : afterShowing(recents, filterOf(step), true, 0)),
    start,
  ).list;
}
const keywords = (steps, older) => play(steps, older).map(({ keyword }) => keyword);
const FIVE = ["one", "two", "drag", "four", "five"];

test.each([
  [
    "typing slowly takes one slot and passes an older recent by",
    prefixes("dragon"),
    ["dragon", "one", "two", "drag", "four"],
  ],
  [
    "deleting letter by letter leaves the whole word",
    [...prefixes("dragon"), ...deleting("dragon")],
    ["dragon", "one", "two", "drag", "four"],
  ],
  [
    "so it does after Enter",
    ["dragon", enter("dragon"), ...deleting("dragon")],
    ["dragon", "one", "two", "drag", "four"],
  ],
  [
    "so it does after leaving",
    ["dragon", afterLeaving, ...deleting("dragon")],
    ["dragon", "one", "two", "drag", "four"],
  ],
  ["a last letter is never kept", ["dragon", "drago", "d", afterLeaving], ["dragon", "one", "two", "drag", "four"]],
  ["a shorter keyword that the player stays on is kept", ["boss run", "boss"], ["boss", "one", "two", "drag", "four"]],
  ["replacing the keyword ends the search", ["boss", "key"], ["key", "boss", "one", "two", "drag"]],
  ["also when Enter comes before the results", ["boss", enter("key")], ["key", "boss", "one", "two", "drag"]],
  ["also by deleting part of it", ["dragon", "dra", "drak", "drake"], ["drake", "dragon", "one", "two", "drag"]],
  ["clearing ends the search", ["boss", "", "boss run"], ["boss run", "boss", "one", "two", "drag"]],
  ["Enter ends the search", ["boss", enter("boss"), "boss run"], ["boss run", "boss", "one", "two", "drag"]],
  ["leaving ends the search", ["boss", afterLeaving, "boss run"], ["boss run", "boss", "one", "two", "drag"]],
  ["a filter without results is not kept", [fruitless("zzz")], FIVE],
  [
    "a typo on the way costs nothing",
    ["bos", fruitless("bosx"), "bos", "boss"],
    ["boss", "one", "two", "drag", "four"],
  ],
  ["composing Hangul is typing", ["ᄒ", "하", "한"], ["한", "one", "two", "drag", "four"]],
  ["case and spacing make no new recent", ["  FOUR "], ["FOUR", "one", "two", "drag", "five"]],
  [
    "an applied recent moves first and outlasts its refinement",
    [({ list }) => afterApplying(list, list[3], 0), "four", "fourth"],
    ["fourth", "four", "one", "two", "drag"],
  ],
  [
    "a removed recent stays removed",
    ["boss", (recents) => afterRemoving(recents, filterOf("two")), "boss run"],
    ["boss run", "boss", "one", "drag", "four"],
  ],
])("%s", (_, steps, expected) => expect(keywords(steps, FIVE)).toEqual(expected));

test("chips refine the same slot, and their order makes no new recent", () => {
  const list = play(
    ["boss", { keyword: "boss", types: ["quest"] }, { keyword: "boss", types: ["quest", "session"] }],
    [{ keyword: "Boss", types: ["session", "quest"] }],
  );
  expect(list).toMatchObject([{ keyword: "boss", types: ["quest", "session"] }]);
});

test("the list never holds more than five, a repeat or an empty filter", () => {
  const filter = fc.record({
    keyword: fc.constantFrom("", " ", "a", "ab", "abc", "ABC", "abcd", "x", "y z"),
    types: fc.subarray(["session", "quest"]),
  });
  const step = fc.oneof(filter, filter.map(enter), filter.map(fruitless), fc.constant(afterLeaving));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 30, size: "max" }), (steps) => {
      const keys = play(steps).map(recentKey);
      expect(keys.length).toBeLessThanOrEqual(5);
      expect([...new Set(keys)]).toEqual(keys);
      expect(keys).not.toContain(recentKey(NO_FILTER));
    }),
  );
});

test("tags and when are optional in a stored recent", () => {
  expect(recentSchema.parse({ keyword: "a", types: [], statuses: [], game: null, usedAt: "" })).toMatchObject({
    tags: [],
    when: null,
  });
});
