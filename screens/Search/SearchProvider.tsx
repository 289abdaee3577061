import { createContext, useContext, useMemo, type ReactNode } from "react";
import { useIndexOnScreen, useToday } from "@/hooks/useOnScreen";
import { useSearch } from "@/hooks/useSearch";
import type { Filter } from "@/search/filter";
import type { Scope } from "@/search/filters/group";
import type { Doc } from "@/search/indexing/searchIndex";
import { canAnswer, resultsOf, searchText, type Results } from "@/search/search";
import type { Sort } from "@/search/sort";
import type { TextSearch } from "@/search/textSearch";

/** A search with its answer. */
export interface AnsweredSearch {
  scope: Scope;
  text: TextSearch<Doc> | null;
  filter: Filter;
  sort: Sort;
  results: Results;
}

const SearchContext = createContext<AnsweredSearch | null>(null);

/** The current search. Null while the journal is being indexed. */
export function useAnsweredSearch(): AnsweredSearch | null {
  return useContext(SearchContext);
}

/** Answers the search once for the whole screen. Only the parts that read the answer render again when it changes. */
export default function SearchProvider({ children }: { children: ReactNode }) {
  const now = useToday();
  const index = useIndexOnScreen((state) => state.index);
  const filter = useSearch((state) => state.filter);
  const sort = useSearch((state) => state.sort);
  const { keyword } = filter;

  // Two steps, so that a chip reuses the keyword's matches.
  const text = useMemo(() => index && searchText(index, keyword), [index, keyword]);
  const search = useMemo(() => {
    if (!index || !canAnswer(index, filter)) return null;
    const scope = { index, now };
    return { scope, text, filter, sort, results: resultsOf(text, filter, sort, scope) };
  }, [index, text, filter, sort, now]);
  return <SearchContext value={search}>{children}</SearchContext>;
}
