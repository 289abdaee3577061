import { makeJournal } from "../tests/support/makeJournal.mjs";
import { aBackup } from "../tests/support/samples.mjs";
import { DAY, expect, listOf, NOW, test } from "./fixtures.mjs";

test("a session is logged from the Timeline, seen there and found", async ({ app }) => {
  await app.tab("timeline");
  await app.id("new-entry").click();
  await app.page.keyboard.type("Night raid\nHades\n");
  // A browser selects the hours on a timer, which no finger is quick enough to beat.
  await app.page.clock.runFor(10);
  await app.page.keyboard.type("1.5\n");
  await expect(app.id("field-minutes")).toBeFocused();
  await app.save();
  await expect(app.rows()).toHaveText(/^Night raid1:30Hades12:00Completed$/);
  await app.tab("search");
  await app.id("search-keyword").fill("raid");
  await expect(app.id("match")).toHaveText("raid");
});

test("the player's own tags are offered, this game's first, and none is shown with two #", async ({ app }) => {
  await app.seed(listOf({ tags: ["company"] }, { tags: ["company", "#raid"] }, { game: "Celeste", tags: ["any%"] }));
  await app.id("new-entry").click();
  await app.fill({ title: "Run", game: "celeste", tags: "#pb, any" });
  await expect(app.page.getByRole("group", { name: "Your tags" }).getByRole("button")).toHaveText(["any%", "company"]);
  await app.button("any%").click();
  await expect(app.page.getByRole("button", { name: /^Remove tag (pb|any%)$/ })).toHaveCount(2);
  await app.save();
  await app.tab("search");
  await app.id("search-keyword").fill("raid");
  await expect(app.id("snippet")).toHaveText("#raid");
});

test("three hours logged at 00:30 move to yesterday with one tap, and keep the streak", async ({ app }) => {
  await app.seed(listOf({ at: NOW - DAY }));
  await app.page.clock.fastForward("12:30:00");
  await app.id("new-entry").click();
  await app.fill({ title: "Late", game: "Hades", hours: 3 });
  await expect(app.id("field-when")).toHaveValue("2026-07-15T00:30");
  await app.button("Started yesterday, 21:30").click();
  await expect(app.id("field-when")).toHaveValue("2026-07-14T21:30");
  await expect(app.text("Started yesterday")).toBeHidden();
  await app.save();
  await expect(app.id("streak")).toHaveText("2");
});

test("notes grow with their text in a regular weight, and no placeholder looks like a value", async ({ app }) => {
  await app.id("new-entry").click();
  await expect(app.id("field-minutes")).not.toHaveAttribute("placeholder");
  await expect(app.id("field-game")).toHaveCSS("font-style", "italic");
  await app.fill({ game: "Hades", notes: "line\n".repeat(40) });
  await expect(app.id("field-game")).toHaveCSS("font-style", "normal");
  await expect(app.id("field-notes")).toHaveCSS("font-weight", "400");
  expect(await app.id("field-notes").evaluate((notes) => notes.scrollHeight - notes.clientHeight)).toBe(0);
});

test("at 320 pt a row shows the whole name of its game", async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.seed(listOf(...["Ages", "Seasons"].map((end) => ({ game: `The Legend of Zelda: Oracle of ${end}` }))));
  await app.tab("timeline");
  const isWhole = (text) => text.scrollWidth <= text.clientWidth && text.scrollHeight <= text.clientHeight;
  for (const end of ["Ages", "Seasons"]) expect(await app.text(`Oracle of ${end}`).evaluate(isWhole)).toBe(true);
});

test("the second tap of a double tap presses nothing that the first uncovered", async ({ app }) => {
  /** The second tap comes as soon as `uncovered` shows, however slow the machine is. */
  async function doubleTap(target, uncovered) {
    await target.click({ trial: true });
    const { x, y, width, height } = await target.boundingBox();
    await app.page.clock.pauseAt(await app.page.evaluate(() => Date.now() + 5000));
    await app.page.mouse.click(x + width / 2, y + height / 2);
    await uncovered.waitFor();
    await app.page.mouse.click(x + width / 2 + 5, y + height / 2 + 5);
    await app.page.clock.resume();
    await expect(app.id("double-tap-shield")).toBeHidden();
  }
  await app.id("new-entry").click();
  await app.fill({ title: "Boss run", game: "Hades" });
  await doubleTap(app.id("save-entry"), app.id("open-settings"));
  await expect(app.id("open-settings")).toBeVisible();
  await app.tab("library");
  await doubleTap(app.id("library-row"), app.id("search-keyword"));
  await expect(app.page.getByRole("checkbox", { checked: true })).toHaveCount(0);
});

test("a Planned session is in Home's play time, and in no game's figures", async ({ app }) => {
  await app.seed(listOf({ durationMin: 750 }, { title: "Next", status: "planned", durationMin: 180 }));
  await expect(app.id("today-play-time").locator("..")).toHaveText("15:30Today's play time");
  await app.tab("library");
  await expect(app.id("library-row")).toHaveText(/12:301 session/);
  await app.tab("stats");
  await expect.poll(app.rowTitles).toEqual(["Boss run"]);
  await app.tab("search");
  await expect(app.id("search-total")).toHaveText("12:30 played · 3:00 planned");
});

test("with auto-save off, the browser asks before it unloads a changed form", async ({ app }) => {
  const asks = () => app.page.evaluate(() => !dispatchEvent(new Event("beforeunload", { cancelable: true })));
  await app.seed(aBackup([], { autoSave: false }));
  await app.id("new-entry").click();
  expect(await asks()).toBe(false);
  await app.fill({ title: "Unsaved", game: "Hades" });
  await expect.poll(asks).toBe(true);
  await app.save();
  await expect.poll(asks).toBe(false);
});

test.describe("in the United States", () => {
  test.use({ locale: "en-US" });

  test("times have 12 hours, and counts have thousands separators", async ({ app }) => {
    await app.seed([...listOf({ at: NOW + 3_600_000 }), ...makeJournal(1499, 1, NOW).entries]);
    await expect(app.rows().first()).toContainText("1:00 PM");
    await app.tab("stats");
    await expect(app.id("total-entries")).toHaveText("1,500");
    await app.tab("search");
    await expect(app.id("search-count")).toHaveText("1,500 entries");
    await expect(app.id("chip-type-session")).toHaveText(/^Session1,\d{3}$/);
  });
});
