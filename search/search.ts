import type { Entry } from "@/journal/entry";
import { applyFilter } from "./applyFilter";
import { isActive, type Filter, type GroupName } from "./filter";
import type { Scope } from "./filters/group";
import type { Doc, SearchIndex } from "./indexing/searchIndex";
import { sortDocs, type Sort } from "./sort";
import { TextSearch } from "./textSearch";
import { totalsOf, type Totals } from "./totals";

/** With fewer matches than this, close matches show unasked. */
const FEW = 5;

/** Only matches are in the count, the totals and the options' counts. */
export interface Results extends Totals {
  count: number;
  /** The keyword's matches that pass every other group, over which this one's options are counted. */
  eligibleFor(name: GroupName): Doc[];
  /** The first `limit` matches. */
  matches(limit: number): Entry[];
  /** The entries that pass the filters and come close to the keyword, best first. */
  closeMatches(): Entry[];
  showsClose: boolean;
}

const entriesOf = (docs: Doc[]): Entry[] => docs.map(({ entry }) => entry);

/** Words need the text to have been indexed. The other filters are ready sooner. */
export function canAnswer({ corpus }: SearchIndex, filter: Filter): boolean {
  return corpus !== null || (filter.keyword.trim() === "" && !isActive(filter, "without"));
}

/** Parses and finds. It is apart from the rest so that a change of filter reuses it. Null without a keyword. */
export function searchText({ corpus }: SearchIndex, keyword: string): TextSearch<Doc> | null {
  return corpus && keyword.trim() !== "" ? new TextSearch(corpus, keyword) : null;
}

/** Filters and ranks. */
export function resultsOf(text: TextSearch<Doc> | null, filter: Filter, sort: Sort, scope: Scope): Results {
  const { docs, eligibleFor } = applyFilter(text?.matches.docs ?? scope.index.docs, filter, scope);
  return {
    ...totalsOf(docs),
    count: docs.length,
    eligibleFor,
    matches: (limit) =>
      entriesOf(text && sort === "best" ? text.rankMatches(docs, limit) : sortDocs(docs, sort, limit)),
    closeMatches: () => (text ? entriesOf(text.rankClose(applyFilter(text.close.candidates, filter, scope).docs)) : []),
    showsClose: docs.length === 0 || (docs.length < FEW && !text?.isOneWord(docs)),
  };
}
