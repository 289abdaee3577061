import * as fc from "fast-check";
import { searchNames } from "@/search/names";
import { searchText } from "@/search/search";
import { suggestionsFor } from "@/search/suggestions";
import { waysOut } from "@/search/waysOut";
import CASES from "../fixtures/close-cases.json";
import { searches } from "../support/arbitraries";
import { aFilter, someGames } from "../support/builders";
import { passesFilters, referenceSearch } from "../support/referenceSearch";
import { anEntry } from "../support/samples.mjs";
import { indexOf, rowsOf, search } from "../support/search";

const NOW = Date.parse("2026-01-20T12:00:00Z");
/** Newest first. */
const journal = (...list) => list.map((fields, at) => anEntry({ title: "_", game: "_", at: NOW - at, ...fields }));
const waysOf = (index, filter) => waysOut(searchText(index, filter.keyword), filter, { index, now: NOW });

const close = (keyword, first, ...newer) => ({ kind: "also", as: "close", keyword, first, newer });
test.each([
  ...CASES,
  close("wolves", { notes: "A wolf howled" }),
  close("knife", { notes: "Two knives" }),
  close("bought tapestry", { notes: "Molly buys a tapestry" }, { notes: "A tapestry" }),
  close("stealing", { notes: "The gem was stolen" }),
  close("wrote", { notes: "Written in blood" }),
  close("teeth", { notes: "One dragon tooth" }),
  close("fights", { notes: "Still fighting" }, { notes: "We fought" }),
  close("kiliath", { notes: "Keyleth spoke" }),
  close("filactery", { notes: "The phylactery" }),
  close("malenai", { tags: ["malenia"] }),
  close("chainmail", { notes: "A chain mail shirt" }, { notes: "A chain" }),
  close(
    "silver dragon zebra",
    { notes: "A silver dragon" },
    { notes: `A silver ring. ${"We walked on. ".repeat(40)}A dragon.` },
  ),
  close("vallaki guard", { notes: "Vallaki burned" }, { notes: "A guard" }, { notes: "One guard" }),
  close("骑士 魔法", { notes: "黑暗骑士传" }),
  close("gtav", { game: "Grand Theft Auto V" }, { game: "Grand Theft Auto IV" }),
  close("dnd", { game: "Dungeons & Dragons" }),
  close("lotr", { title: "The Lord of the Rings" }),
  close("got", { game: "Ghost of Tsushima" }, { notes: "Getting there" }),
  close("l4d2", { game: "Left 4 Dead 2" }),
  close("civ5", { game: "Civilization V" }, { game: "Civilization VI" }),
  close("half-life 2", { game: "HalfLife II" }),
  close("middleearth", { game: "Middle-earth: Shadow of Mordor" }, { game: "Guardians of Middle-earth" }),
  close("deadspace", { game: "Dead Space - Deluxe Edition" }, { game: "Dead Space 2" }),
  close("deadspace 2", { game: "Dead Space 2" }, { game: "Dead Space" }),
  close("fantasy 7", { game: "Final Fantasy VII" }, { game: "Final Fantasy VII Remake" }),
])("$kind: $keyword", ({ keyword, as, first, newer = [] }) => {
  const list = journal(...newer, first);
  const results = search(indexOf(list), { keyword });
  expect([rowsOf(results)[0], results.count > 0]).toEqual([list.at(-1), as === "match"]);
});

test("close matches change no count, pass every filter, and repeat no match", () => {
  let withClose = 0;
  fc.assert(
    fc.property(searches({ slips: true }), ({ list, filter }) => {
      const results = search(indexOf(list), filter, { now: NOW });
      const found = results.closeMatches();
      const { matches, ...totals } = referenceSearch(list, filter, NOW);
      expect(results).toMatchObject(totals);
      expect(found.filter((entry) => matches.includes(entry) || !passesFilters(entry, filter, NOW))).toEqual([]);
      expect(new Set(found).size).toBe(found.length);
      if (found.length > 0) withClose++;
    }),
    { numRuns: 400 },
  );
  expect(withClose).toBeGreaterThan(40);
});

