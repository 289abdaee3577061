import { foundWords } from "./close/foundWords";
import { activeGroups, GROUPS, NO_FILTER, type Filter, type Group } from "./filter";
import type { Doc, SearchIndex } from "./indexing/searchIndex";
import { narrow } from "./narrow";
import { keywordKey } from "./parse";
import { passing } from "./search";
import { isFiller } from "./text/fillers";
import type { TextSearch } from "./textSearch";

const MOST_LOOSENINGS = 3;
/** How many of the best close matches each lend their words to a new keyword, within the filters and beyond them. */
const MOST_REWORDINGS = 2;

/** A search near a fruitless one, and how many entries it finds. */
export interface WayOut {
  filter: Filter;
  /** The groups that it does without. */
  dropped: Group[];
  count: number;
}

/** The ways to let some of these documents in by dropping groups, none of which could be spared. The fewest come first. */
function loosenings(index: SearchIndex, docs: Doc[], filter: Filter, now: number): WayOut[] {
  const failing = activeGroups(filter).length === 0 ? [docs.length] : narrow(index, docs, filter, now).failing;
  const sets = failing.flatMap((count, set) => (count > 0 ? [set] : []));
  return sets
    .filter((set) => sets.every((other) => other === set || (other & set) !== other))
    .map((set) => {
      const dropped = GROUPS.filter((_, bit) => set & (1 << bit));
      const emptied = Object.fromEntries(dropped.map((group) => [group, NO_FILTER[group]]));
      return { filter: { ...filter, ...emptied }, dropped, count: failing[set] };
    })
    .sort((a, b) => a.dropped.length - b.dropped.length || b.count - a.count);
}

/** The keyword as the best close matches have it: respelled, and without the words that they lack. */
function rewordings(index: SearchIndex, text: TextSearch<Doc>, filter: Filter, now: number): string[] {
  const { terms, hits, candidates } = text.close;
  const pools = new Set([passing(index, candidates, filter, now), candidates]);
  const keywords = [...pools]
    .flatMap((pool) => text.rankClose(pool).slice(0, MOST_REWORDINGS))
    .map(({ slot }) => foundWords(text.corpus.text, terms, hits, slot))
    .filter((words) => !words.every(isFiller))
    .map((words) => [...new Set(words)].join(" "));
  return [...new Set(keywords)].filter((keyword) => keyword !== keywordKey(filter.keyword));
}

/** What to offer when a search finds nothing. Its work is bounded: one more search for each of four rewordings at most. */
export function waysOut(index: SearchIndex, text: TextSearch<Doc> | null, filter: Filter, now: number): WayOut[] {
  const asTyped = loosenings(index, text?.matches.docs ?? index.docs, filter, now).slice(0, MOST_LOOSENINGS);
  if (!text) return asTyped;
  const reworded = rewordings(index, text, filter, now).flatMap((keyword) =>
    loosenings(index, text.retyped(keyword).matches.docs, { ...filter, keyword }, now).slice(0, 1),
  );
  const count = activeGroups(filter).length > 0 ? passing(index, index.docs, filter, now).length : 0;
  return [
    ...asTyped,
    ...reworded.filter(({ dropped }) => dropped.length === 0 || asTyped.length === 0),
    ...(count > 0 ? [{ filter: { ...filter, keyword: "" }, dropped: [], count }] : []),
  ];
}
