import { newestFirst } from "@/journal/order";
import { emptyIndex, indexEntries, indexText } from "@/search/indexing/searchIndex";
import { resultsOf, searchText } from "@/search/search";
import { aFilter } from "./builders";
import { finish } from "./finish.mjs";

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
