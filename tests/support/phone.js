import { act, cleanup, fireEvent, render, screen } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";
import { Alert, AppState, BackHandler, Platform } from "react-native";
import App from "@/app/App";
import { useLastTap } from "@/hooks/useLastTap";
import { useDialogs } from "@/hooks/useDialogs";
import { useSearch } from "@/hooks/useSearch";
import { useSearchIndex } from "@/hooks/useSearchIndex";
import { useStored } from "@/hooks/useStored";
import { newestFirst } from "@/journal/order";
import { DEFAULT_SETTINGS } from "@/journal/settings";
import { createStorage } from "@/services/storage/createStorage";
import { backend } from "@/services/storage/backend";
import { store } from "./memoryStore";
import { uncheckedProps } from "./nativeProps";
import { centre } from "./notificationCentre";

export const NOW = new Date(2026, 6, 14, 19).getTime();

const listeners = { appState: new Set(), back: new Set() };
const listenIn = (set) => (_, listener) => {
  set.add(listener);
  return { remove: () => set.delete(listener) };
};

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  store.reset(Platform.OS);
  centre.reset();
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  jest
    .spyOn(Alert, "alert")
    .mockReset()
    .mockImplementation(() => {});
  jest.spyOn(AppState, "addEventListener").mockImplementation(listenIn(listeners.appState));
  jest.spyOn(BackHandler, "addEventListener").mockImplementation(listenIn(listeners.back));
});

afterEach(() => jest.useRealTimers());

/** Lets time pass, and with it every promise and timer that is due. */
export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Kills the app, if it runs, and starts it on what reached the disk. */
export async function launch({ entries, settings, fault } = {}) {
  store.dead = true;
  await cleanup();
  await wait();
  store.restart();
  for (const memory of [useStored, useSearchIndex, useSearch, useDialogs, useLastTap])
    memory.setState(memory.getInitialState(), true);
  await createStorage(backend).save({
    entries: entries && [...entries].sort(newestFirst),
    settings: settings && { ...DEFAULT_SETTINGS, ...settings },
  });
  fault?.();
  await render(<App />);
  await wait();
  await wait(300);
}

export const stored = async (key) => (await createStorage(backend).load()).stored[key];

export async function tap(target) {
  await fireEvent.press(
    typeof target === "string" ? (screen.queryByTestId(target) ?? screen.getByText(target)) : target,
  );
  await wait();
  expect(uncheckedProps(screen.container)).toEqual([]);
}

export const type = (testID, text) => fireEvent.changeText(screen.getByTestId(testID), text);

export async function log({ title = "Boss run", game = "Hollow Depths", ...boxes } = {}) {
  await tap("new-entry");
  for (const [name, text] of Object.entries({ title, game, ...boxes })) await type(`field-${name}`, text);
  await tap("save-entry");
}

export const lastAlert = () => Alert.alert.mock.lastCall?.slice(0, 2).join("\n");

export async function answer(label) {
  await act(async () => Alert.alert.mock.lastCall[2].find(({ text }) => text === label).onPress());
  await wait();
}

export async function moveApp(state) {
  await act(async () => [...listeners.appState].forEach((listener) => listener(state)));
  await wait(0);
}

export async function pressBack() {
  await act(async () => [...listeners.back].reverse().some((listener) => listener()));
  await wait();
}
