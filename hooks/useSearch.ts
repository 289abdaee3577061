import debounce from "lodash.debounce";
import { create } from "zustand";
import { NO_FILTER, type Filter, type Sort } from "@/search/filter";

const DEBOUNCE_MS = 250;

interface SearchState {
  /** The text in the field, which runs ahead of `filter.keyword` while the player types. */
  typed: string;
  filter: Filter;
  sort: Sort;
}

export const useSearch = create<SearchState>(() => ({ typed: "", filter: NO_FILTER, sort: "best" }));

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

export function changeSort(sort: Sort): void {
  commitKeyword();
  useSearch.setState({ sort });
}
