import { AxeBuilder } from "@axe-core/playwright";
import { makeJournal } from "../tests/support/makeJournal.mjs";
import { aBackup } from "../tests/support/samples.mjs";
import { expect, listOf, NOW, test } from "./fixtures.mjs";

const AWKWARD = listOf(
  {
    title: "W".repeat(80),
    game: "W".repeat(60),
    tags: [..."abcdefghij"].map((letter) => letter.repeat(24)),
    notes: "x".repeat(300),
    durationMin: 1440,
  },
  { title: "הקרב על הדרקון 🐉", game: "لعبة التنين", type: "quest", status: "playing" },
  { title: "黑暗骑士传".repeat(16), game: "ゼルダの冒険", type: "milestone", status: "dropped" },
);

/** Opens every screen, sheet and kind of message, and calls `look` on each. */
async function tour(app, theme, look) {
  await look("empty Home");
  await app.seed(aBackup([...AWKWARD, ...makeJournal(30, 1, NOW - 3_600_000).entries], { theme }));
  await look("Home");
  await app.rows().first().click();
  await look("Detail");
  await app.button("Edit").click();
  await app.fill({ minutes: 1 });
  await look("Editor");
  await app.id("cancel-entry").click();
  await look("dialog");
  await app.answer("Discard");
  await app.back();
  for (const tab of ["timeline", "stats", "library", "search"]) {
    await app.tab(tab);
    await look(tab);
  }
  await app.id("search-keyword").fill("w");
  await app.button("Show all filters").waitFor();
  await app.id("chip-type-session").click();
  await look("results");
  await app.button("Show all filters").click();
  await look("filters at rest");
  const sheets = ["game", "tags", "when", "duration", "without"].map((name) => app.id(`filter-${name}`));
  for (const opener of [...sheets, app.id("search-sort"), app.button("Pin or read recent filters")]) {
    const sheet = await opener.textContent();
    await opener.click();
    await app.dialog().waitFor();
    await look(sheet);
    await app.answer("Done");
  }
  await app.id("search-keyword").fill("hollwo");
  await app.text("No matching entries").waitFor();
  await look("no results");
  await app.tab("home");
  await app.id("open-settings").click();
  await app.page.getByRole("switch", { name: "Notifications" }).click();
  await app.pickFile("nonsense");
  await app.id("import-result").waitFor();
  await look("Settings");
  await app.button("Clear all history").click();
  await app.dialog().waitFor();
  await look("Clear");
}

for (const theme of ["emerald", "moss", "teal", "lime"]) {
  test(`axe finds nothing serious in ${theme}`, async ({ app }) => {
    test.slow();
    await tour(app, theme, async (screen) => {
      const { violations } = await new AxeBuilder({ page: app.page }).analyze();
      const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          screen,
        )
        .toEqual([]);
    });
  });
}

test("at 320x568 nothing sticks out and every target is thumb-sized", async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await tour(app, "emerald", async (screen) => {
    const faults = await app.page.evaluate(() => {
      const shown = (selector) =>
        [...document.querySelectorAll(selector)].filter((element) =>
          element.checkVisibility({ visibilityProperty: true }),
        );
      const box = (element) => element.getBoundingClientRect();
      // A row of chips scrolls sideways on purpose.
      const sticksOut = shown("div[dir]").filter(
        (text) => !text.closest("[role=group]") && box(text).right > innerWidth,
      );
      const small = shown("button, input, select, [role=checkbox], [role=radio], [role=tab], [role=switch]").filter(
        (target) => Math.min(box(target).width, box(target).height) < 44,
      );
      return [...sticksOut, ...small].map((element) => element.outerHTML.slice(0, 200));
    });
    expect.soft(faults, screen).toEqual([]);
  });
});

test("a wide window shows a centred column of phone width", async ({ app }) => {
  await app.page.setViewportSize({ width: 1280, height: 800 });
  expect(await app.page.getByRole("main").boundingBox()).toMatchObject({ x: 400, width: 480 });
});
