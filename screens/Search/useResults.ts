import { useMemo } from "react";
import { useOnScreen, useToday } from "@/hooks/useOnScreen";
import { useSearch } from "@/hooks/useSearch";
import { useSearchIndex } from "@/hooks/useSearchIndex";
import type { Filter } from "@/search/filter";
import type { Scope } from "@/search/filters/group";
import type { Doc } from "@/search/indexing/searchIndex";
import { canAnswer, resultsOf, searchText, type Results } from "@/search/search";
import type { Sort } from "@/search/sort";
import type { TextSearch } from "@/search/textSearch";

const indexStore = useSearchIndex;

/** A search with its answer. */
export interface Answered {
  scope: Scope;
  text: TextSearch<Doc> | null;
  filter: Filter;
  sort: Sort;
  results: Results;
}

/** The current search. Null while the journal is being indexed. */
export function useResults(): Answered | null {
  const now = useToday();
  const index = useOnScreen(indexStore, (state) => state.index);
  const filter = useSearch((state) => state.filter);
  const sort = useSearch((state) => state.sort);
  const { keyword } = filter;

  // Two steps, so that a chip reuses the keyword's matches.
  const text = useMemo(() => index && searchText(index, keyword), [index, keyword]);
  return useMemo(() => {
    if (!index || !canAnswer(index, filter)) return null;
    const scope = { index, now };
    return { scope, text, filter, sort, results: resultsOf(text, filter, sort, scope) };
  }, [index, text, filter, sort, now]);
}
