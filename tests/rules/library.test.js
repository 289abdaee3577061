import * as fc from "fast-check";
import { latestGames } from "@/journal/games";
import { libraryOf } from "@/journal/library";
import { newestFirst } from "@/journal/order";
import { completionPercent, statsOf } from "@/journal/stats";
import { entries } from "../support/arbitraries";
import { someGames } from "../support/builders";
import { anEntry } from "../support/samples.mjs";
import { indexOf, search } from "../support/search";

const NOW = Date.parse("2026-07-14T12:00:00Z");
const journal = (...list) => list.map(anEntry).sort(newestFirst);

test("case, apostrophes and composition make no new game, and the first one created names it", () => {
  const list = journal(
    { game: "dragon's café", at: "2026-01-01", createdAt: "2026-07-02T00:00:00.000Z" },
    { game: "Dragon’s Cafe\u0301", at: "2026-02-01", createdAt: "2026-07-01T00:00:00.000Z" },
    { game: "DRAGON'S CAFÉ", at: "2026-03-01", createdAt: "2026-07-03T00:00:00.000Z" },
    { game: "Dragon's Cafe", at: "2026-04-01", durationMin: 5 },
  );
  expect(libraryOf(list, NOW, "time")).toMatchObject([
    { name: "Dragon’s Cafe\u0301", totalMin: 90, sessionCount: 3 },
    { name: "Dragon's Cafe", totalMin: 5 },
  ]);
  expect(latestGames(list).map(({ name }) => name)).toEqual(["Dragon’s Cafe\u0301", "Dragon's Cafe"]);
});

test.each([
  ["Elden Ring", "Elden  Ring"],
  ["Tetris Effect", "Tetris® Effect"],
  ["Portal 2", "Portal™\u00a02"],
])("%p and %p are one game", (...games) => {
  expect(libraryOf(journal(...games.map((game) => ({ game }))), NOW, "time")).toMatchObject([{ sessionCount: 2 }]);
});

test("a Planned session is in none of its game's figures", () => {
  const list = journal({ at: "2026-07-01", status: "planned", durationMin: 360 });
  expect(libraryOf(list, NOW, "time")).toMatchObject([{ totalMin: 0, sessionCount: 0, lastPlayedAt: null }]);
});

test("last played is the latest session that is not in the future", () => {
  const list = journal(
    { at: "2026-07-01" },
    { at: "2026-07-10", type: "milestone" },
    { at: NOW + 1 },
    { game: "Planned", type: "quest" },
  );
  expect(libraryOf(list, NOW, "time")).toMatchObject([
    { lastPlayedAt: "2026-07-01T00:00:00.000Z", sessionCount: 2 },
    { name: "Planned", totalMin: 0, sessionCount: 0, lastPlayedAt: null },
  ]);
});

test("names sort as people read them", () => {
  const list = journal(...["Zelda", "part 10", "Ōkami", "Part 2", "abzu"].map((game) => ({ game })));
  expect(libraryOf(list, NOW, "name").map(({ name }) => name)).toEqual(["abzu", "Ōkami", "Part 2", "part 10", "Zelda"]);
});

test("a game's total is the summary of a search for that game", () =>
  fc.assert(
    fc.property(entries(), (list) => {
      const index = indexOf(list);
      for (const { name, totalMin } of libraryOf(list, NOW, "time")) {
        expect(search(index, { games: someGames([name]) }).playedMin).toBe(totalMin);
      }
    }),
  ));

test("stats equal counting and sorting by hand", () =>
  fc.assert(
    fc.property(entries({}, 30), (list) => {
      const { overall, byType, longestSessions, topGames } = statsOf(list);
      const tally = (some) => ({
        total: some.length,
        completed: some.filter(({ status }) => status === "completed").length,
      });
      expect(overall).toEqual(tally(list));
      for (const type in byType) expect(byType[type]).toEqual(tally(list.filter((one) => one.type === type)));
      const sessions = list.filter((one) => one.type === "session" && one.status !== "planned" && one.durationMin > 0);
      expect(longestSessions).toEqual(sessions.sort((a, b) => b.durationMin - a.durationMin).slice(0, 5));
      const played = libraryOf(list, NOW, "time").filter(({ totalMin }) => totalMin > 0);
      expect(topGames.map(({ name }) => name)).toEqual(played.slice(0, 5).map(({ name }) => name));
    }),
  ));

test.each([
  [0, 0, 0],
  [2, 4, 50],
  [2, 3, 67],
  [1, 8, 13],
])("%i of %i is %i percent", (completed, total, percent) =>
  expect(completionPercent({ completed, total })).toBe(percent),
);
