import { changeStored, loadStored, useStored } from "@/hooks/useStored";
import { newestFirst, withEntry } from "@/journal/order";
import { makeJournal } from "./makeJournal.mjs";
import { store } from "./memoryStore";

export const journalOf = (count, seed = 1) =>
  makeJournal(count, seed, Date.parse("2026-07-14")).entries.sort(newestFirst);
export const put = (changes) => changeStored(() => changes);
export const saveEntry = (entry) => changeStored(({ entries }) => ({ entries: withEntry(entries, entry) }));
export const succeeds = (promise) =>
  promise.then(
    () => true,
    () => false,
  );
export const setAside = () => [...store.disk].filter(([name]) => name.startsWith("setAside/")).map(([, text]) => text);

export function inMemory() {
  const { entries, draft, recentFilters, settings } = useStored.getState();
  return { entries, draft, recentFilters, settings };
}

export async function launch(options) {
  useStored.setState(useStored.getInitialState(), true);
  await loadStored(options);
  return inMemory();
}

export function relaunch() {
  store.restart();
  return launch();
}

/** Changes what is on the disk while the app is closed. */
export function tamper(name, change) {
  store.disk.set(name, change(store.disk.get(name)));
  return store.disk.get(name);
}

export const FAULTS = {
  fails: (at) => store.failWrite(at),
  "fails from then on": (at) => store.failWrite(at, { andAllLater: true }),
  "is killed": (at) => store.killAtWrite(at),
};