test.each([
  ["goblins", 0, true],
  ["goblins", 1, false],
  ["goblins fled", 4, true],
  ["goblins fled", 5, false],
])("%p with %i matches shows close matches unasked: %p", (keyword, matches, shown) => {
  const list = journal(...Array(matches).fill({ notes: "The goblins fled" }), ...Array(60).fill({ notes: "A goblin" }));
  const results = search(indexOf(list), { keyword });
  expect(results.showsClose).toBe(shown);
  expect(results.closeMatches()).toEqual(list.slice(matches, matches + 50));
});

test.each([
  ["Codename 47", true],
  ["Fishing for cod", false],
])("initials that also match %p show close matches unasked: %p", (title, shown) => {
  const results = search(indexOf(journal({ title }, { game: "Call of Duty" })), { keyword: "cod" });
  expect([results.count, results.showsClose]).toEqual([1, shown]);
});

test("filler words alone come close to nothing", () =>
  expect(search(indexOf(journal({ notes: "That was it" })), { keyword: "what was that?" }).closeMatches()).toEqual([]));

describe("ways out", () => {
  const index = indexOf(
    journal(
      { title: "Baron's dagger!", game: "Hollow Depths", tags: ["speedrun"], notes: "That was their goblin" },
      { type: "quest", title: "Malenia", game: "Pokémon" },
    ),
  );
  const ways = (fields) =>
    waysOf(index, aFilter(fields)).map(({ filter, dropped, count }) => [filter.keyword, ...dropped, count]);

  test.each([
    ["hollwo", "hollow"],
    ["pokmeon", "pokémon"],
    ["spedrun", "speedrun"],
    ["daggre hollwo", "dagger hollow"],
    ["goblin wizard", "goblin"],
    ['"dagger baron"', "dagger baron"],
    ["that dagger, the baron, some time last spring", "dagger baron"],
  ])("%s offers %s", (keyword, reworded) => expect(ways({ keyword })).toEqual([[reworded, 1]]));

  test.each(["zzzzzz", "thier", "that was zzzzzz"])("%s offers nothing", (keyword) =>
    expect(ways({ keyword })).toEqual([]),
  );

  test("they get past one mistake, or two at once", () => {
    expect(ways({ keyword: "goblin", types: ["quest"], statuses: ["completed"] })).toEqual([
      ["goblin", "types", 1],
      ["", 1],
    ]);
    expect(ways({ keyword: "malenai", types: ["milestone"] })).toEqual([["malenia", "types", 1]]);
    expect(ways({ types: ["quest"], statuses: ["dropped"], games: someGames(["Gone"]) })).toEqual([
      ["", "statuses", "games", 1],
    ]);
  });

  test("each finds just as many entries as it says", () =>
    fc.assert(
      fc.property(searches({ slips: true }), ({ list, filter }) => {
        fc.pre(referenceSearch(list, filter, NOW).count === 0);
        for (const way of waysOf(indexOf(list), filter))
          expect([referenceSearch(list, way.filter, NOW).count, way.count > 0]).toEqual([way.count, true]);
      }),
      { numRuns: 200 },
    ));
});

test.each([
  ["hades", ["Hades", "Hades II"]],
  ["hades 2", ["Hades II"]],
  ["POKEM", ["Pokémon"]],
  ["pokmeon", ["Pokémon"]],
  ["gta 5", ["Grand Theft Auto V"]],
  ["got", ["Gothic", "Game of Thrones"]],
  ["mon", ["Monaco", "Pokémon"]],
  ["zelda", []],
])("a list of names narrows by the same rules: %s", (typed, found) => {
  const games = ["Hades II", "Pokémon", "Hades", "Monaco", "Grand Theft Auto V", "Game of Thrones", "Gothic"];
  const names = games.map((name) => ({ name }));
  expect(searchNames(names, typed).map(({ name }) => name)).toEqual(found);
});

test("a game or tag that fits the keyword is offered in its place, with its exact count under the other filters", () => {
  const game = "Grand Theft Auto V";
  const index = indexOf(journal({ game }, { game, tags: ["raid"] }, { game, type: "quest" }, { game: "Braid" }));
  const offered = (keyword) => suggestionsFor(aFilter({ keyword, types: ["session"] }), { index, now: NOW });
  expect(offered("gta 5")).toEqual([
    { name: game, filter: aFilter({ games: someGames([game]), types: ["session"] }), count: 2 },
  ]);
  expect(offered("rai")).toMatchObject([{ name: "#raid", count: 1 }]);
});
