import { z } from "zod";
import { draftSchema } from "@/journal/draft";
import { entryShape, type Entry } from "@/journal/entry";
import { mergeEntries } from "@/journal/order";
import { DEFAULT_SETTINGS, settingsSchema } from "@/journal/settings";
import { recentSchema } from "@/search/recents";
import type { Stored, StoredKey } from "@/types/storage";

export const EMPTY: Stored = { entries: [], draft: null, recentFilters: [], settings: DEFAULT_SETTINGS };
export const STORED_KEYS = Object.keys(EMPTY) as StoredKey[];

/** How one key's JSON is checked. A list is checked item by item, so that one bad item costs no other. */
type Format =
  | { list: true; keep: (items: unknown[]) => unknown[]; mend: (items: unknown[]) => unknown[] }
  | { list: false; schema: z.ZodType };

const compiledEntry = z.compile(entryShape);

export const FORMATS: Record<StoredKey, Format> = {
  entries: {
    list: true,
    keep: (items) => items.filter((item) => z.validate(compiledEntry, item)),
    // Entries gathered from damaged storage may be out of order, or there twice.
    mend: (items) => mergeEntries([], items as Entry[]).entries,
  },
  draft: { list: false, schema: draftSchema },
  recentFilters: { list: false, schema: z.array(recentSchema) },
  settings: { list: false, schema: settingsSchema },
};
