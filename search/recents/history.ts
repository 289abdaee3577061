import { filterKey, isEmptyFilter, NO_FILTER, type Filter } from "../filter";
import type { Sort } from "../sort";
import { holds } from "./growth";
import type { RecentFilter } from "./recent";

const MOST_RECENT = 5;
export const MOST_PINNED = 10;

export type SortedFilter = Filter & { sort: Sort };

/** The recent filter that the search on screen may rewrite. */
interface Slot {
  recent: RecentFilter;
  /** The twin that it replaced or the oldest that it evicted, and where that stood. */
  displaced: { recent: RecentFilter; at: number } | null;
  opened: boolean;
}

/** What one running app remembers of the search on its screen. It is never stored. */
export interface Trail {
  shown: SortedFilter;
  slot: Slot | null;
}

export interface History {
  /** Newest first, pinned or not. */
  list: RecentFilter[];
  trail: Trail;
}

export const NO_TRAIL: Trail = { shown: { ...NO_FILTER, sort: "best" }, slot: null };

function indexOfTwin(list: RecentFilter[], filter: Filter): number {
  const key = filterKey(filter);
  return list.findIndex((other) => filterKey(other) === key);
}

const withoutIndex = (list: RecentFilter[], index: number): RecentFilter[] => list.filter((_, at) => at !== index);

/** Where the unpinned ones stand. */
const unpinned = (list: RecentFilter[]): number[] => list.flatMap(({ pinned }, at) => (pinned ? [] : at));

function trimmed(list: RecentFilter[]): RecentFilter[] {
  const surplus = unpinned(list).slice(MOST_RECENT);
  return list.filter((_, at) => !surplus.includes(at));
}

/** The list as it was before the slot was taken. A slot that is no longer there, as after a Clear, restores nothing. */
function givenBack(list: RecentFilter[], slot: Slot | null): RecentFilter[] {
  const at = slot ? indexOfTwin(list, slot.recent) : -1;
  if (!slot || at < 0 || list[at].pinned || list[at].usedAt !== slot.recent.usedAt) return list;
  const rest = withoutIndex(list, at);
  const { displaced } = slot;
  if (displaced && indexOfTwin(rest, displaced.recent) < 0) rest.splice(displaced.at, 0, displaced.recent);
  return trimmed(rest);
}

/** Saves the search on screen, in its own slot if it has one. A pinned search needs none. */
function saved({ list: before, trail: { shown, slot } }: History, now: number): History {
  const list = givenBack(before, slot);
  const twin = indexOfTwin(list, shown);
  if (list[twin]?.pinned) return { list, trail: { shown, slot: null } };
  const keyword = shown.keyword.trim().replace(/\s+/g, " ");
  const recent = { ...shown, keyword, pinned: false, usedAt: new Date(now).toISOString() };
  const at = twin >= 0 ? twin : (unpinned(list)[MOST_RECENT - 1] ?? -1);
  const displaced = at >= 0 ? { recent: list[at], at } : null;
  return {
    list: [recent, ...withoutIndex(list, at)],
    trail: { shown, slot: { recent, displaced, opened: slot?.opened ?? false } },
  };
}

/**
 * Notes that a search is on screen. One that grew from the last rewrites its slot, and any other starts a new one,
 * except that what is left after taking something away waits until it is used.
 */
export function afterShowing({ list, trail }: History, shown: SortedFilter, found: boolean, now: number): History {
  const grew = holds(shown, trail.shown);
  const shrank = holds(trail.shown, shown);
  const slot = grew ? trail.slot : null;
  const next = { list, trail: { shown, slot } };
  const isOnlySorted = grew && shown.sort !== trail.shown.sort;
  if (isEmptyFilter(shown) || (shrank && !isOnlySorted)) return next;
  if (found) return saved(next, now);
  return slot?.opened ? next : { list: givenBack(list, slot), trail: { shown, slot: null } };
}

/** Notes that the player used the search on screen, which has matches: Enter, or scrolling. */
export function afterUsing(history: History, now: number): History {
  const { shown, slot } = history.trail;
  const isSaved = slot !== null && filterKey(slot.recent) === filterKey(shown) && indexOfTwin(history.list, shown) >= 0;
  return isSaved || isEmptyFilter(shown) ? history : saved(history, now);
}

/** Notes that the player opened a row, which makes even a search with only close matches worth keeping. */
export function afterOpening(history: History, now: number): History {
  const { list, trail } = afterUsing(history, now);
  return { list, trail: { ...trail, slot: trail.slot && { ...trail.slot, opened: true } } };
}

/** An applied recent becomes the newest, and stays when the player refines it. */
export function afterApplying({ list }: History, recent: RecentFilter, now: number): History {
  const { pinned, usedAt, ...shown } = recent;
  const trail = { shown, slot: null };
  // Another tab may have removed it.
  return { list: indexOfTwin(list, recent) < 0 ? list : saved({ list, trail }, now).list, trail };
}

export function afterRemoving({ list, trail }: History, recent: RecentFilter): History {
  return { list: withoutIndex(list, indexOfTwin(list, recent)), trail: { ...trail, slot: null } };
}

export function canPin(list: RecentFilter[]): boolean {
  return list.filter(({ pinned }) => pinned).length < MOST_PINNED;
}

/** An unpinned filter becomes the newest of the five, so that unpinning by mistake does not lose it. */
export function afterPinning(history: History, recent: RecentFilter, pinned: boolean): History {
  const { list, trail } = history;
  const at = indexOfTwin(list, recent);
  if (at < 0 || (pinned && !canPin(list))) return history;
  return { list: trimmed([{ ...list[at], pinned }, ...withoutIndex(list, at)]), trail: { ...trail, slot: null } };
}
