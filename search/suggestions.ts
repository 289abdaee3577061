import type { Entry } from "@/journal/entry";
import { latestGames } from "@/journal/games";
import { hashtag, tagsByUse } from "@/journal/tags";
import { applyFilter } from "./applyFilter";
import { NO_FILTER, type Filter } from "./filter";
import type { Scope } from "./filters/group";
import { withName } from "./filters/selection";
import { corpusOfNames, searchNames } from "./names";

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
    ...latestGames(entries).map(({ name }) => ({
      name,
      choose: (filter: Filter) => ({ ...filter, games: withName(NO_FILTER.games, "include", name) }),
    })),
    ...tagsByUse(entries, "").map((tag) => ({
      name: hashtag(tag),
      choose: (filter: Filter) => ({ ...filter, tags: withName(filter.tags, "include", tag) }),
    })),
  ];
  candidatesByJournal.set(entries, candidates);
  return candidates;
}

/** Does now what the first keyword would otherwise have to. */
export function prepareSuggestions(entries: Entry[]): void {
  corpusOfNames(candidatesOf(entries));
}

export function suggestionsFor(filter: Filter, scope: Scope): Suggestion[] {
  const { entries, docs } = scope.index;
  if (filter.keyword.trim() === "") return [];
  return searchNames(candidatesOf(entries), filter.keyword, { strict: true })
    .slice(0, MOST)
    .map(({ name, choose }) => {
      const chosen = choose({ ...filter, keyword: "" });
      return { name, filter: chosen, count: applyFilter(docs, chosen, scope).docs.length };
    })
    .filter(({ count }) => count > 0);
}
