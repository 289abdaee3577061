import { makeJournal } from "../tests/support/makeJournal.mjs";
import { expect, listOf, NOW, test } from "./fixtures.mjs";
import { choose, find, open, option } from "./searching.mjs";

test("the best match comes first, with its words highlighted", async ({ app }) => {
  await open(app);
  await find(app, "baron dagger", ["Baron dagger found", "Ambush"]);
  await expect(app.id("match")).toHaveText(["Baron dagger", "Baron", "dagger"]);
  await expect(app.id("snippet")).toHaveCount(1);
  await app.id("search-keyword").fill("“baron dag");
  await expect(app.id("search-count")).toHaveText("1 entry");
  await app.button("Clear keyword").click();
  await expect(app.rows()).toHaveCount(5);
  await expect(app.id("search-keyword")).toBeFocused();
  await app.page.keyboard.insertText("x".repeat(250));
  await expect(app.id("search-keyword")).toHaveValue("x".repeat(200));
  await expect(app.text("A keyword ends at 200 characters")).toBeVisible();
});

test("a match at character 4,800 shows in the row and is brought into view in the entry", async ({ app }) => {
  await open(app, listOf({ notes: `${"and then we walked on ".repeat(218)}Éowyn’s dagger` }));
  await app.id("search-keyword").fill("eowyns");
  await expect(app.id("match")).toBeInViewport({ ratio: 1 });
  await app.rows().click();
  await expect(app.button("Edit")).toBeVisible();
  await expect(app.id("match")).toHaveText("Éowyn’s");
  await expect(app.id("match")).toBeInViewport({ ratio: 1 });
});

test("close matches are labelled and not counted, and wait for a tap after a single word that matches", async ({
  app,
}) => {
  await open(app, listOf({ title: "Two", notes: "The goblins fled" }, { title: "One", notes: "A goblin sat" }));
  await find(app, "goblins", ["Two"]);
  await app.button("Show 1 close match").click();
  await expect.poll(app.rowTitles).toEqual(["Two", "One"]);
  await find(app, "that goblin, hiding somewhere", ["One", "Two"]);
  await expect(app.id("close-matches")).toBeVisible();
  await expect(app.id("search-count")).toHaveText("0 entries");
  await expect(app.id("lacking").last()).toHaveText("Missing: hiding, somewhere");
});

test("a game that fits the keyword is offered as a filter, and in the editor", async ({ app }) => {
  await open(app, listOf({ game: "Grand Theft Auto V" }, { game: "Grand Theft Auto V" }, {}));
  await app.id("search-keyword").fill("gta 5");
  await app.button("Grand Theft Auto V, 2 entries").click();
  await expect(app.page.getByRole("status")).toContainText("2 entries · 1:00 played");
  await app.tab("home");
  await app.id("new-entry").click();
  await app.fill({ game: "gta5" });
  await expect(app.page.getByRole("group", { name: "Your games" })).toHaveText("Grand Theft Auto V");
});

test("an entry opens at its best passage, steps through its matches, and leads on", async ({ app }) => {
  const walk = "And then we walked on. ".repeat(90);
  const notes = `A dagger. ${walk}The baron hid a dagger. ${walk}The baron left.`;
  await open(
    app,
    listOf({ title: "Next" }, { game: "Other" }, { title: "Ball", notes, tags: ["loot"] }, { title: "Earlier" }),
  );
  await find(app, "baron dagger", ["Ball"]);
  await expect(app.id("snippet")).toHaveText("The baron hid a dagger.");
  await app.rows().click();
  await expect(app.id("match-place")).toHaveText("2 of 4");
  await expect(app.id("match").nth(1)).toBeInViewport();
  await app.button("Next match").dblclick();
  await expect(app.id("match-place")).toHaveText("4 of 4");
  await expect(app.id("match").nth(3)).toBeInViewport();

  await app.id("entry-after").click();
  await expect(app.text("Next", { exact: true })).toBeInViewport();
  await app.id("entry-before").click();
  await app.button("Search for #loot").click();
  await expect(app.id("filter-tags")).toHaveText("#loot");
  await app.rows().click();
  await app.button("Search in Hollow Depths").click();
  await expect(app.id("search-count")).toHaveText("3 entries");
});

