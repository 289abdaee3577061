import { makeJournal } from "../tests/support/makeJournal.mjs";
import { expect, listOf, NOW, test } from "./fixtures.mjs";

const byId = (entries) => [...entries].sort((a, b) => a.id.localeCompare(b.id));

test("check 1: a fresh install shows zeros and the empty prompt", async ({ app }) => {
  await expect(app.id("today-play-time")).toHaveText("0:00");
  await expect(app.id("active-quests")).toHaveText("0");
  await expect(app.id("streak")).toHaveText("0");
  await expect(app.text("No entries yet — log your first session")).toBeVisible();
  expect(await app.storage()).toEqual({});
});

test("check 2: a session of 95 minutes shows on Home and the Timeline", async ({ app }) => {
  await app.log({ minutes: 95 });
  await expect(app.id("today-play-time")).toHaveText("1:35");
  await expect(app.id("streak")).toHaveText("1");
  await app.relaunch();
  await app.tab("timeline");
  await expect(app.page.getByRole("heading")).toHaveText(["Timeline", "July 2026", "Today · Tuesday 14 Jul"]);
  await expect(app.rows()).toHaveText(/Boss run.*1:35.*Hollow Depths.*12:00.*Completed/);
});

test("check 3: a duration of 2000 blocks Save with a range error", async ({ app }) => {
  await app.log({ minutes: 30 });
  await app.edit("Boss run");
  await app.fill({ minutes: 2000 });
  await app.id("save-entry").click();
  await expect(app.page.getByRole("alert")).toHaveText(/between 0 and 1,440 minutes/);
  await expect(app.id("save-entry")).toBeVisible();
  await app.relaunch();
  await expect(app.id("today-play-time")).toHaveText("0:30");
});

test("check 4: the active quest count follows a quest's status", async ({ app }) => {
  await app.log({ type: "Quest", status: "Playing" });
  await expect(app.id("active-quests")).toHaveText("1");
  await app.edit("Boss run");
  await app.fill({ status: "Completed" });
  await app.save();
  await app.back();
  await expect(app.id("active-quests")).toHaveText("0");
});

test("check 5: two spellings are one game in the Library", async ({ app }) => {
  await app.log({ game: "hollow depths ", minutes: 30 });
  await app.log({ game: "Hollow Depths", minutes: 60 });
  await app.tab("library");
  await expect(app.id("library-row")).toHaveText(/^hollow depths1:302 sessionsLast played 14 Jul 2026$/);
});

test("check 6: a keyword with a type chip lists only matches and is a recent filter after a relaunch", async ({
  app,
}) => {
  await app.seed(listOf({ title: "Boss run" }, { title: "Boss hunt", type: "quest" }, { title: "Fishing" }));
  await app.tab("search");
  await app.id("search-keyword").pressSequentially("boss");
  await app.id("chip-type-session").click();
  await expect.poll(app.rowTitles).toEqual(["Boss run"]);
  await app.relaunch();
  await app.tab("search");
  await expect(app.id("recent-filter")).toHaveText(["boss · Session"]);
});

test("check 7: two completed and two dropped entries are 50%", async ({ app }) => {
  await app.seed(listOf({}, {}, { status: "dropped" }, { status: "dropped", type: "quest" }));
  await app.tab("stats");
  await expect(app.id("completion-overall")).toHaveText("Overall2 of 450%");
  await expect(app.id("completion-session")).toHaveText("Sessions2 of 367%");
  await expect(app.id("completion-milestone")).toHaveText("Milestones0 of 00%");
});

test("check 8: Teal applies at once and persists, with no flash of another theme", async ({ app }) => {
  const TEAL = "rgb(34, 211, 197)";
  await app.id("open-settings").click();
  await app.page.getByRole("radio", { name: "Teal" }).click();
  await expect(app.id("export-backup")).toHaveCSS("background-color", TEAL);
  await app.page.addInitScript(() => {
    window.colors = new Set();
    new MutationObserver(() => {
      const plus = document.querySelector("[data-testid=new-entry]");
      if (plus) window.colors.add(getComputedStyle(plus).backgroundColor);
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  await app.relaunch();
  expect(await app.page.evaluate(() => [...window.colors])).toEqual([TEAL]);
});

test("check 9: a draft is restored after the app is killed", async ({ app }) => {
  await app.id("new-entry").click();
  await app.fill({ title: "Half a thought" });
  await expect.poll(app.storage).toHaveProperty("draft");
  await app.relaunch();
  await app.id("new-entry").click();
  await expect(app.id("field-title")).toHaveValue("Half a thought");
});

test("check 10: export, Clear and Replace bring every entry back with identical fields", async ({ app }) => {
  const journal = makeJournal(500, 7, NOW);
  await app.seed(journal);
  await app.id("open-settings").click();
  const { name, file } = await app.exported();
  expect(name).toBe("gaming-session-log-2026-07-14.json");
  expect(file).toMatchObject({ format: "gamelog-export", version: 1, settings: journal.settings });

  await app.button("Clear all history").click();
  await app.page.getByLabel("Type CLEAR to confirm").fill("clea");
  await expect(app.button("Clear")).toBeDisabled();
  await app.page.getByLabel("Type CLEAR to confirm").fill("CLEAR");
  await app.answer("Clear");
  await expect(app.text("History cleared")).toBeVisible();
  expect(Object.keys(await app.storage())).toEqual(["settings"]);

  await app.pickFile(file, "application/octet-stream");
  await app.id("import-replace").click();
  await expect(app.id("import-result")).toContainText("500 entries");
  await app.relaunch();
  await app.id("open-settings").click();
  expect(byId((await app.exported()).file.entries)).toEqual(byId(journal.entries));
});

test("check 11: random JSON is rejected and changes nothing", async ({ app }) => {
  await app.log();
  const before = await app.storage();
  await app.id("open-settings").click();
  await app.pickFile({ hello: [1, 2, 3] }, "text/plain");
  await expect(app.id("import-result")).toHaveText(/^This file isn't a valid backupIts format is not/);
  await expect(app.id("import-result")).toBeInViewport();
  expect(await app.storage()).toEqual(before);
});

test("check 12: without permission the switch returns to off with an explanation", async ({ app }) => {
  await app.id("open-settings").click();
  const theSwitch = app.page.getByRole("switch", { name: "Notifications" });
  await theSwitch.click();
  await expect(app.page.getByRole("alert")).toHaveText(/Reminders need the phone app.*system settings/);
  await expect(theSwitch).not.toBeChecked();
});
