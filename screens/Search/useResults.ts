import { useIsFocused } from "@react-navigation/native";
import { useEffect, useLayoutEffect, useMemo, useRef } from "react";
import { canAnswer, prepareSearch, useCatalog } from "@/hooks/useCatalog";
import { useEntries, useOnScreen, useToday } from "@/hooks/useOnScreen";
import { noteLeft, noteShown } from "@/hooks/useRecents";
import { useSearch } from "@/hooks/useSearch";
import type { Catalog } from "@/search/catalog";
import { NO_FILTER, type Filter, type Sort } from "@/search/filter";
import { parseKeyword } from "@/search/keyword";
import { matchKeyword } from "@/search/match";
import { narrow, type Results } from "@/search/results";

const catalogStore = useCatalog;

export interface Query {
  catalog: Catalog;
  filter: Filter;
  sort: Sort;
  today: number;
  /** Null while the journal is being prepared for search. */
  results: Results | null;
}

/** The results of the current search, which it also keeps among the recent filters. */
export function useResults(): Query {
  const focused = useIsFocused();
  const entries = useEntries();
  const today = useToday();
  const catalog = useOnScreen(catalogStore, (state) => state.catalog);
  const filter = useSearch((state) => state.filter);
  const sort = useSearch((state) => state.sort);
  const { keyword } = filter;
  const ready = useOnScreen(catalogStore, ({ stage }) => canAnswer(stage, keyword));

  // Before the frame is drawn, so that an edit shows at once on return.
  useLayoutEffect(() => {
    if (focused) prepareSearch();
  }, [focused, entries]);

  // Two steps, so that a chip reuses the keyword's matches.
  const matches = useMemo(
    () => (ready ? matchKeyword(catalog, parseKeyword(keyword)) : null),
    [ready, catalog, keyword],
  );
  const results = useMemo(
    () => matches && narrow(catalog, matches, filter, sort, today),
    [catalog, matches, filter, sort, today],
  );

  const showing = focused && ready && catalog.entries === entries;
  const found = results !== null && results.count > 0;
  const noted = useRef(NO_FILTER);
  useEffect(() => {
    if (!showing || noted.current === filter) return;
    noted.current = filter;
    noteShown(filter, found);
  }, [showing, filter, found]);
  useEffect(() => (focused ? noteLeft : undefined), [focused]);

  return { catalog, filter, sort, today, results };
}
