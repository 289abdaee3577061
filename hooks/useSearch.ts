import debounce from "lodash.debounce";
import { create } from "zustand";
import { NO_FILTER, type Filter } from "@/search/filter";
import type { RecentFilter } from "@/search/recents/recent";
import type { Sort } from "@/search/sort";
import { noteApplied, noteNewSearch } from "./useRecents";

const DEBOUNCE_MS = 250;

interface SearchState {
  /** The text in the field, which runs ahead of `filter.keyword` while the player types. */
  typed: string;
  filter: Filter;
  sort: Sort;
  /** The filter that the player last used, by Enter or by scrolling. Enter may come before its results do. */
  used: Filter | null;
}

export const useSearch = create<SearchState>(() => ({ typed: "", filter: NO_FILTER, sort: "best", used: null }));

const catchUpSoon = debounce(commitKeyword, DEBOUNCE_MS);

/** Acts at once, taking along whatever has been typed so far. */
export function changeFilter(patch: Partial<Filter>): void {
  catchUpSoon.cancel();
  useSearch.setState((state) => {
    const filter = { ...state.filter, keyword: state.typed, ...patch };
    return {
      typed: filter.keyword,
      filter: JSON.stringify(filter) === JSON.stringify(state.filter) ? state.filter : filter,
    };
  });
}

export function typeKeyword(typed: string): void {
  useSearch.setState({ typed });
  catchUpSoon();
}

/** Searches for what has been typed, without waiting for the pause. */
export function commitKeyword(): void {
  changeFilter({});
}

export function markUsed(): void {
  useSearch.setState((state) => (state.used === state.filter ? state : { used: state.filter }));
}

export function changeSort(sort: Sort): void {
  commitKeyword();
  useSearch.setState({ sort });
}

function replaceSearch(filter: Filter, sort: Sort): void {
  catchUpSoon.cancel();
  useSearch.setState({ typed: filter.keyword, filter, sort });
}

/** Drops the keyword, the filters and the sort, and starts again from `filter`. */
export function startSearch(filter: Partial<Filter> = {}): void {
  noteNewSearch();
  replaceSearch({ ...NO_FILTER, ...filter }, "best");
}

export function applyRecent(recent: RecentFilter): void {
  const { sort, pinned, usedAt, ...filter } = recent;
  noteApplied(recent);
  replaceSearch(filter, sort);
}
