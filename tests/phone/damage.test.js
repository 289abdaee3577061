import { screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Alert } from "react-native";
import { makeJournal } from "../support/makeJournal.mjs";
import { store } from "../support/memoryStore";
import { answer, lastAlert, launch, NOW, tap, wait } from "../support/phone";
import { anEntry } from "../support/samples.mjs";

const entries = [anEntry({ at: NOW }), ...makeJournal(200, 1, NOW - 86_400_000).entries];
const part = (at) => [...store.memory.keys()].filter((name) => /^entries\/.*\./.test(name))[at];
const change = (name, from, to) => () => store.memory.set(name(), store.memory.get(name()).replace(from, to));

test.each([
  [
    "the head",
    () => store.memory.delete("entries"),
    "Some data was recovered\nThe way your journal is stored was damaged, and has been put right. Your journal holds 201 entries.",
  ],
  [
    "a status",
    change(() => part(0), "completed", "completef"),
    "Some data was recovered\nDamaged fields were given defaults in “Boss run” (status). Your journal holds 201 entries.",
  ],
  [
    "the settings",
    () => store.memory.set("settings", "{oops"),
    "Some data couldn't be read\nYour settings were damaged, and are back at their defaults.",
  ],
])("the notice of damage to %s names that alone, and what became of it", async (_, fault, notice) => {
  await launch({ entries, fault });
  expect(lastAlert()).toBe(notice);
});

test("Settings saves damaged text to a file, and offers that only when there is some", async () => {
  await launch({ entries });
  await tap("open-settings");
  expect(screen.queryByText("Save damaged text")).toBeNull();
  await launch({ fault: change(() => part(0), '"title":"Boss run"', '"tit#e":"Lost words"') });
  expect(lastAlert()).toMatch(/entries may be missing/);
  await answer("OK");
  await tap("open-settings");
  await tap("Save damaged text");
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toMatch("Lost words");
});

test("damage that cannot be mended yet is reported once, not on every write", async () => {
  await launch({
    entries,
    fault() {
      store.memory.set("entries", "{oops");
      store.capacity = 0;
    },
  });
  await answer("OK");
  await tap("tab-search");
  await tap("chip-type-session");
  expect(Alert.alert).toHaveBeenCalledTimes(1);
});

test.each([
  ["throwsOn", /couldn't be read from this device's storage/],
  ["hangsOn", /storage isn't answering/],
])("when storage %s one part, a failed Retry offers to open the rest", async (fault, words) => {
  await launch({ entries });
  const name = part(1);
  await launch({ fault: () => (store[fault] = (read) => read === name) });
  await wait(5000);
  expect([screen.getByText(words), screen.queryByText("Open the rest")]).toEqual([expect.anything(), null]);
  await tap("Retry");
  await wait(5000);
  expect(screen.getByText("Tried 1 more time, without luck")).toBeVisible();
  await tap("Open the rest");
  await wait(15_000);
  expect(screen.getByTestId("today-play-time")).toHaveTextContent("0:30");
  expect(lastAlert()).toMatch(/left untouched/);
  expect(store.disk.has(name)).toBe(true);
});

test("a Retry that works opens the whole journal, with no notice", async () => {
  await launch({ entries, fault: () => (store.throwsOn = () => true) });
  store.throwsOn = () => false;
  await tap("Retry");
  expect(screen.getByTestId("today-play-time")).toHaveTextContent("0:30");
  expect(Alert.alert).not.toHaveBeenCalled();
});
