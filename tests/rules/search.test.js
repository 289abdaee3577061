import * as fc from "fast-check";
import { ENTRY_TYPES, STATUSES } from "@/journal/entry";
import { gameKey } from "@/journal/games";
import { newestFirst, withEntry, withoutEntry } from "@/journal/order";
import { fillLexicon, foldTexts, updateCatalog } from "@/search/catalog";
import { NO_FILTER, PERIODS, SORTS, timeSpan } from "@/search/filter";
import { fold } from "@/search/fold";
import { narrowByName } from "@/search/names";
import { runSearch } from "@/search/results";
import { waysOut } from "@/search/waysOut";
import CASES from "../fixtures/search-cases.json";
import { awkwardText, entries } from "../support/arbitraries";
import { catalogOf } from "../support/catalogOf";
import { makeJournal } from "../support/makeJournal.mjs";
import { anEntry } from "../support/samples.mjs";
import { finish } from "../support/finish.mjs";

const NOW = Date.parse("2026-01-20T12:00:00Z");
const search = (catalog, filter, sort = "newest") => runSearch(catalog, { ...NO_FILTER, ...filter }, sort, NOW);
const finds = (keyword, fields) =>
  search(catalogOf([anEntry({ title: "_", game: "_", ...fields })]), { keyword }).count === 1;
const fieldsOf = ({ title, game, tags, notes }) => [title, game, ...tags, notes];
const specRule = (entry, keyword) =>
  fieldsOf(entry).some((field) => field.toLowerCase().includes(keyword.toLowerCase()));

/** Search as the manual describes it, one entry at a time. */
function reference(list, { keyword, types, statuses, game, tags, when }, sort) {
  const [from, until] = timeSpan(when, NOW);
  const passing = list.filter(
    (entry) =>
      (types.length === 0 || types.includes(entry.type)) &&
      (statuses.length === 0 || statuses.includes(entry.status)) &&
      (game === null || gameKey(game) === gameKey(entry.game)) &&
      (tags.length === 0 || tags.some((tag) => entry.tags.includes(tag))) &&
      Date.parse(entry.occurredAt) >= from &&
      Date.parse(entry.occurredAt) < until,
  );
  const has = (entry, text) => fieldsOf(entry).some((field) => fold(field).includes(fold(text).trim()));
  const terms = [...keyword.matchAll(/["“”]([^"“”]*)["“”]?|[^"“”\s]+/g)].map((match) => match[1] ?? match[0]);
  const foldable = fold(keyword).trim() !== "";
  const together = passing.filter((entry) => specRule(entry, keyword.trim()) || (foldable && has(entry, keyword)));
  const apart = passing.filter(
    (entry) => foldable && !together.includes(entry) && terms.every((term) => has(entry, term)),
  );
  const compare = {
    newest: newestFirst,
    oldest: (a, b) => newestFirst(b, a),
    longest: (a, b) => b.durationMin - a.durationMin,
  }[sort];
  const all = [...together, ...apart];
  const [playedMin, plannedMin] = [false, true].map((planned) =>
    all
      .filter(({ type, status }) => type === "session" && (status === "planned") === planned)
      .reduce((sum, { durationMin }) => sum + durationMin, 0),
  );
  return { together: together.sort(compare), apart: apart.sort(compare), count: all.length, playedMin, plannedMin };
}

const often = (usual, other) => fc.oneof({ arbitrary: fc.constant(usual), weight: 2 }, other);
const GAMES = ["HADES", "Hades II", "dragon's keep", "Gone"];
const TAGS = ["boss", "run", "__proto__", "gone"];
const filters = fc.record({
  keyword: awkwardText(4),
  types: often([], fc.subarray([...ENTRY_TYPES])),
  statuses: often([], fc.subarray([...STATUSES])),
  game: often(null, fc.constantFrom(...GAMES)),
  tags: often([], fc.subarray(TAGS)),
  when: often(null, fc.constantFrom(...PERIODS, { from: "2025-12-01", to: "2026-03-01" })),
});

