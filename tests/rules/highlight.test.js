import * as fc from "fast-check";
import { runsIn } from "@/search/present/highlight";
import { closeMarker, matchMarker } from "@/search/present/marker";
import { marksOf } from "@/search/present/marks";
import { snippetOf } from "@/search/present/snippet";
import { searchText } from "@/search/search";
import { awkwardText } from "../support/arbitraries";
import { anEntry } from "../support/samples.mjs";
import { indexOf } from "../support/search";

const show = (runs) => runs.map(({ text, match }) => (match === undefined ? text : `[${text}]`)).join("");

/** An entry with its marks, as a match or else as a close match. */
function marked(keyword, fields) {
  const entry = anEntry({ title: "_", game: "_", ...fields });
  const text = searchText(indexOf([entry]), keyword);
  const isMatch = text?.matches.docs.length === 1;
  return { entry, isMatch, marks: marksOf(entry, text && (isMatch ? matchMarker(text) : closeMarker(text))) };
}
const runsOf = (keyword, notes) => runsIn(notes, marked(keyword, { notes }).marks.notes);
function snippet(keyword, fields) {
  const { entry, marks } = marked(keyword, fields);
  return show(snippetOf(entry, marks));
}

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
  ["orc", "A torch, an orc, two orcs", "A torch, an [orc], two [orc]s"],
  ['"orc"', "An orc, two orcs", "An [orc], two orcs"],
  ["the baron", "The cat bit the baron", "The cat bit [the baron]"],
  ["goblins ezmarelda", "Ezmerelda, a goblin", "[Ezmerelda], a [goblin]"],
])("%s in %s", (keyword, text, expected) => expect(show(runsOf(keyword, text))).toBe(expected));

test.each([
  ["gta 5", "Grand Theft Auto V", "[Grand Theft Auto V]"],
  ["botw", "Zelda: Breath of the Wild", "Zelda: [Breath of the Wild]"],
  ["stalker", "S.T.A.L.K.E.R.: Clear Sky", "[S.T.A.L.K.E.R].: Clear Sky"],
])("%s in the game %s", (keyword, game, expected) =>
  expect(show(runsIn(game, marked(keyword, { game }).marks.game))).toBe(expected),
);

test("a close match names the words that it lacks, as they were typed", () =>
  expect(marked("the Éowyn, goblins?", { notes: "A goblin" }).marks.lacking).toEqual(["éowyn"]));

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
      if (marked(keyword, { notes }).isMatch) {
        expect(runs.some(({ match }) => match !== undefined)).toBe(true);
        expect(snippet(keyword, { notes })).toContain("[");
      }
    }),
    { numRuns: 3000 },
  );
});

describe("the snippet", () => {
  const filler = "and then we walked on ".repeat(220);

  test("starts just before a match at character 4,800", () => {
    expect(snippet("dagger", { notes: `${filler}a dagger lay there ${filler.slice(0, 43)}` })).toBe(
      "…and then we walked on a [dagger] lay there and then we walked on and then we walked on",
    );
  });

  test("starts earlier when the sentence ends soon after the match", () => {
    expect(snippet("dagger", { notes: `${filler}a dagger lay there` })).toBe(
      "…and then we walked on and then we walked on a [dagger] lay there",
    );
  });

  test("is the best sentence, and goes on to the answer", () => {
    const notes = "An inn. The innkeeper slept. In Vallaki Mr. Holt's innkeeper gave his name as Urwin. We left.";
    expect(snippet("innkeeper vallaki", { notes })).toBe("In [Vallaki] Mr. Holt's [innkeeper] gave his name as Urwin.");
  });

  test("shows words that stand far apart in it", () => {
    expect(snippet("baron dagger", { notes: `Dagger first ${filler}the baron` })).toBe(
      "[Dagger] first and … on the [baron]",
    );
  });

  test("shows a tag, and prefers what the title does not show", () => {
    expect(snippet("pb", { tags: ["any%", "pb"] })).toBe("#[pb]");
    expect(snippet("#pb gate", { tags: ["pb"], notes: "the gate" })).toBe("[#pb] · the [gate]");
    expect(snippet("boss key", { title: "Boss", notes: "A boss. A key." })).toBe("A [key].");
  });

  test("is absent when only the title matches", () =>
    expect(snippet("boss", { title: "Boss", notes: "nothing" })).toBe(""));

  test("keeps a match in text without spaces within the two lines", () => {
    expect(snippet("骑士", { notes: `${"黑".repeat(300)}骑士` })).toBe(`…${"黑".repeat(24)}[骑士]`);
  });
});

test("a short sentence is shown from its start", () => {
  const notes = "An empty wooden case, shaped for a dagger.";
  const { marks } = marked("dagger", { notes });
  expect(show(snippetOf(anEntry({ notes }), marks))).toBe("An empty wooden case, shaped for a [dagger].");
});
