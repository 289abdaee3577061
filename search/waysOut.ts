import { applyFilter } from "./applyFilter";
import { foundWords } from "./close/foundWords";
import { activeGroups, groupLabel, NO_FILTER, type Filter, type GroupName } from "./filter";
import type { Scope } from "./filters/group";
import type { Doc } from "./indexing/searchIndex";
import { keywordKey } from "./parse";
import { isFiller } from "./text/fillers";
import type { TextSearch } from "./textSearch";

const MOST_LOOSENINGS = 3;
/** How many of the best close matches each lend their words to a new keyword, within the filters and beyond them. */
const MOST_REWORDINGS = 2;

/** A search near a fruitless one, and how many entries it finds. */
export interface WayOut {
  filter: Filter;
  /** The groups that it does without. */
  dropped: GroupName[];
  count: number;
}

/** The ways to let some of these documents in by dropping groups, none of which could be spared. The fewest come first. */
function loosenings(docs: Doc[], filter: Filter, scope: Scope): WayOut[] {
  const { groups, faults } = applyFilter(docs, filter, scope);
  const failing = new Array<number>(1 << groups.length).fill(0);
  if (groups.length === 0) failing[0] = docs.length;
  else for (let at = 0; at < docs.length; at++) failing[faults[at]]++;
  const sets = failing.flatMap((count, set) => (count > 0 ? [set] : []));
  return sets
    .filter((set) => sets.every((other) => other === set || (other & set) !== other))
    .map((set) => {
      const dropped = groups.filter((_, bit) => set & (1 << bit));
      const emptied = Object.fromEntries(dropped.map((group) => [group, NO_FILTER[group]]));
      return { filter: { ...filter, ...emptied }, dropped, count: failing[set] };
    })
    .sort((a, b) => a.dropped.length - b.dropped.length || b.count - a.count);
}

/** The keyword as the best close matches have it: respelled, and without the words that they lack. */
function rewordings(text: TextSearch<Doc>, filter: Filter, scope: Scope): string[] {
  const { terms, hits, candidates } = text.close;
  const pools = new Set([applyFilter(candidates, filter, scope).docs, candidates]);
  const keywords = [...pools]
    .flatMap((pool) => text.rankClose(pool).slice(0, MOST_REWORDINGS))
    .map(({ slot }) => foundWords(text.corpus.text, terms, hits, slot))
    .filter((words) => !words.every(isFiller))
    .map((words) => [...new Set(words)].join(" "));
  return [...new Set(keywords)].filter((keyword) => keyword !== keywordKey(filter.keyword));
}

/** What to offer when a search finds nothing. Its work is bounded: one more search for each of four rewordings at most. */
export function waysOut(text: TextSearch<Doc> | null, filter: Filter, scope: Scope): WayOut[] {
  const { docs } = scope.index;
  const asTyped = loosenings(text?.matches.docs ?? docs, filter, scope).slice(0, MOST_LOOSENINGS);
  if (!text) return asTyped;
  const reworded = rewordings(text, filter, scope).flatMap((keyword) =>
    loosenings(text.retyped(keyword).matches.docs, { ...filter, keyword }, scope).slice(0, 1),
  );
  const count = activeGroups(filter).length > 0 ? applyFilter(docs, filter, scope).docs.length : 0;
  return [
    ...asTyped,
    ...reworded.filter(({ dropped }) => dropped.length === 0 || asTyped.length === 0),
    ...(count > 0 ? [{ filter: { ...filter, keyword: "" }, dropped: [], count }] : []),
  ];
}

export function wayOutLabel({ filter: { keyword }, dropped }: WayOut, fruitless: Filter): string {
  const gone = dropped.map((name) => groupLabel(fruitless, name)).join(" and ");
  if (keyword === fruitless.keyword) return `Ignore ${gone}`;
  return keyword === "" ? "Ignore the keyword" : `Try “${keyword}”${gone && `, ignoring ${gone}`}`;
}