test("only typing is debounced, and the latest input wins", async ({ app }) => {
  await open(app);
  await app.page.clock.pauseAt(NOW + 600_000);
  await app.id("search-keyword").fill("boss");
  await app.page.clock.runFor(249);
  await expect(app.id("search-count")).toHaveText("5 entries");
  await app.page.clock.runFor(1);
  await expect(app.id("search-count")).toHaveText("2 entries");
  await app.id("search-keyword").fill("dragon");
  await app.page.keyboard.press("Enter");
  await expect(app.id("search-count")).toHaveText("1 entry");
  await app.id("search-keyword").fill("zzz");
  await app.id("recent-filter").filter({ hasText: "boss" }).click();
  await app.page.clock.runFor(1000);
  await expect(app.id("search-keyword")).toHaveValue("boss");
  await expect(app.id("search-count")).toHaveText("2 entries");
});

test("results sort by date or duration", async ({ app }) => {
  await open(app);
  await find(app, "boss", ["Boss run", "Boss rush"]);
  for (const [sort, first] of [
    ["Oldest", "Boss rush"],
    ["Newest", "Boss run"],
    ["Longest", "Boss rush"],
    ["Shortest", "Boss run"],
  ]) {
    await app.id("search-sort").click();
    await option(app, "radio", sort).click();
    await expect(app.rows().first()).toContainText(first);
  }
});

test("no results offers ways out with their counts", async ({ app }) => {
  await open(app);
  await find(app, "hollwo", ["Dragon hunt"]);
  await expect(app.text("No matching entries")).toBeVisible();
  await expect(app.id("search-count")).toHaveText("0 entries");
  await expect(app.id("way-out")).toHaveCount(1);
  await app.button("Try “hollow”, 1 entry").click();
  await expect(app.id("search-keyword")).toHaveValue("hollow");
  await app.id("chip-type-session").click();
  await app.button("Ignore Session, 1 entry").click();
  await expect.poll(app.rowTitles).toEqual(["Dragon hunt"]);
  await find(app, "zzzzz", []);
  await app.button("Clear filters").click();
  await expect(app.rows()).toHaveCount(5);
});

test("the Library opens Search on a game and resets the rest", async ({ app }) => {
  await open(app);
  await app.id("chip-type-quest").click();
  await app.id("search-keyword").fill("dragon");
  await app.tab("library");
  await app.id("library-row").filter({ hasText: "Hades0:45" }).click();
  await expect(app.page.getByRole("status")).toHaveText("1 entry · 0:45 played");
  await expect(app.id("search-keyword")).toHaveValue("");
  await expect(app.id("chip-type-quest")).not.toBeChecked();
});