describe("the examples", () => {
  test.each(CASES)("$kind: $keyword", ({ keyword, finds: hits, misses }) => {
    expect(hits.filter((notes) => finds(keyword, { notes }))).toEqual(hits);
    expect(misses.filter((notes) => finds(keyword, { notes }))).toEqual([]);
  });

  test.each([
    ["οδυσσευσ", "Ὀδυσσεύς"],
    ["aesir", "Æsir"],
    ["thor", "Þór"],
    ["dat nuoc", "Đất Nước"],
    ["soren", "Sǿren"],
    ["ガード", "ｶﾞｰﾄﾞ"],
    ["ガード", "カ\u3099ート\u3099"],
    ["final", "ﬁnal"],
    ["the one ring", "the “one”\u00a0 ring"],
    ["❤", "❤️"],
    ["'", "don't"],
  ])("%s finds %s", (keyword, title) => expect(finds(keyword, { title })).toBe(true));

  test.each([
    ["мои", "мой"],
    ["ハ", "パ"],
    ["하", "한"],
    ["कल", "काल"],
    ["™", "Batman"],
    [".*", "anything"],
    ["'", "dont"],
  ])("%s misses %s", (keyword, title) => expect(finds(keyword, { title })).toBe(false));

  test("words may be in any fields, but a phrase spans neither fields nor tags", () => {
    const fields = { title: "Boss", game: "Run", tags: ["no", "hit"] };
    expect(["hit run boss", '"boss run"', '"no hit"'].map((keyword) => finds(keyword, fields))).toEqual([
      true,
      false,
      false,
    ]);
  });
});

test("results equal the reference, with the lexicon and before it is filled", () =>
  fc.assert(
    fc.property(entries({}, 30), filters, fc.constantFrom(...SORTS), fc.boolean(), (list, filter, sort, lexicon) => {
      const { counts, ...results } = search(catalogOf(list, { lexicon }), filter, sort);
      expect(results).toEqual(reference(list, filter, sort));
    }),
    { numRuns: 400 },
  ));

test("results equal the reference on a large journal whose lexicon is half filled", () => {
  const list = makeJournal(600, 3, NOW).entries.sort(newestFirst);
  const catalog = catalogOf(list, { lexicon: false });
  for (const done of fillLexicon(catalog)) if (done >= 0.5) break;
  const piece = fc
    .tuple(fc.nat(599), fc.nat(30), fc.integer({ min: 1, max: 14 }))
    .map(([at, from, length]) => fieldsOf(list[at]).join(" ").substr(from, length));
  fc.assert(
    fc.property(
      fc.array(
        fc.oneof(
          piece,
          piece.map((text) => `"${text}"`),
        ),
        { minLength: 1, maxLength: 3 },
      ),
      (pieces) => {
        const filter = { ...NO_FILTER, keyword: pieces.join(" ") };
        const { counts, ...results } = search(catalog, filter);
        expect(results).toEqual(reference(list, filter, "newest"));
      },
    ),
  );
});

test("whatever the plain substring test finds is found and listed first", () =>
  fc.assert(
    fc.property(
      fc.oneof(awkwardText(12, 1), fc.string({ unit: "binary" }), fc.string({ unit: "grapheme" })),
      fc.nat(),
      fc.nat(5),
      fc.boolean(),
      (notes, start, length, upper) => {
        const piece = [...notes].splice(start % ([...notes].length + 1), length + 1).join("");
        const keyword = upper ? piece.toUpperCase() : piece;
        const entry = anEntry({ notes });
        fc.pre(specRule(entry, keyword));
        expect(search(catalogOf([entry]), { keyword }).together).toEqual([entry]);
      },
    ),
    { numRuns: 4000 },
  ));

test("every count equals the results of choosing that option alone in its group", () =>
  fc.assert(
    fc.property(entries({}, 30), filters, (list, filter) => {
      const catalog = catalogOf(list);
      const { counts } = search(catalog, filter);
      const alone = (patch) => search(catalog, { ...filter, ...patch }).count;
      expect(ENTRY_TYPES.map(counts.type)).toEqual(ENTRY_TYPES.map((type) => alone({ types: [type] })));
      expect(STATUSES.map(counts.status)).toEqual(STATUSES.map((status) => alone({ statuses: [status] })));
      expect(GAMES.map(counts.game)).toEqual(GAMES.map((game) => alone({ game })));
      expect(TAGS.map(counts.tag)).toEqual(TAGS.map((tag) => alone({ tags: [tag] })));
      expect(PERIODS.map(counts.period)).toEqual(PERIODS.map((when) => alone({ when })));
    }),
    { numRuns: 200 },
  ));

