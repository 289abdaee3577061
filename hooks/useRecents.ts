import { NO_FILTER, type Filter } from "@/search/filter";
import * as rules from "@/search/recents";
import { useOnScreen } from "./useOnScreen";
import { changeFilter, useSearch } from "./useSearch";
import { changeStored, useStored } from "./useStored";

const stored = useStored;
let trail = rules.NO_TRAIL;

export function useRecents(): rules.RecentFilter[] {
  return useOnScreen(stored, (state) => state.recentFilters);
}

function step(rule: (recents: rules.Recents) => rules.Recents): void {
  changeStored(({ recentFilters }) => {
    const next = rule({ list: recentFilters, trail });
    trail = next.trail;
    return { recentFilters: next.list };
    // A full disk must not interrupt a search; the next entry that is saved will say so.
  }).catch(() => undefined);
}

export function noteShown(filter: Filter, found: boolean): void {
  step((recents) => rules.afterShowing(recents, filter, found, Date.now()));
}

/** Enter, or opening a result. */
export function noteUsed(filter: Filter, found: boolean): void {
  step((recents) => rules.afterUsing(recents, filter, found, Date.now()));
}

export function noteLeft(): void {
  step(rules.afterLeaving);
}

export function applyRecent({ usedAt, ...filter }: rules.RecentFilter): void {
  step(({ list }) => rules.afterApplying(list, filter, Date.now()));
  changeFilter(filter);
}

export function removeRecent(recent: rules.RecentFilter): void {
  step((recents) => rules.afterRemoving(recents, recent));
}

/** Drops the keyword, the chips and the sort, and starts again from `filter`. */
export function startSearch(filter: Partial<Filter>): void {
  noteLeft();
  changeFilter({ ...NO_FILTER, ...filter });
  useSearch.setState({ sort: "best" });
}

/** For Clear all history: no later step may bring back a filter from before it. */
export function forgetSearch(): void {
  startSearch({});
  step(({ list }) => ({ list, trail: rules.NO_TRAIL }));
}
