import { screen } from "@testing-library/react-native";
import { store } from "../support/memoryStore";
import { answer, lastAlert, launch, log, moveApp, NOW, stored, tap, type, wait } from "../support/phone";
import { anEntry } from "../support/samples.mjs";

const DAY = 86_400_000;
const field = (name) => screen.getByTestId(`field-${name}`);

async function reopen() {
  await tap("entry-row");
  await tap("Edit");
}

async function editExisting(options) {
  const entry = anEntry({ at: NOW - 12_345 });
  await launch({ entries: [entry], ...options });
  await reopen();
  return entry;
}

/** Types each text in turn, and lets auto-save run after each. */
async function typeSlowly(name, ...texts) {
  for (const text of texts) {
    await type(`field-${name}`, text);
    await wait(1000);
  }
}

async function discard() {
  await tap("cancel-entry");
  await answer("Discard");
}

async function leaveDraft(options) {
  await launch();
  await tap("new-entry");
  await typeSlowly("title", "a");
  jest.setSystemTime(NOW + DAY);
  await launch(options);
}

test("auto-save writes 1 s after a change, within 2 s of unbroken typing, and at once in the background", async () => {
  await launch();
  await tap("new-entry");
  await type("field-title", "a");
  await wait(990);
  expect(await stored("draft")).toBeNull();
  await wait(10);
  expect((await stored("draft")).fields.title).toBe("a");

  for (let count = 1; count <= 30; count++) {
    await type("field-notes", "n".repeat(count));
    await wait(200);
    expect(count - (await stored("draft")).fields.notes.length).toBeLessThan(10);
  }

  await type("field-title", "Last word");
  await moveApp("background");
  await launch();
  await tap("new-entry");
  expect(field("title")).toHaveDisplayValue("Last word");
});

test("Save and Discard leave no draft behind", async () => {
  await launch();
  await log();
  await wait(3000);
  expect(await stored("draft")).toBeNull();
  await tap("new-entry");
  await typeSlowly("title", "a");
  await type("field-title", "ab");
  await discard();
  await wait(3000);
  expect(await stored("draft")).toBeNull();
});

test("a draft write that failed is tried again when the app leaves the foreground", async () => {
  await launch();
  await tap("new-entry");
  store.failWrite(0);
  await typeSlowly("title", "Kept");
  expect(await stored("draft")).toBeNull();
  await moveApp("background");
  expect((await stored("draft")).fields.title).toBe("Kept");
});

describe("an existing entry", () => {
  test("is updated in place, and Discard returns it to how this opening found it", async () => {
    const entry = await editExisting();
    await typeSlowly("notes", "Shown as saved");
    await launch();
    expect(screen.queryByTestId("resume-draft")).toBeNull();
    await reopen();
    expect(screen.queryByText("Draft restored")).toBeNull();
    await typeSlowly("notes", "Second thoughts");
    expect(await stored("entries")).toMatchObject([{ notes: "Second thoughts" }]);
    await discard();
    expect(await stored("entries")).toEqual([{ ...entry, notes: "Shown as saved", updatedAt: expect.any(String) }]);
  });

  test.each([
    ["minutes", ["2", "20", "200"], "2000"],
    ["title", ["Boss ru", "Boss r"], ""],
  ])("keeps no half-typed %s, from the moment that the field is invalid", async (name, steps, invalid) => {
    await editExisting();
    await typeSlowly("notes", "Valid");
    await typeSlowly(name, ...steps);
    await type(`field-${name}`, invalid);
    await wait(0);
    await launch();
    expect(await stored("entries")).toMatchObject([{ title: "Boss run", durationMin: 30, notes: "Valid" }]);

    await tap("entry-row");
    expect(screen.getByText("An unfinished edit is waiting")).toBeVisible();
    await tap("Edit");
    expect(field(name)).toHaveDisplayValue(invalid);
    await discard();
    expect([await stored("entries"), await stored("draft")]).toMatchObject([[{ notes: "Valid" }], null]);
    expect(screen.queryByText("An unfinished edit is waiting")).toBeNull();
  });

  test("gets a half-typed tag only with Save", async () => {
    await editExisting();
    await typeSlowly("tags", "spee");
    await launch();
    expect(await stored("entries")).toMatchObject([{ tags: [] }]);
    await tap("resume-draft");
    await tap("save-entry");
    expect([await stored("entries"), await stored("draft")]).toMatchObject([[{ tags: ["spee"] }], null]);
  });

  test.each([
    ["Resume", "2000"],
    ["Discard", ""],
  ])("has its draft settled before a new entry is begun, and stays as it was shown: %s", async (choice, minutes) => {
    await editExisting();
    await typeSlowly("title", "Changed");
    await typeSlowly("minutes", "2000");
    await launch();
    await tap("new-entry");
    expect(screen.queryByTestId("save-entry")).toBeNull();
    await answer(choice);
    expect(field("minutes")).toHaveDisplayValue(minutes);
    expect(await stored("entries")).toMatchObject([{ title: "Changed", durationMin: 30 }]);
  });

  test("takes its draft along when it is deleted", async () => {
    await editExisting();
    await typeSlowly("minutes", "2000");
    await launch();
    await tap("entry-row");
    await tap("Delete");
    await answer("Delete");
    expect(screen.getByTestId("today-play-time")).toHaveTextContent("0:00");
    expect([await stored("entries"), await stored("draft")]).toEqual([[], null]);
  });

  test("is unchanged by a Save with no change", async () => {
    const entry = await editExisting();
    await tap("save-entry");
    expect(screen.queryByTestId("save-entry")).toBeNull();
    expect(await stored("entries")).toEqual([entry]);
  });
});

