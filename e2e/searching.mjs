import { DAY, expect, listOf, NOW } from "./fixtures.mjs";

const JOURNAL = listOf(
  { title: "Ambush", game: "Marsh", notes: "The Baron dropped a dagger", tags: ["loot"], durationMin: 240 },
  { title: "Baron dagger found", game: "Marsh", type: "milestone", durationMin: 0 },
  { title: "Boss run", game: "Hades", tags: ["boss"], durationMin: 45, at: NOW - 3 * DAY },
  {
    title: "Boss rush",
    game: "Hades II",
    tags: ["boss", "pb"],
    durationMin: 90,
    status: "dropped",
    at: NOW - 20 * DAY,
  },
  {
    title: "Dragon hunt",
    game: "Hollow Depths",
    type: "quest",
    status: "playing",
    at: Date.parse("2025-04-30T23:59+02:00"),
  },
);

export const option = (app, role, name) => app.dialog().getByRole(role, { name });

export async function open(app, entries = JOURNAL) {
  await app.seed(entries);
  await app.tab("search");
  await expect(app.id("search-count")).toHaveText(new RegExp(`^${entries.length.toLocaleString("en")} entr`));
}

export async function find(app, keyword, titles) {
  await app.id("search-keyword").fill(keyword);
  await expect.poll(app.rowTitles).toEqual(titles);
}

/** Opens a filter's sheet, taps each of these test ids in it, and closes it. */
export async function choose(app, filter, ...ids) {
  await app.id(`filter-${filter}`).click();
  for (const id of ids) await app.id(id).click();
  await app.id("sheet-done").click();
  await expect(app.dialog()).toBeHidden();
}
