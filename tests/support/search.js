import { newestFirst } from "@/journal/order";
import { NO_FILTER } from "@/search/filter";
import { emptyIndex, indexEntries, indexText } from "@/search/indexing/searchIndex";
import { resultsOf, searchText } from "@/search/search";
import { finish } from "./finish.mjs";

export const aFilter = (fields) => ({ ...NO_FILTER, ...fields });

export const aRecent = (fields) => aFilter({ sort: "best", pinned: false, usedAt: "", ...fields });
export const someGames = (include, exclude = []) => ({ include, exclude });
export const someTags = (include, { exclude = [], all = false } = {}) => ({ include, exclude, all });

export function indexOf(entries, previous = emptyIndex()) {
  return finish(indexText(finish(indexEntries(previous, [...entries].sort(newestFirst)))));
}

export function search(index, fields, { sort = "best", now = 0 } = {}) {
  const filter = aFilter(fields);
  return resultsOf(searchText(index, filter.keyword), filter, sort, { index, now });
}

/** The rows that Search shows with no further tap. */
export function rowsOf(results) {
  return [...results.matches(60), ...(results.showsClose ? results.closeMatches() : [])];
}
