import DateDialog from "@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker";
import TimeDialog from "@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { store } from "../support/memoryStore";
import { answer, lastAlert, launch, log, moveApp, NOW, pressBack, stored, tap, type, wait } from "../support/phone";
import { anEntry } from "../support/samples.mjs";

const editorIsOpen = () => screen.queryByTestId("save-entry") !== null;

test("a session is logged, shown, found, and still there after a relaunch", async () => {
  await launch();
  expect(screen.getByText("No entries yet — log your first session")).toBeVisible();
  await tap("tab-timeline");
  await log({ minutes: "95", tags: "Boss" });
  expect(screen.getByTestId("entry-row")).toHaveTextContent(/Boss run/);
  await tap("tab-home");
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
    await tap("field-status");
    await fireEvent(screen.getByTestId("status-wheel"), "change", {
      nativeEvent: { newValue: "dropped", newIndex: 3 },
    });
    await tap("Done");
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

test("Home rolls over on return to the app", async () => {
  await launch({ entries: [anEntry({ at: NOW })] });
  jest.setSystemTime(NOW + 2 * 86_400_000);
  await moveApp("active");
  expect(screen.getByTestId("today-play-time")).toHaveTextContent("0:00");
  expect(screen.getByTestId("streak")).toHaveTextContent("0");
});
