import { truncateSync, writeFileSync } from "node:fs";
import { makeJournal } from "../tests/support/makeJournal.mjs";
import { DAY, expect, listOf, NOW, test } from "./fixtures.mjs";
import { playerOn } from "./player.mjs";

test("a repeat session is +, title, the game, the duration and Save, and a double tap makes one entry", async ({
  app,
}) => {
  await app.seed(listOf({ game: "Hades" }, { game: "Celeste" }));
  await app.id("new-entry").click();
  await app.page.keyboard.type("Another try");
  await expect(app.page.getByRole("group", { name: "Your games" }).getByRole("button")).toHaveText([
    "Hades",
    "Celeste",
  ]);
  await app.button("Celeste").click();
  await app.fill({ minutes: 20 });
  await app.id("save-entry").evaluate((save) => [save.click(), save.click()]);
  await expect.poll(app.rowTitles).toEqual(["Another try", "Boss run", "Boss run"]);
  await expect(app.rows().first()).toContainText("Celeste");
});

test("every field is saved and shown, with a tag that was typed without Enter", async ({ app }) => {
  await app.id("new-entry").click();
  await app.fill({
    type: "Milestone",
    title: "<b>100%</b>",
    game: "Hades",
    hours: 1,
    minutes: 5,
    when: "2026-07-14T08:15",
    notes: "one\ntwo",
  });
  for (const tag of ["PB", "gone"]) {
    await app.page.getByRole("textbox", { name: "Tags" }).click();
    await app.page.keyboard.type(`${tag}\n`);
  }
  await app.page.keyboard.type("typed");
  await app.button("Remove tag gone").click();
  await app.save();
  await app.rows().click();
  for (const shown of [
    "Milestone",
    "<b>100%</b>",
    "Hades",
    "Completed",
    "Tue 14 Jul 2026, 08:15",
    "1:05",
    "pb",
    "typed",
    "one\ntwo",
  ]) {
    await expect(app.text(shown, { exact: true })).toBeVisible();
  }
  await expect(app.text("gone")).toBeHidden();
});

test("pasted text is not cut, and the first error is scrolled into view", async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.id("new-entry").click();
  await app.fill({ game: "Hades", notes: "n".repeat(5001) });
  await app.id("save-entry").click();
  await expect(app.text("Title is required")).toBeInViewport();
  await app.fill({ title: "Fine" });
  await app.id("save-entry").click();
  await expect(app.text("Use at most 5,000 characters (this has 5,001)")).toBeInViewport();
  await expect(app.id("field-notes")).toHaveValue("n".repeat(5001));
});

test("Cancel asks only about a dirty form, and Delete always asks", async ({ app }) => {
  await app.log();
  await app.edit("Boss run");
  await app.id("cancel-entry").click();
  await app.button("Edit").click();
  await app.fill({ title: "Changed" });
  await app.id("cancel-entry").click();
  await app.answer("Keep editing");
  await app.id("cancel-entry").click();
  await app.answer("Discard");
  await expect(app.text("Boss run")).toBeVisible();
  await app.button("Delete").click();
  await app.dialog().waitFor();
  await app.page.keyboard.press("Escape");
  await expect(app.dialog()).toBeHidden();
  await app.button("Delete").click();
  await app.answer("Delete");
  await expect(app.text("No entries yet")).toBeVisible();
});

test("Home shows five of today's entries, See all lands on today, and midnight starts a new day", async ({ app }) => {
  const future = Array.from({ length: 150 }, (_, days) => ({ title: "Planned", at: NOW + (days + 1) * DAY }));
  await app.seed([...listOf(...future), ...listOf({}, {}, {}, {}, {}, {}), ...makeJournal(200, 1, NOW - DAY).entries]);
  await expect(app.rows()).toHaveCount(5);
  await expect(app.id("today-play-time")).toHaveText("3:00");
  for (const visit of ["first", "again", "preloaded"]) {
    if (visit === "preloaded") {
      await app.relaunch();
      await app.page.getByText("December 2026").waitFor({ state: "attached" });
    }
    await app.button("See all").click();
    await expect.poll(async () => (await app.text(/^Today · /).boundingBox())?.y, visit).toBeLessThan(80);
    await expect(app.text(/^Today · /)).toBeInViewport();
    await app.tab("timeline");
    await expect(app.text("December 2026")).toBeInViewport();
    // The way back up is animated, and has ended once the heading stands still.
    await app.text("December 2026").click({ trial: true });
    await app.tab("home");
  }
  await app.page.clock.fastForward(DAY / 2);
  await expect(app.id("today-play-time")).toHaveText("0:30");
});

test("the Timeline scrolls to the first entry of a long journal", async ({ app }) => {
  await app.seed([...makeJournal(3000, 1, NOW).entries, ...listOf({ title: "The very first", at: 0 })]);
  await app.tab("timeline");
  await app.rows().first().hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 1e6);
    await expect(app.text("The very first")).toBeInViewport({ timeout: 200 });
  }).toPass();
});

