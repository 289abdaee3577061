import type { StorageBackend } from "@/types/storage";
import { LoadError } from "./errors";

/** Stands for a text whose read throws. */
export const UNREADABLE = "\0unreadable";
const READ_DEADLINE_MS = 5000;
/** Few enough parts that even a slow phone reads them within the deadline. */
const BATCH = 32;

const NO_ANSWER = new LoadError("This device's storage isn't answering.", true);

export function withinDeadline<T>(read: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(NO_ANSWER), READ_DEADLINE_MS);
    void read.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** The same backend, on which a read that hangs throws. */
export function withDeadline(backend: StorageBackend): StorageBackend {
  return {
    ...backend,
    names: () => withinDeadline(backend.names()),
    async getMany(names) {
      const texts: (string | null)[] = [];
      for (let at = 0; at < names.length; at += BATCH)
        texts.push(...(await withinDeadline(backend.getMany(names.slice(at, at + BATCH)))));
      return texts;
    },
  };
}

/** The same backend, on which a text whose read throws is `UNREADABLE`. */
export function skippingUnreadable(backend: StorageBackend): StorageBackend {
  return {
    ...backend,
    async getMany(names) {
      const texts: (string | null)[] = [];
      // One after another, since AsyncStorage joins reads that overlap into one, which fails as a whole.
      for (const name of names) texts.push(...(await backend.getMany([name]).catch(() => [UNREADABLE])));
      return texts;
    },
  };
}
