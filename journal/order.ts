import type { Entry } from "./entry";

/** The order in which entries are held and stored. Every other rule relies on it. */
export function newestFirst(a: Entry, b: Entry): number {
  if (a.occurredAt !== b.occurredAt) return a.occurredAt > b.occurredAt ? -1 : 1;
  if (a.createdAt !== b.createdAt) return a.createdAt > b.createdAt ? -1 : 1;
  return a.id < b.id ? -1 : a.id > b.id ? 1 : 0;
}

/** Binary search for the first item that passes a test which all later ones pass too. */
export function firstWhere<Item>(items: Item[], passes: (item: Item) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(items[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The position of the newest entry dated before `time`. */
export function firstBefore(entries: Entry[], time: number): number {
  return firstWhere(entries, (entry) => Date.parse(entry.occurredAt) < time);
}

export function withoutEntry(entries: Entry[], id: string): Entry[] {
  const next = entries.slice();
  const at = next.findIndex((entry) => entry.id === id);
  if (at >= 0) next.splice(at, 1);
  return next;
}

/** Adds the entry, or replaces the one with its id. */
export function withEntry(entries: Entry[], entry: Entry): Entry[] {
  const next = withoutEntry(entries, entry.id);
  next.splice(
    firstWhere(next, (other) => newestFirst(entry, other) < 0),
    0,
    entry,
  );
  return next;
}
