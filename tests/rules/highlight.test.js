import * as fc from "fast-check";
import { NO_FILTER } from "@/search/filter";
import { highlight, markerFor } from "@/search/highlight";
import { parseKeyword } from "@/search/keyword";
import { runSearch } from "@/search/results";
import { snippetOf } from "@/search/snippet";
import { awkwardText } from "../support/arbitraries";
import { catalogOf } from "../support/catalogOf";
import { anEntry } from "../support/samples.mjs";

const entryWith = (fields) => anEntry({ title: "_", game: "_", ...fields });
const show = (runs) => runs.map(({ text, match }) => (match ? `[${text}]` : text)).join("");
const runsOf = (keyword, notes) => highlight(notes, markerFor(entryWith({ notes }), parseKeyword(keyword)));
const snippet = (keyword, fields) =>
  show(snippetOf(entryWith(fields), markerFor(entryWith(fields), parseKeyword(keyword))));

test.each([
  ["strasse", "Die Straße hier", "Die [Straße] hier"],
  ["boss", "İİ ßß 🐉 BOSS", "İİ ßß 🐉 [BOSS]"],
  ["poke", "Poke\u0301mon", "[Poke\u0301]mon"],
  ["dragons ledger", "the Dragon’s  Ledger.", "the [Dragon’s  Ledger]."],
  ["ガ", "ｶﾞｰﾄﾞ", "[ｶﾞ]ｰﾄﾞ"],
  ["baron dagger", "A dagger, the Baron", "A [dagger], the [Baron]"],
  ["a boss", "a boss at last", "[a boss] at last"],
  ["👩", "👩‍👧!", "[👩‍👧]!"],
  ["ﾞ", "🇵🇱ﾞ!", "[🇵🇱ﾞ]!"],
  ["<b>", "<b>bold</b>", "[<b>]bold</b>"],
  ["'", "don't", "don[']t"],
])("%s in %s", (keyword, text, expected) => expect(show(runsOf(keyword, text))).toBe(expected));

test("highlights never alter the text or split a character, and every hit has one", () => {
  const segmenter = new Intl.Segmenter("en", { granularity: "grapheme" });
  fc.assert(
    fc.property(awkwardText(30), awkwardText(2, 1), (notes, keyword) => {
      const runs = runsOf(keyword, notes);
      expect(runs.map(({ text }) => text).join("")).toBe(notes);
      const boundaries = [...segmenter.segment(notes)].map(({ index }) => index);
      let at = 0;
      for (const { text } of runs) {
        expect(boundaries).toContain(at);
        at += text.length;
      }
      if (
        keyword.trim() &&
        runSearch(catalogOf([entryWith({ notes })]), { ...NO_FILTER, keyword }, "newest", 0).count === 1
      ) {
        expect(runs.some(({ match }) => match)).toBe(true);
        expect(snippet(keyword, { notes })).toContain("[");
      }
    }),
    { numRuns: 3000 },
  );
});

describe("the snippet", () => {
  const filler = "and then we walked on ".repeat(220);

  test("starts just before a match at character 4,800", () => {
    expect(snippet("dagger", { notes: `${filler}a\ndagger lay there` })).toBe("…we walked on a [dagger] lay there");
  });

  test("shows words that stand far apart on the one line", () => {
    expect(snippet("baron dagger", { notes: `Dagger first ${filler}the baron` })).toBe("[Dagger] … the [baron]");
  });

  test("shows a tag, and prefers what the title does not show", () => {
    expect(snippet("pb", { tags: ["any%", "pb"] })).toBe("#[pb]");
    expect(snippet("pb gate", { tags: ["pb"], notes: "the gate" })).toBe("#[pb] · the [gate]");
    expect(snippet("boss key", { title: "Boss", notes: `boss ${filler}key` })).toBe("…we walked on [key]");
  });

  test("is absent when only the title matches", () =>
    expect(snippet("boss", { title: "Boss", notes: "nothing" })).toBe(""));

  test("keeps a match in text without spaces near the start of the line", () => {
    expect(snippet("骑士", { notes: `${"黑".repeat(300)}骑士` })).toBe(`…${"黑".repeat(8)}[骑士]`);
  });
});
