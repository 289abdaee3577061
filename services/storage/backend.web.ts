import { delMany, getMany, keys, set } from "idb-keyval";
import type { StorageBackend } from "@/types/storage";
import { LoadError } from "./errors";

const NAME = "gaming-session-log";
const otherTabs = new BroadcastChannel(NAME);

/** IndexedDB, because AsyncStorage's web form is localStorage, which holds about 5 MB. */
export const backend: StorageBackend = {
  getMany: async (names) => (await getMany<unknown>(names)).map((text) => (text === undefined ? null : String(text))),
  set: (name, text) => set(name, text),
  removeMany: (names) => delMany(names),
  names: () => keys<string>(),
  persist: () => navigator.storage.persist(),
  exclusive: async (task) => {
    if (!isSecureContext) throw new LoadError("In a browser the app needs an address on localhost or https.");
    return navigator.locks.request(NAME, task);
  },
  announce: () => otherTabs.postMessage(null),
  onAnnounced: (listener) => {
    otherTabs.addEventListener("message", listener);
    return () => otherTabs.removeEventListener("message", listener);
  },
};