describe("on a full store", () => {
  test("the editor can be left, and says what was kept", async () => {
    await editExisting();
    await typeSlowly("notes", "Auto-saved");
    store.leaveFree(0);
    await discard();
    expect(screen.queryByTestId("save-entry")).toBeNull();
    expect(lastAlert()).toMatch(
      /^Couldn't discard everything.*\nThe changes that were auto-saved are still in the entry.$/,
    );
    expect(await stored("entries")).toMatchObject([{ notes: "Auto-saved" }]);
  });

  test("a draft can be discarded, and an entry deleted along with its draft", async () => {
    await editExisting({ entries: [anEntry({ at: NOW }), anEntry({ at: 0 })] });
    await typeSlowly("minutes", "2000");
    store.leaveFree(0);
    await discard();
    expect([lastAlert(), await stored("draft")]).toEqual([expect.stringMatching(/^Discard changes/), null]);

    await launch();
    await reopen();
    await typeSlowly("minutes", "2000");
    await launch({ fault: () => store.leaveFree(0) });
    await tap("entry-row");
    await tap("Delete");
    await answer("Delete");
    expect([(await stored("entries")).length, await stored("draft")]).toEqual([1, null]);
  });
});

describe("yesterday's draft", () => {
  test("shows on Home, and says what day it is dated", async () => {
    await leaveDraft();
    expect(screen.getByTestId("resume-draft")).toHaveTextContent("A draft is waitingaResume");
    await tap("resume-draft");
    expect(screen.getByText("It is dated Tuesday 14 Jul.")).toBeVisible();
  });

  test.each([
    ["Start fresh", () => tap("Start fresh")],
    ["emptying it by hand", () => typeSlowly("title", "")],
  ])("is gone after %s, and the next session is filed under today", async (_, drop) => {
    await leaveDraft();
    await tap("new-entry");
    await drop();
    expect([await stored("draft"), screen.queryByText("Draft restored")]).toEqual([null, null]);
    for (const [name, text] of Object.entries({ title: "New", game: "Hades", hours: "1" }))
      await typeSlowly(name, text);
    await tap("save-entry");
    expect(screen.getByTestId("today-play-time")).toHaveTextContent("1:00");
  });
});

describe("with auto-save off nothing is written", () => {
  const OFF = { settings: { autoSave: false } };

  test.each([
    ["to an entry", () => editExisting(OFF)],
    ["to a leftover draft", () => leaveDraft(OFF).then(() => tap("new-entry"))],
  ])("%s", async (_, open) => {
    await open();
    const { writes } = store;
    await typeSlowly("title", "Changed", "");
    await moveApp("background");
    expect(store.writes).toBe(writes);
    await discard();
    expect(await stored("draft")).toBeNull();
  });
});
