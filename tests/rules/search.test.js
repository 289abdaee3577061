import * as fc from "fast-check";
import { newestFirst, withEntry, withoutEntry } from "@/journal/order";
import { indexEntries, unreadCount } from "@/search/indexing/searchIndex";
import { SORTS } from "@/search/sort";
import CASES from "../fixtures/search-cases.json";
import { awkwardText, entries, keywordFrom, searches } from "../support/arbitraries";
import { aFilter } from "../support/builders";
import { finish } from "../support/finish.mjs";
import { makeJournal } from "../support/makeJournal.mjs";
import { referenceSearch, specRule } from "../support/referenceSearch";
import { anEntry } from "../support/samples.mjs";
import { indexOf, search } from "../support/search";

const NOW = Date.parse("2026-01-20T12:00:00Z");
const plain = (fields) => anEntry({ title: "_", game: "_", ...fields });
const finds = (keyword, fields) => search(indexOf([plain(fields)]), { keyword }).count === 1;

const ORDERS = {
  best: null,
  newest: newestFirst,
  oldest: (a, b) => newestFirst(b, a),
  longest: (a, b) => b.durationMin - a.durationMin,
  shortest: (a, b) => (a.durationMin || 9999) - (b.durationMin || 9999),
};

function expectReference(index, list, filter, sort = "newest") {
  const results = search(index, filter, { sort, now: NOW });
  const { matches, ...totals } = referenceSearch(list, aFilter(filter), NOW);
  const found = results.matches(list.length + 1);
  expect(ORDERS[sort] ? found : [...found].sort(newestFirst)).toEqual(matches.sort(ORDERS[sort] ?? newestFirst));
  expect(results).toMatchObject(totals);
  expect(results.matches(2)).toEqual(found.slice(0, 2));
  return matches;
}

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
    ['"orc"', "An orc, at last"],
    ['"vallaki"', "Vallaki's inn"],
    ['"骑士"', "黑暗骑士传"],
    ['"orc"', 'b"orc"h'],
    ['"orc', "torch"],
  ])("%s finds %s", (keyword, title) => expect(finds(keyword, { title })).toBe(true));

  test.each([
    ["мои", "мой"],
    ["ハ", "パ"],
    ["하", "한"],
    ["कल", "काल"],
    ["™", "Batman"],
    [".*", "anything"],
    ["'", "dont"],
    ['"orc"', "torch"],
    ['"orc"', "orcs"],
    ['"boss run"', "boss runner"],
    ["#raid", "raid"],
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

test("matches equal the reference in every order, and often come from words that stand apart", () => {
  let apart = 0;
  fc.assert(
    fc.property(searches(), fc.constantFrom(...SORTS), ({ list, filter }, sort) => {
      expectReference(indexOf(list), list, filter, sort);
      const matches = expectReference(indexOf(list), list, { keyword: filter.keyword }, sort);
      if (matches.some((entry) => !specRule(entry, filter.keyword.trim()))) apart++;
    }),
    { numRuns: 600 },
  );
  expect(apart).toBeGreaterThan(150);
});

test("matches equal the reference on a large journal", () => {
  const list = makeJournal(400, 3, NOW).entries.sort(newestFirst);
  const index = indexOf(list);
  fc.assert(fc.property(keywordFrom(list), (keyword) => void expectReference(index, list, { keyword }, "best")));
});

test.each([
  ["a whole word, its start, its inside", "orc", [{ notes: "an orc" }, { title: "Orchard" }, { title: "Torch" }]],
  ["title or tag, notes, game", "marsh", [{ tags: ["marsh"] }, { notes: "A marsh" }, { game: "Marsh Tales" }]],
  ["a single letter too", "v", [{ game: "Civ V" }, { title: "Vault" }, { notes: "vault" }, { title: "Cave" }]],
  ["a game named in full", "half life 2", [{ game: "Half-Life 2" }, { game: "Half-Life 2: Episode One" }]],
  [
    "side by side, then in the other order, then further apart",
    "baron dagger",
    [{ notes: "baron dagger" }, { notes: "dagger baron" }, { notes: "baron with a dagger" }],
  ],
  ["nearness of the best hits", "orc camp", [{ notes: "orc at camp" }, { notes: "orc, far from the torch camp" }]],
])("Best match puts first: %s", (_, keyword, ranked) => {
  // Oldest first, so that no tie can give this order.
  const list = ranked.map((fields, at) => plain({ at, ...fields }));
  expect(search(indexOf(list), { keyword }).matches(9)).toEqual(list);
});

test("ties are newest first", () => {
  const list = [3, 2, 1].map((at) => plain({ at, notes: `${"word ".repeat(at)}boss run` }));
  for (const keyword of ["boss", "boss run"]) expect(search(indexOf(list), { keyword }).matches(9)).toEqual(list);
});

test("whatever the plain substring test finds is found", () =>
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
        expect(search(indexOf([entry]), { keyword }).count).toBe(1);
      },
    ),
    { numRuns: 4000 },
  ));

test("an index kept up through edits answers like a new one, and leaves the earlier ones as they were", () => {
  const pool = entries({ id: fc.constantFrom(..."abcdefghijkl") }, 8);
  const rounds = fc.array(fc.tuple(pool, fc.boolean()), { maxLength: 5 });
  fc.assert(
    fc.property(pool, rounds, awkwardText(2), (start, edits, keyword) => {
      const indexes = [indexOf(start)];
      for (const [changed, remove] of edits) {
        const edit = (list, entry) => (remove ? withoutEntry(list, entry.id) : withEntry(list, entry));
        indexes.push(indexOf(changed.slice(0, 3).reduce(edit, indexes.at(-1).entries), indexes.at(-1)));
      }
      for (const index of indexes) expectReference(index, index.entries, { keyword }, "best");
    }),
  );
});

test("saving one entry reads one entry, and a replaced journal frees the old one", () => {
  const index = indexOf(makeJournal(1000, 1, NOW).entries);
  const moved = { ...index.entries[900], occurredAt: "2030-01-01T00:00:00.000Z" };
  const edited = finish(indexEntries(index, withEntry(index.entries, moved)));
  expect(unreadCount(edited)).toBe(1);
  expect(indexOf(makeJournal(1000, 2, NOW).entries, edited).shared.slots).toHaveLength(1000);
  expect(indexOf([], indexOf([anEntry()])).shared.slots).toEqual([]);
});
