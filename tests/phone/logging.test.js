import DateDialog from "@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker";
import TimeDialog from "@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { store } from "../support/memoryStore";
import { answer, lastAlert, launch, log, moveApp, NOW, pressBack, stored, tap, type, wait } from "../support/phone";
import { anEntry } from "../support/samples.mjs";

const editorIsOpen = () => screen.queryByTestId("save-entry") !== null;

async function editExisting(options) {
  const entry = anEntry({ at: NOW - 12_345 });
  await launch({ entries: [entry], ...options });
  await tap("entry-row");
  await tap("Edit");
  return entry;
}

test("a session is logged, shown, found, and still there after a relaunch", async () => {
  await launch();
  expect(screen.getByText("No entries yet — log your first session")).toBeVisible();
  await log({ minutes: "95", tags: "Boss" });
  expect(screen.getByTestId("today-play-time")).toHaveTextContent("1:35");
  expect(screen.getByTestId("streak")).toHaveTextContent("1");

  await launch();
  expect(await stored("entries")).toMatchObject([
    { title: "Boss run", durationMin: 95, tags: ["boss"], status: "completed" },
  ]);
  await tap("tab-timeline");
  expect(screen.getByText("July 2026")).toBeVisible();
  expect(screen.getByTestId("entry-row")).toHaveTextContent(/Boss run/);
  await tap("tab-search");
  await type("search-keyword", "DEPTH");
  await wait(250);
  expect(screen.getByTestId("match")).toHaveTextContent("Depth");
});

test("the date, time and status come from the platform's pickers", async () => {
  await launch();
  await tap("new-entry");
  const picked = new Date(2026, 0, 2, 3, 4);
  if (Platform.OS === "ios") {
    await fireEvent(screen.getByTestId("field-when"), "change", {
      nativeEvent: { timestamp: picked.getTime(), utcOffset: 0 },
    });
    await fireEvent(screen.getByTestId("field-status"), "change", {
      nativeEvent: { newValue: "dropped", newIndex: 3 },
    });
  } else {
    const day = new Date(2026, 0, 2, 19).getTime();
    DateDialog.open.mockResolvedValue({ action: "dateSetAction", timestamp: day });
    await tap("14 Jul 2026");
    TimeDialog.open.mockResolvedValueOnce({ action: "dismissedAction" });
    await tap("19:00");
    TimeDialog.open.mockResolvedValue({ action: "timeSetAction", timestamp: picked.getTime() });
    await tap("19:00");
    expect(TimeDialog.open).toHaveBeenLastCalledWith(expect.objectContaining({ value: day }));
    await fireEvent(screen.getByTestId("field-status"), "select", { nativeEvent: { position: 3 } });
  }
  await tap("Quest");
  await type("field-title", "Find the key");
  await type("field-game", "Hades");
  await tap("save-entry");
  expect(await stored("entries")).toMatchObject([
    { type: "quest", status: "dropped", occurredAt: picked.toISOString() },
  ]);
});

test("a failed save keeps the form, and the retry makes one entry", async () => {
  await launch();
  store.failWrite(0, { andAllLater: true });
  await log();
  expect(screen.getByText("Couldn't save — storage full?")).toBeVisible();
  expect(screen.getByTestId("field-title")).toHaveDisplayValue("Boss run");
  store.failsAt = () => false;
  await tap("save-entry");
  expect(editorIsOpen()).toBe(false);
  expect(await stored("entries")).toHaveLength(1);
});

describe("auto-save", () => {
  test("writes 1 s after a change, within 2 s of unbroken typing, and at once in the background", async () => {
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
    expect(screen.getByTestId("field-title")).toHaveDisplayValue("Last word");
  });

  test("leaves no draft behind after Save or Discard", async () => {
    await launch();
    await log();
    await wait(3000);
    expect(await stored("draft")).toBeNull();
    await tap("new-entry");
    await type("field-title", "a");
    await wait(1000);
    await type("field-title", "ab");
    await tap("cancel-entry");
    await answer("Discard");
    await wait(3000);
    expect(await stored("draft")).toBeNull();
  });

  test("updates an entry in place only while it is valid, and Discard puts it back", async () => {
    const entry = await editExisting();
    await type("field-title", "Changed");
    await wait(1000);
    expect(await stored("entries")).toMatchObject([{ title: "Changed", occurredAt: entry.occurredAt }]);
    await type("field-title", "");
    await wait(1000);
    expect(await stored("entries")).toMatchObject([{ title: "Changed" }]);
    await tap("cancel-entry");
    await answer("Discard");
    expect(await stored("entries")).toEqual([entry]);
  });

  test.each([
    ["Resume", "Changed"],
    ["Discard", ""],
  ])("asks about another entry's draft first: %s", async (choice, title) => {
    await editExisting();
    await type("field-title", "Changed");
    await wait(1000);
    await launch();
    await tap("new-entry");
    expect(editorIsOpen()).toBe(false);
    await answer(choice);
    expect(screen.getByTestId("field-title")).toHaveDisplayValue(title);
    expect(await stored("entries")).toMatchObject([{ title: title || "Boss run" }]);
  });

  test("loses the draft with its entry", async () => {
    await editExisting();
    await type("field-title", "Changed");
    await wait(1000);
    await launch();
    await tap("entry-row");
    await tap("Delete");
    await answer("Delete");
    expect(screen.getByTestId("today-play-time")).toHaveTextContent("0:00");
    expect([await stored("entries"), await stored("draft")]).toEqual([[], null]);
  });

  test("stores nothing when it is off", async () => {
    await editExisting({ settings: { autoSave: false } });
    const { writes } = store;
    await type("field-title", "Changed");
    await wait(3000);
    await moveApp("background");
    expect(store.writes).toBe(writes);
  });
});

test("the system's way back asks before it drops a dirty form", async () => {
  await launch();
  await tap("new-entry");
  await type("field-title", "Half");
  if (Platform.OS === "android") await pressBack();
  else {
    const [sheet] = screen.container.queryAll(
      ({ props }) => props.preventNativeDismiss === true && props.stackPresentation === "modal",
    );
    await fireEvent(sheet, "nativeDismissCancelled", { nativeEvent: { dismissCount: 1 } });
  }
  expect(lastAlert()).toMatch("Discard changes?");
  await answer("Keep editing");
  expect(screen.getByTestId("field-title")).toHaveDisplayValue("Half");
});

test("saving an untouched entry changes nothing in it", async () => {
  const entry = await editExisting();
  await tap("save-entry");
  expect(editorIsOpen()).toBe(false);
  expect(await stored("entries")).toEqual([entry]);
});

test("Home rolls over on return to the app", async () => {
  await launch({ entries: [anEntry({ at: NOW })] });
  jest.setSystemTime(NOW + 2 * 86_400_000);
  await moveApp("active");
  expect(screen.getByTestId("today-play-time")).toHaveTextContent("0:00");
  expect(screen.getByTestId("streak")).toHaveTextContent("0");
});
