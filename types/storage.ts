import type { Draft } from "@/journal/draft";
import type { Entry } from "@/journal/entry";
import type { Settings } from "@/journal/settings";
import type { RecentFilter } from "@/search/recents";

/** The four keys that the app stores. */
export interface Stored {
  entries: Entry[];
  draft: Draft | null;
  recentFilters: RecentFilter[];
  settings: Settings;
}

export type StoredKey = keyof Stored;

/** The platform's store of texts. A single `set` is the only step that is assumed to be atomic. */
export interface Device {
  getMany(names: string[]): Promise<(string | null)[]>;
  set(name: string, text: string): Promise<void>;
  removeMany(names: string[]): Promise<void>;
  names(): Promise<readonly string[]>;
  /** Runs tasks one at a time, in order, across every running copy of the app. */
  exclusive<T>(task: () => Promise<T>): Promise<T>;
  /** Tells the other running copies that something was written. */
  announce(): void;
  onAnnounced(listener: () => void): () => void;
}
