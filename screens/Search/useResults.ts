import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, useRef } from "react";
import { useEntries, useOnScreen, useToday } from "@/hooks/useOnScreen";
import { noteLeft, noteShown } from "@/hooks/useRecents";
import { useSearch } from "@/hooks/useSearch";
import { useSearchIndex } from "@/hooks/useSearchIndex";
import { NO_FILTER, type Filter, type Sort } from "@/search/filter";
import type { Doc, SearchIndex } from "@/search/indexing/searchIndex";
import { resultsOf, searchText, type Results } from "@/search/search";
import type { TextSearch } from "@/search/textSearch";

const indexStore = useSearchIndex;

/** A search with its answer. */
export interface Answered {
  index: SearchIndex;
  text: TextSearch<Doc> | null;
  filter: Filter;
  sort: Sort;
  today: number;
  results: Results;
}

/** The current search, which it also keeps among the recent filters. Null while the journal is being indexed. */
export function useResults(): Answered | null {
  const focused = useIsFocused();
  const entries = useEntries();
  const today = useToday();
  const index = useOnScreen(indexStore, (state) => state.index);
  const filter = useSearch((state) => state.filter);
  const sort = useSearch((state) => state.sort);
  const { keyword } = filter;

  // Two steps, so that a chip reuses the keyword's matches.
  const text = useMemo(() => index && searchText(index, keyword), [index, keyword]);
  const answered = useMemo(() => {
    if (!index || (!text && filter.keyword.trim() !== "")) return null;
    return { index, text, filter, sort, today, results: resultsOf(index, text, filter, sort, today) };
  }, [index, text, filter, sort, today]);

  const showing = focused && answered?.index.entries === entries;
  const found = answered !== null && answered.results.count > 0;
  const noted = useRef(NO_FILTER);
  useEffect(() => {
    if (!showing || noted.current === filter) return;
    noted.current = filter;
    noteShown(filter, found);
  }, [showing, filter, found]);
  useEffect(() => (focused ? noteLeft : undefined), [focused]);

  return answered;
}
