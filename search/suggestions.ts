import type { Entry } from "@/journal/entry";
import { latestGames } from "@/journal/games";
import { hashtag, tagsByUse } from "@/journal/tags";
import type { Filter } from "./filter";
import type { SearchIndex } from "./indexing/searchIndex";
import { narrowByName } from "./names";
import { passing } from "./search";

const MOST = 4;

/** A game or tag that the keyword seems to mean, and the search in which it takes the keyword's place. */
export interface Suggestion {
  name: string;
  filter: Filter;
  count: number;
}

interface Candidate {
  name: string;
  choose: (filter: Filter) => Filter;
}

const candidatesByJournal = new WeakMap<Entry[], Candidate[]>();

function candidatesOf(entries: Entry[]): Candidate[] {
  const candidates = candidatesByJournal.get(entries) ?? [
    ...latestGames(entries).map(({ name }) => ({ name, choose: (filter: Filter) => ({ ...filter, game: name }) })),
    ...tagsByUse(entries, "").map((tag) => ({
      name: hashtag(tag),
      choose: (filter: Filter) => ({ ...filter, tags: [...new Set([...filter.tags, tag])] }),
    })),
  ];
  candidatesByJournal.set(entries, candidates);
  return candidates;
}

export function suggestionsFor(index: SearchIndex, filter: Filter, now: number): Suggestion[] {
  if (filter.keyword.trim() === "") return [];
  return narrowByName(candidatesOf(index.entries), filter.keyword, { strict: true })
    .slice(0, MOST)
    .map(({ name, choose }) => {
      const chosen = choose({ ...filter, keyword: "" });
      return { name, filter: chosen, count: passing(index, index.docs, chosen, now).length };
    })
    .filter(({ count }) => count > 0);
}
