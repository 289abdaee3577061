import TimeDialog from "@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker";
import { Picker } from "@react-native-picker/picker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";
import { Platform, StyleSheet, TextInput } from "react-native";
import tinycolor from "tinycolor2";
import { THEMES } from "@/journal/settings";
import { PALETTES } from "@/utils/theme";
import { uncheckedProps } from "../support/nativeProps";
import { launch, moveApp, NOW, stored, tap, wait } from "../support/phone";
import { anEntry } from "../support/samples.mjs";

const views = (type) => screen.container.queryAll((view) => view.type === type);
const focused = () => TextInput.prototype.focus.mock.contexts.at(-1)?.props["aria-label"];

beforeEach(() => TextInput.prototype.focus.mockClear());

// Every `tap` of every phone test runs this check on the whole screen.
test("a prop outside the checked set is caught", async () => {
  const outlined = { outlineWidth: 0 };
  await render(<Picker mode="dropdown" style={outlined} itemStyle={outlined} />);
  expect(uncheckedProps(screen.container)).toEqual([expect.stringMatching(/Picker\.outlineWidth$/)]);
});

test("the status picker has nothing but its colours and size, and the iOS wheel shows only when asked for", async () => {
  await launch();
  await tap("new-entry");
  if (Platform.OS === "android") {
    const { style } = views("RNCAndroidDropdownPicker")[0].props;
    expect(StyleSheet.flatten(style)).toEqual({ color: "#FFFFFF", backgroundColor: "#1A1A1A", minHeight: 48 });
    return;
  }
  expect(views("RNCPicker")).toHaveLength(0);
  await tap("field-status");
  expect(views("RNCPicker")).toHaveLength(1);
  await tap("Done");
  expect(views("RNCPicker")).toHaveLength(0);
});

test("Return goes from title to game to hours to minutes, whose number pad has Done", async () => {
  await launch();
  await tap("new-entry");
  for (const [field, next] of Object.entries({ title: "Game", game: "Hours", hours: "Minutes" })) {
    const input = screen.getByTestId(`field-${field}`);
    expect(input.props).toMatchObject({ enterKeyHint: "next", submitBehavior: "submit" });
    await fireEvent(input, "submitEditing");
    expect(focused()).toBe(next);
  }
  expect(screen.getByTestId("field-hours").props.inputMode).toBe("decimal");
  expect(screen.getByTestId("field-minutes").props).toMatchObject({ inputMode: "numeric", enterKeyHint: "done" });
});

test("the CLEAR field takes the focus only once its window shows", async () => {
  await launch();
  await tap("open-settings");
  await tap("Clear all history");
  expect([screen.getByLabelText("Type CLEAR to confirm").props.autoFocus, focused()]).toEqual([undefined, undefined]);
  await fireEvent(views("Modal")[0], "show");
  await wait(100);
  expect(focused()).toBe("Type CLEAR to confirm");
});

test.each(THEMES)("selected text is readable in %s, and the cursor has the accent", async (theme) => {
  await launch({ settings: { theme } });
  await tap("new-entry");
  const { selectionColor, cursorColor } = screen.getByTestId("field-title").props;
  if (Platform.OS === "android") expect(tinycolor.readability(selectionColor, "white")).toBeGreaterThan(4.5);
  expect(Platform.OS === "android" ? cursorColor : selectionColor).toBe(PALETTES[theme].accent);
});

test("times follow the device's 12- or 24-hour setting, also when it changes, and are stored alike", async () => {
  await launch({ entries: [anEntry({ at: NOW })] });
  expect(screen.getByTestId("entry-row")).toHaveTextContent(/19:00/);
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);
  await moveApp("active");
  expect(screen.getByTestId("entry-row")).toHaveTextContent(/7:00 PM/);

  await tap("open-settings");
  const timestamp = new Date(2001, 0, 15, 21, 30).getTime();
  if (Platform.OS === "android") {
    TimeDialog.open.mockResolvedValue({ action: "timeSetAction", timestamp });
    await tap("8:00 PM");
    expect(TimeDialog.open).toHaveBeenLastCalledWith(expect.objectContaining({ is24Hour: false }));
  } else {
    // With no locale of its own, the iOS picker follows the device.
    expect(views("RNDateTimePicker")[0].props.locale).toBeUndefined();
    await fireEvent(views("RNDateTimePicker")[0], "change", { nativeEvent: { timestamp, utcOffset: 0 } });
    await wait();
  }
  expect(await stored("settings")).toMatchObject({ reminderTime: "21:30" });
});

test("the spot of a tap is covered for a moment, unless it was on a toggle or a tab", async () => {
  await launch({ entries: [anEntry()] });
  const tapAt = (testID) => fireEvent.press(screen.getByTestId(testID), { nativeEvent: { pageX: 100, pageY: 200 } });
  await tapAt("active-quests");
  expect(screen.getByTestId("double-tap-shield")).toHaveStyle({ left: 72, top: 172, width: 56, height: 56 });
  await wait(400);
  await tapAt("chip-type-session");
  await tapAt("tab-home");
  expect(screen.queryByTestId("double-tap-shield")).toBeNull();
});
