import { z } from "zod";
import { draftSchema } from "@/journal/draft";
import { storedEntrySchema, type Entry } from "@/journal/entry";
import { DEFAULT_SETTINGS, settingsSchema } from "@/journal/settings";
import { compactRecent, recentSchema, type RecentFilter } from "@/search/recents/recent";
import type { Stored, StoredKey } from "@/types/storage";

export const EMPTY: Stored = { entries: [], draft: null, recentFilters: [], settings: DEFAULT_SETTINGS };
export const STORED_KEYS = Object.keys(EMPTY) as StoredKey[];
/** What Clear all history deletes. */
export const HISTORY_KEYS = STORED_KEYS.filter((key) => key !== "settings");

/** The keys that are stored as one JSON text. Entries are stored one by one, so that a bad one costs no other. */
export const VALUE_SCHEMAS = {
  draft: draftSchema.nullable(),
  recentFilters: z.array(recentSchema),
  settings: settingsSchema,
} satisfies Record<Exclude<StoredKey, "entries">, z.ZodType>;

/** What is written for a value, which its schema turns back into that value. */
export function storedForm(key: StoredKey, value: unknown): unknown {
  return key === "recentFilters" ? (value as RecentFilter[]).map(compactRecent) : value;
}

const compiledEntry = z.compile(storedEntrySchema);

export function isEntry(item: unknown): item is Entry {
  return z.validate(compiledEntry, item);
}

export function parseJson(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? "");
  } catch {
    return undefined;
  }
}
