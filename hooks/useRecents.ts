import * as history from "@/search/recents/history";
import type { RecentFilter } from "@/search/recents/recent";
import { useStoredOnScreen } from "./useOnScreen";
import { changeStored } from "./useStored";

let trail = history.NO_TRAIL;

export function useRecents(): RecentFilter[] {
  return useStoredOnScreen((state) => state.recentFilters);
}

function step(rule: (before: history.History, now: number) => history.History): void {
  changeStored(({ recentFilters }) => {
    const next = rule({ list: recentFilters, trail }, Date.now());
    trail = next.trail;
    return { recentFilters: next.list };
    // A full disk must not interrupt a search; the next entry that is saved will say so.
  }).catch(() => undefined);
}

export function noteShown(search: history.SortedFilter, found: boolean): void {
  step((before, now) => history.afterShowing(before, search, found, now));
}

export function noteUsed(): void {
  step(history.afterUsing);
}

export function noteOpened(): void {
  step(history.afterOpening);
}

export function noteApplied(recent: RecentFilter): void {
  step((before, now) => history.afterApplying(before, recent, now));
}

/** What is shown next is a search of its own, whatever was on screen before. */
export function noteNewSearch(): void {
  step(({ list }) => ({ list, trail: history.NO_TRAIL }));
}

export function removeRecent(recent: RecentFilter): void {
  step((before) => history.afterRemoving(before, recent));
}

export function pinRecent(recent: RecentFilter, pinned: boolean): void {
  step((before) => history.afterPinning(before, recent, pinned));
}
