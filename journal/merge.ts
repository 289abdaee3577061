import type { Entry } from "./entry";
import { sameValue } from "./form";
import { newestFirst } from "./order";

interface Merge {
  entries: Entry[];
  added: number;
  updated: number;
}

interface Replacement {
  entries: Entry[];
  removed: number;
  /** How many local entries give way to an older version. */
  reverted: number;
}

const byId = (entries: Entry[]): Map<string, Entry> => new Map(entries.map((entry) => [entry.id, entry]));

/** Joins two journals. Where ids collide the newer `updatedAt` wins, and the local entry on a tie. */
export function mergeEntries(local: Entry[], incoming: Entry[]): Merge {
  const merged = byId(local);
  let updated = 0;
  for (const entry of incoming) {
    const mine = merged.get(entry.id);
    if (mine && mine.updatedAt >= entry.updatedAt) continue;
    if (mine) updated++;
    merged.set(entry.id, entry);
  }
  return { entries: [...merged.values()].sort(newestFirst), added: merged.size - local.length, updated };
}

/** The incoming journal. An entry that is the same on both sides stays the local object, so it is not stored again. */
export function replaceEntries(local: Entry[], incoming: Entry[]): Replacement {
  const locals = byId(local);
  let removed = local.length;
  let reverted = 0;
  const entries = incoming.map((entry) => {
    const mine = locals.get(entry.id);
    if (!mine) return entry;
    removed--;
    if (mine.updatedAt > entry.updatedAt) reverted++;
    return mine.updatedAt === entry.updatedAt && sameValue(mine, entry) ? mine : entry;
  });
  return { entries, removed, reverted };
}