test("two tabs never overwrite each other's entries", async ({ app, context }) => {
  const other = playerOn(await context.newPage());
  await other.launch();
  for (const [player, title] of [
    [app, "From one"],
    [other, "From two"],
  ]) {
    await player.id("new-entry").click();
    await player.fill({ title, game: "Hades" });
  }
  await Promise.all([app.save(), other.save()]);
  await expect(other.rows()).toHaveCount(2);
  await app.relaunch();
  expect((await app.rowTitles()).sort()).toEqual(["From one", "From two"]);
});

test("with one entry open in two tabs, each writes and discards only its own changes", async ({ app, context }) => {
  await app.log({ minutes: 30 });
  const other = playerOn(await context.newPage());
  await other.launch();
  for (const player of [app, other]) await player.edit("Boss run");
  await app.fill({ title: "Second thoughts" });
  await expect.poll(async () => JSON.stringify(await app.storage())).toContain("Second thoughts");
  await other.fill({ notes: "From the other tab" });
  await other.save();
  await app.id("cancel-entry").click();
  await app.answer("Discard");
  await app.button("Edit").click();
  await app.fill({ minutes: 45 });
  await app.save();
  for (const shown of ["Boss run", "0:45", "From the other tab"]) await expect(other.text(shown)).toBeVisible();
});

test("the browser is asked to keep the data once there is an entry", async ({ app }) => {
  await app.page.evaluate(() => {
    window.requests = 0;
    navigator.storage.persist = async () => ++window.requests;
  });
  await app.log();
  await app.log();
  expect(await app.page.evaluate(() => window.requests)).toBe(1);
});

test("a full disk keeps the form open, and the retry makes one entry", async ({ app }) => {
  await app.id("new-entry").click();
  await app.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.makeRoom = () => void (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("full", "QuotaExceededError");
    };
  });
  await app.fill({ title: "Kept", game: "Hades" });
  await app.id("save-entry").click();
  await expect(app.text("Couldn't save — storage full?")).toBeInViewport();
  await app.page.evaluate(() => window.makeRoom());
  await app.save();
  await expect.poll(app.rowTitles).toEqual(["Kept"]);
});

test("damaged storage is reported, and the readable entries are kept", async ({ app }) => {
  await app.log();
  await app.storage({ entries: "{oops" });
  await app.relaunch();
  await expect(app.dialog()).toContainText("Your journal holds 1 entry");
  await app.answer("OK");
  await expect(app.rows()).toHaveCount(1);
  expect(Object.values(await app.storage())).toContain("{oops");
});

test("a file over 100 MB is refused", async ({ app }, testInfo) => {
  const path = testInfo.outputPath("huge.json");
  writeFileSync(path, "");
  truncateSync(path, 100_000_001);
  await app.id("open-settings").click();
  await app.pickFile({ path });
  await expect(app.id("import-result")).toContainText("larger than 100 MB");
});

test("the Library sorts by play time or name, and Stats ranks sessions and games", async ({ app }) => {
  await app.seed(
    listOf(
      { game: "Zelda", durationMin: 90, title: "Long" },
      { game: "Celeste", title: "Short" },
      { game: "Abzu", type: "quest", durationMin: 500 },
    ),
  );
  await app.tab("library");
  await expect(app.id("library-row")).toHaveText([/^Zelda1:30/, /^Celeste0:30/, /^Abzu0:000 sessionsNot played yet/]);
  await app.page.getByRole("radio", { name: "Name" }).click();
  await expect(app.id("library-row")).toHaveText([/^Abzu/, /^Celeste/, /^Zelda/]);
  await app.tab("stats");
  await expect.poll(app.rowTitles).toEqual(["Long", "Short"]);
  await expect(app.id("top-game")).toHaveText(["Zelda1:30", "Celeste0:30"]);
});

test.describe("after a flight", () => {
  test.use({ timezoneId: "" });

  test("days and times follow the new zone", async ({ app, context }) => {
    const backend = await context.newCDPSession(app.page);
    await app.seed(listOf({ at: Date.parse("2026-06-30T20:00Z") }));
    await app.tab("timeline");
    for (const [timezoneId, day, time] of [
      ["America/New_York", "Tuesday 30 Jun", "16:00"],
      ["Asia/Tokyo", "Wednesday 1 Jul", "05:00"],
    ]) {
      await backend.send("Emulation.setTimezoneOverride", { timezoneId });
      await app.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
      await expect(app.text(day)).toBeVisible();
      await expect(app.rows()).toContainText(time);
    }
  });
});

test("a large import shows its progress", async ({ app }) => {
  await app.id("open-settings").click();
  await app.page.evaluate(() => {
    window.steps = new Set();
    new MutationObserver(() =>
      window.steps.add(document.querySelector("[data-testid=import-progress]")?.textContent),
    ).observe(document, { subtree: true, childList: true, characterData: true });
  });
  await app.pickFile(makeJournal(5000, 1, NOW));
  await app.id("import-merge").click();
  await expect(app.id("import-result")).toContainText("Added 5,000 entries and updated 0");
  expect(await app.page.evaluate(() => [...window.steps].join())).toMatch(/Checking\d+%.*Saving[1-9]\d*%/);
});