test.describe("on 10,000 entries", () => {
  test.beforeEach(({ app }) => open(app, makeJournal(10_000, 1, NOW).entries));

  test("back from an entry the search is as it was, with the edit, and a new query starts at the top", async ({
    app,
  }) => {
    const rowUnderFinger = () =>
      app.page.evaluate(() => document.elementFromPoint(200, 600).closest("[data-testid=entry-row]")?.innerText);
    await app.id("search-keyword").fill("dragon");
    await app.id("chip-type-session").click();
    const first = app.rows().first();
    const top = await first.textContent();
    await first.hover();
    for (let turn = 0; turn < 15; turn++) await app.page.mouse.wheel(0, 700);
    await expect(first).not.toHaveText(top);
    await app
      .rows()
      .nth(5)
      .evaluate((row) => row.scrollIntoView({ block: "center" }));
    await expect.poll(rowUnderFinger).toBeTruthy();
    const [, ...rest] = (await rowUnderFinger()).split("\n");

    await app.page.mouse.click(200, 600);
    await app.button("Edit").click();
    await app.fill({ title: "Renamed" });
    await app.save();
    await app.back();
    await expect.poll(rowUnderFinger).toBe(["Renamed", ...rest].join("\n"));
    await expect(app.id("search-keyword")).toHaveValue("dragon");

    await app.id("chip-status-completed").click();
    await app.id("chip-status-completed").click();
    await expect(first).toHaveText(top);
    await expect(first).toBeInViewport();
  });

  test("three rows show, one above a keyboard, and the last of 300 games is a few letters away", async ({ app }) => {
    await app.id("search-keyword").fill("merchant");
    await expect(app.id("snippet").first()).toBeVisible();
    await expect(app.rows().nth(2)).toBeInViewport({ ratio: 1 });
    await app.page.setViewportSize({ width: 390, height: 844 - 291 });
    await expect(app.rows().first()).toBeInViewport({ ratio: 1 });
    await app.id("filter-game").click();
    await app.page.getByLabel("Find games").fill("strasse");
    await app.page.keyboard.press("Enter");
    await app.id("sheet-done").click();
    await expect(app.rows().first()).toContainText("Straße der Helden");
  });

  test("it works by keyboard alone, with the rows in order", async ({ app }) => {
    const { keyboard } = app.page;
    await app.id("search-keyword").focus();
    await keyboard.press("Tab");
    await keyboard.press("Space");
    await expect(app.id("chip-type-session")).toBeChecked();
    await expect(app.id("chip-type-session")).toHaveAccessibleName(/^Session, \d,\d{3} entries$/);

    await app.id("filter-tags").focus();
    await keyboard.press("Enter");
    await app.dialog().getByTestId("option-boss").focus();
    await keyboard.press("Space");
    await keyboard.press("Escape");
    await expect(app.id("filter-tags")).toHaveText("#boss");
    await expect(app.id("filter-tags")).toBeFocused();

    await app.rows().first().focus();
    const times = [];
    for (let row = 0; row < 40; row++) {
      times.push(Date.parse((await app.page.locator(":focus").getByText(" · ").textContent()).replace(" · ", " ")));
      await expect(app.page.locator("div:has(> [data-testid=entry-row]:focus) + div")).toBeAttached();
      await keyboard.press("Tab");
    }
    expect(times).toEqual([...new Set(times)].sort((a, b) => b - a));
    await keyboard.press("Enter");
    await expect(app.button("Edit")).toBeVisible();
  });
});

test("a row that is measured after it has left the results raises no error", async ({ app }) => {
  await open(app);
  await app.page.clock.pauseAt(NOW + 600_000);
  // A new height has every row measured on a timer, which is held until the results have shrunk.
  await app.page.addStyleTag({ content: "[data-testid=entry-row] { height: 70px }" });
  await app.page.screenshot();
  await app.id("chip-type-quest").dispatchEvent("click");
  await expect(app.rows()).toHaveCount(1);
  await app.page.clock.runFor(100);
});

test("at 320 pt a status keeps to one line, a snippet spans its row, and a long way out is in view", async ({
  app,
}) => {
  const game = "The Legend of Zelda: Oracle of Ages";
  const at = Date.parse("2025-05-28T20:48+02:00");
  await app.page.setViewportSize({ width: 320, height: 568 });
  await open(app, listOf({ title: "Ambush", notes: "A dagger", at }, { game }));
  await find(app, "dagger", ["Ambush"]);
  await app.text("28 May 2025").evaluate((date) => (date.style.letterSpacing = "2px"));
  expect((await app.rows().getByText("Completed").boundingBox()).height).toBeLessThan(24);
  expect((await app.id("snippet").boundingBox()).width).toBeGreaterThan(250);

  await choose(app, "game", `option-${game}`);
  await expect(app.id("way-out")).toHaveCount(2);
  for (const way of await app.id("way-out").all()) await expect(way).toBeInViewport({ ratio: 1 });
});
