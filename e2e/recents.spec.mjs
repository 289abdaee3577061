import { DAY, expect, listOf, test } from "./fixtures.mjs";
import { playerOn } from "./player.mjs";
import { choose, find, open, option } from "./searching.mjs";

const recents = (app, ...expected) => expect(app.id("recent-filter")).toHaveText(expected);

async function typeSlowly(app, keys) {
  await app.id("search-keyword").focus();
  for (const key of keys) {
    await app.page.keyboard.press(key);
    await app.page.clock.runFor(300);
  }
}

test("typing and deleting slowly leaves one recent, and none when nothing matches", async ({ app }) => {
  await open(app);
  await find(app, "boss", ["Boss run", "Boss rush"]);
  await app.button("Clear keyword").click();
  for (const word of ["dragon", "daft"]) await typeSlowly(app, [...word, ...Array(word.length).fill("Backspace")]);
  await recents(app, "dragon", "boss");
  await app.button("Remove recent filter boss").click();
  await recents(app, "dragon");
});

test("six games chosen one after another leave five", async ({ app }) => {
  await open(app, listOf(...[..."ABCDEF"].map((game) => ({ game }))));
  await choose(app, "game", "option-A");
  for (const [from, to] of ["AB", "BC", "CD", "DE", "EF"]) await choose(app, "game", `option-${to}`, `option-${from}`);
  await recents(app, ..."FEDCB");
});

test("what is left of a search is saved only once it is used", async ({ app }) => {
  await open(app);
  await find(app, "boss", ["Boss run", "Boss rush"]);
  await app.id("chip-type-session").click();
  await app.button("Clear keyword").click();
  await expect(app.id("search-count")).toHaveText("3 entries");
  await app.storage();
  await recents(app, "boss · Session");
  await app.page.keyboard.press("Enter");
  await recents(app, "Session", "boss · Session");
});

test("a recent keeps its sort, stays put when tapped, and is the newest after a relaunch", async ({ app }) => {
  await open(app);
  await find(app, "boss", ["Boss run", "Boss rush"]);
  await app.id("search-sort").click();
  await option(app, "radio", "Longest").click();
  await app.button("Reset search").click();
  await expect(app.id("search-sort")).toHaveText("Newest");
  await find(app, "hunt", ["Dragon hunt"]);
  await app.id("recent-filter").last().click();
  await expect.poll(app.rowTitles).toEqual(["Boss rush", "Boss run"]);
  await app.storage();
  await recents(app, "hunt", "boss · Longest first");
  await app.relaunch();
  await app.tab("search");
  await recents(app, "boss · Longest first", "hunt");
});

test("a pin outlasts five look-ups but not Clear, which another tab does not undo", async ({ app, context }) => {
  await open(app);
  await app.id("chip-type-quest").click();
  await app.button("Pin or read recent filters").click();
  await option(app, "checkbox", "Pin Quest").click();
  await app.id("sheet-done").click();
  await app.button("Reset search").click();
  for (const keyword of ["ambush", "found", "run", "rush", "hunt", "loot"]) {
    await app.id("search-keyword").fill(keyword);
    await expect(app.id("recent-filter").nth(1)).toHaveText(keyword);
  }
  await recents(app, "Quest", "loot", "hunt", "rush", "run", "found");

  const other = playerOn(await context.newPage());
  await other.launch();
  await other.id("open-settings").click();
  await other.button("Clear all history").click();
  await other.page.getByLabel("Type CLEAR to confirm").fill("CLEAR");
  await other.answer("Clear");
  await other.text("History cleared").waitFor();
  await app.id("search-keyword").fill("lootx");
  await app.page.keyboard.press("Enter");
  await app.relaunch();
  await app.tab("search");
  await expect(app.id("search-count")).toHaveText("0 entries");
  await expect(app.id("recent-filter")).toHaveCount(0);
});

test("a recent stays relative, and one whose game is gone is an ordinary empty search", async ({ app }) => {
  await open(app);
  await app.id("filter-when").click();
  await option(app, "radio", "Last 7 days").click();
  await expect(app.id("search-count")).toHaveText("3 entries");
  await app.tab("library");
  await app.id("library-row").filter({ hasText: "Hollow Depths" }).click();
  await app.rows().click();
  await app.button("Delete").click();
  await app.answer("Delete");
  await app.page.clock.fastForward(5 * DAY);
  await app.id("recent-filter").filter({ hasText: "Last 7 days" }).click();
  await expect(app.id("search-count")).toHaveText("2 entries");
  await app.id("recent-filter").filter({ hasText: "Hollow Depths" }).click();
  await expect(app.text("No matching entries")).toBeVisible();
});
