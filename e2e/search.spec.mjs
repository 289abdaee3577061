import { makeJournal } from "../tests/support/makeJournal.mjs";
import { DAY, expect, listOf, NOW, test } from "./fixtures.mjs";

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

const option = (app, role, name) => app.dialog().getByRole(role, { name });

async function open(app, entries = JOURNAL) {
  await app.seed(entries);
  await app.tab("search");
  await expect(app.id("search-count")).toHaveText(new RegExp(`^${entries.length.toLocaleString("en")} entr`));
}

async function find(app, keyword, titles) {
  await app.id("search-keyword").fill(keyword);
  await expect.poll(app.rowTitles).toEqual(titles);
}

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
  await open(app, listOf({ title: "Two", notes: "The goblins fled" }, { title: "One", notes: "A goblin hid" }));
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

test("chips are OR within a group and AND across groups, carry counts, and never move", async ({ app }) => {
  await open(app);
  const chips = app.page.getByRole("checkbox");
  const places = () => chips.evaluateAll((all) => all.map((chip) => JSON.stringify(chip.getBoundingClientRect())));
  const before = await places();
  await app.id("chip-type-session").click();
  await app.id("chip-type-quest").click();
  await app.id("chip-status-dropped").click();
  await app.id("chip-status-playing").click();
  await expect.poll(app.rowTitles).toEqual(["Boss rush", "Dragon hunt"]);
  await expect(chips).toHaveText([
    "Session1",
    "Quest1",
    "Milestone0",
    "Planned0",
    "Playing1",
    "Completed2",
    "Dropped1",
  ]);
  await expect(app.id("chip-status-planned").getByText("Planned")).toHaveCSS("color", "rgba(255, 255, 255, 0.5)");
  await expect(app.id("recent-filter")).toHaveCount(1);
  expect(await places()).toEqual(before);
});

test("game, tags and when combine, and the summary totals the sessions", async ({ app }) => {
  await open(app);
  await app.id("filter-tags").click();
  await option(app, "checkbox", "boss, 2 entries").click();
  await option(app, "checkbox", "loot, 1 entry").click();
  await app.answer("Done");
  await expect(app.page.getByRole("status")).toHaveText("3 entries · 6:15 played");
  await app.id("filter-when").click();
  await expect(app.dialog().getByRole("radio")).toHaveText(["Today1", "Last 7 days2", "Last 30 days3", "This year3"]);
  await option(app, "radio", "This year").click();
  await app.id("filter-game").click();
  await app.page.getByLabel("Find games").fill("hades");
  await expect(app.dialog().getByRole("radio")).toHaveText(["Hades1", "Hades II1"]);
  await option(app, "radio", "Hades, 1").click();
  await expect(app.page.getByRole("status")).toHaveText("1 entry · 0:45 played");
  await expect(app.id("recent-filter")).toHaveText(["Hades · #boss, #loot · This year"]);
  for (const group of ["game", "tags", "when"]) await app.button(`Remove ${group} filter`).click();
  await expect(app.rows()).toHaveCount(5);
});

test("a range of days includes both ends, in either order", async ({ app }) => {
  await open(app);
  await app.id("filter-when").click();
  await app.dialog().getByLabel("From").fill("2026-06-24");
  await app.dialog().getByLabel("To", { exact: true }).fill("2025-04-30");
  await app.answer("Use this range · 2 entries");
  await expect.poll(app.rowTitles).toEqual(["Boss rush", "Dragon hunt"]);
  await expect(app.id("filter-when")).toHaveText("30 Apr 2025 – 24 Jun 2026");
});

test("results sort by newest, oldest or longest", async ({ app }) => {
  await open(app);
  await find(app, "boss", ["Boss run", "Boss rush"]);
  for (const [sort, first] of [
    ["Oldest", "Boss rush"],
    ["Newest", "Boss run"],
    ["Longest", "Boss rush"],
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
  await app.button("Search for “hollow”, 1 entry").click();
  await expect(app.id("search-keyword")).toHaveValue("hollow");
  await app.id("chip-type-session").click();
  await app.button("Without Session, 1 entry").click();
  await expect.poll(app.rowTitles).toEqual(["Dragon hunt"]);
  await find(app, "zzzzz", []);
  await app.button("Clear filters").click();
  await expect(app.rows()).toHaveCount(5);
});

test("typing and deleting slowly leaves one recent, which can be applied and removed", async ({ app }) => {
  await open(app);
  await find(app, "boss", ["Boss run", "Boss rush"]);
  await app.button("Clear keyword").click();
  for (const key of [..."dragon", ...Array(6).fill("Backspace")]) {
    await app.page.keyboard.press(key);
    await app.page.clock.runFor(300);
  }
  await expect(app.id("recent-filter")).toHaveText(["dragon", "boss"]);
  await app.id("recent-filter").last().click();
  await expect(app.id("recent-filter")).toHaveText(["boss", "dragon"]);
  await expect(app.rows()).toHaveCount(2);
  await app.button("Remove recent filter boss").click();
  await app.rows().first().waitFor();
  await app.relaunch();
  await app.tab("search");
  await expect(app.id("recent-filter")).toHaveText(["dragon"]);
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
    await option(app, "radio", "Straße der Helden").click();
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
    await option(app, "checkbox", "boss").focus();
    await keyboard.press("Space");
    await keyboard.press("Escape");
    await expect(app.id("filter-tags")).toHaveText("#boss");
    await expect(app.id("filter-tags")).toBeFocused();

    await app.rows().first().focus();
    const times = [];
    for (let row = 0; row < 40; row++) {
      times.push(Date.parse((await app.page.locator(":focus").getByText(" · ").textContent()).replace(" · ", " ")));
      await expect(app.page.locator("div:has(> div > [data-testid=entry-row]:focus) + div")).toBeAttached();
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