test("a catalog kept up through edits answers like a new one", () => {
  const pool = entries({ id: fc.constantFrom(..."abcdefghijkl") }, 8);
  fc.assert(
    fc.property(
      pool,
      fc.array(fc.tuple(pool, fc.boolean()), { maxLength: 5 }),
      awkwardText(2),
      (start, rounds, keyword) => {
        let catalog = catalogOf(start);
        for (const [changed, remove] of rounds) {
          const next = changed
            .slice(0, 3)
            .reduce((list, entry) => (remove ? withoutEntry(list, entry.id) : withEntry(list, entry)), catalog.entries);
          catalog = finish(updateCatalog(catalog, next));
          finish(foldTexts(catalog));
          if (remove) finish(fillLexicon(catalog));
          const { counts, ...results } = search(catalog, { keyword });
          expect(results).toEqual(reference(next, { ...NO_FILTER, keyword }, "newest"));
        }
      },
    ),
  );
});

test("saving one entry folds one entry, and a replaced journal frees the old one", () => {
  const catalog = catalogOf(makeJournal(1000, 1, NOW).entries);
  const moved = { ...catalog.entries[900], occurredAt: "2030-01-01T00:00:00.000Z" };
  const edited = finish(updateCatalog(catalog, withEntry(catalog.entries, moved)));
  expect(edited.slots.filter(({ text }) => text === "").map(({ entry }) => entry)).toEqual([moved]);
  expect(finish(updateCatalog(edited, makeJournal(1000, 2, NOW).entries)).slots).toHaveLength(1000);
});

describe("ways out", () => {
  const catalog = catalogOf([
    anEntry({ title: "Baron's dagger!", tags: ["speedrun"], notes: "goblin" }),
    anEntry({ type: "quest", game: "Pokémon" }),
  ]);
  const ways = (filter) =>
    waysOut(catalog, { ...NO_FILTER, ...filter }, NOW).map((way) => [
      way.kind,
      way.group ?? way.filter.keyword,
      way.count,
    ]);

  test.each([
    ["hollwo", "hollow"],
    ["bsos", "boss"],
    ["pokmeon", "pokémon"],
    ["spedrun", "speedrun"],
    ["daggre hollwo", "dagger hollow"],
  ])("%s offers %s", (keyword, spelling) => expect(ways({ keyword })).toContainEqual(["spelling", spelling, 1]));

  test("half a memory, typed as a sentence, offers the words that are there", () => {
    expect(ways({ keyword: "that dagger, the baron, some time last spring" })).toEqual([
      ["closest", "dagger baron", 1],
    ]);
  });

  test("only changes that find something are offered", () => {
    expect(ways({ keyword: "zzzzzz" })).toEqual([]);
    expect(ways({ keyword: "goblin", types: ["quest"], statuses: ["completed"] })).toEqual([
      ["group", "types", 1],
      ["keyword", "", 1],
    ]);
    expect(ways({ keyword: "goblin", types: ["quest"], game: "Gone" })).toEqual([["allGroups", "goblin", 1]]);
    expect(ways({ keyword: "goblin wizard" })).toEqual([["word", "goblin", 1]]);
    expect(ways({ keyword: '"dagger baron"' })).toContainEqual(["closest", "dagger baron", 1]);
  });
});

test("a list of names narrows as search matches, the exact name first", () => {
  const names = ["Hades II", "Pokémon", "Hades"].map((name) => ({ name }));
  expect(narrowByName(names, "hades")).toEqual([{ name: "Hades" }, { name: "Hades II" }]);
  expect(narrowByName(names, "POKEM")).toEqual([{ name: "Pokémon" }]);
});
