import type { Draft } from "@/journal/draft";
import type { Entry } from "@/journal/entry";
import type { RepairedEntry } from "@/journal/repair";
import type { Settings } from "@/journal/settings";
import type { RecentFilter } from "@/search/recents/recent";

/** The four keys that the app stores. */
export interface Stored {
  entries: Entry[];
  draft: Draft | null;
  recentFilters: RecentFilter[];
  settings: Settings;
}

export type StoredKey = keyof Stored;

/** What was wrong with a key as it was read, and what became of it. */
export interface Damage {
  key: StoredKey;
  repaired: RepairedEntry[];
  /** Something is gone: entries, or else the key's whole value. */
  lost: boolean;
  /** A text could not be read at all, and stays where it is. */
  skipped: boolean;
  /** A text that an earlier launch skipped has now been read. */
  regained: boolean;
}

/** The platform's store of texts. A single `set` is the only step that is assumed to be atomic. */
export interface StorageBackend {
  getMany(names: string[]): Promise<(string | null)[]>;
  set(name: string, text: string): Promise<void>;
  removeMany(names: string[]): Promise<void>;
  names(): Promise<readonly string[]>;
  /** Asks that the data is not evicted when space runs low. */
  persist(): Promise<unknown>;
  /** Runs tasks one at a time, in order, across every running copy of the app. */
  exclusive<T>(task: () => Promise<T>): Promise<T>;
  /** Tells the other running copies that something was written. */
  announce(): void;
  onAnnounced(listener: () => void): () => void;
}
