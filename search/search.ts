import type { Entry } from "@/journal/entry";
import { activeGroups, type Filter, type Sort } from "./filter";
import type { Doc, SearchIndex } from "./indexing/searchIndex";
import { narrow, type Counts } from "./narrow";
import { sortDocs } from "./sort";
import { TextSearch } from "./textSearch";

/** With fewer matches than this, close matches show unasked. */
const FEW = 5;

/** Only matches are in the count, the totals and the options' counts. */
export interface Results {
  count: number;
  playedMin: number;
  plannedMin: number;
  counts: Counts;
  /** The first `limit` matches. */
  matches(limit: number): Entry[];
  /** The entries that pass the filters and come close to the keyword, best first. */
  closeMatches(): Entry[];
  showsClose: boolean;
}

const entriesOf = (docs: Doc[]): Entry[] => docs.map(({ entry }) => entry);

/** Parses and finds. It is apart from the rest so that a change of filter reuses it. Null without a keyword. */
export function searchText({ corpus }: SearchIndex, keyword: string): TextSearch<Doc> | null {
  return corpus && keyword.trim() !== "" ? new TextSearch(corpus, keyword) : null;
}

export function passing(index: SearchIndex, docs: Doc[], filter: Filter, now: number): Doc[] {
  return activeGroups(filter).length === 0 ? docs : narrow(index, docs, filter, now).docs;
}

/** Filters and ranks. */
export function resultsOf(
  index: SearchIndex,
  text: TextSearch<Doc> | null,
  filter: Filter,
  sort: Sort,
  now: number,
): Results {
  const { docs, playedMin, plannedMin, counts } = narrow(index, text?.matches.docs ?? index.docs, filter, now);
  return {
    count: docs.length,
    playedMin,
    plannedMin,
    counts,
    matches: (limit) =>
      entriesOf(text && sort === "best" ? text.rankMatches(docs, limit) : sortDocs(docs, sort, limit)),
    closeMatches: () => (text ? entriesOf(text.rankClose(passing(index, text.close.candidates, filter, now))) : []),
    showsClose: docs.length === 0 || (docs.length < FEW && !text?.isOneWord(docs)),
  };
}
