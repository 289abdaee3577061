import { z } from "zod";
import { filterSchema, groupsKey, isEmptyFilter, type Filter } from "./filter";
import { keywordKey } from "./parse";
import { fold } from "./text/fold";

const KEPT = 5;
/** A keyword that is deleted down to this length is on its way out, and is not a search. */
const LEFTOVER = 2;

export const recentSchema = filterSchema.extend({ usedAt: z.string() });
export type RecentFilter = z.infer<typeof recentSchema>;

/** How the search in progress got its slot among the recent filters. */
export interface Trail {
  /** The list from before this search, which every refinement starts from again. Null between searches. */
  before: RecentFilter[] | null;
  /** The search at its fullest, which deleting the keyword falls back to. */
  peak: RecentFilter | null;
}

export const NO_TRAIL: Trail = { before: null, peak: null };

export interface Recents {
  list: RecentFilter[];
  trail: Trail;
}

const tidy = (keyword: string): string => keyword.trim().replace(/\s+/g, " ");

/** Equal for filters that differ only in case, spacing and chip order. */
export function recentKey(filter: Filter): string {
  return groupsKey(filter) + keywordKey(filter.keyword);
}

function without(list: RecentFilter[], filter: Filter): RecentFilter[] {
  return list.filter((other) => recentKey(other) !== recentKey(filter));
}

function onTop(list: RecentFilter[], recent: RecentFilter): RecentFilter[] {
  return [recent, ...without(list, recent)].slice(0, KEPT);
}

function stamped(filter: Filter, now: number): RecentFilter {
  return { ...filter, keyword: tidy(filter.keyword), usedAt: new Date(now).toISOString() };
}

/** Whether typing at one place turns `shorter` into `longer`. */
function growsInto(shorter: string, longer: string): boolean {
  let same = 0;
  while (same < shorter.length && shorter[same] === longer[same]) same++;
  return shorter.length <= longer.length && longer.endsWith(shorter.slice(same));
}

/** Folded and decomposed, so that a Hangul syllable or a kana still being composed counts as its own start. */
const keystrokes = ({ keyword }: Filter): string => tidy(fold(keyword)).normalize("NFD");

/** Notes that `filter` is on screen. It takes the slot of the search that it refines, or a new one. */
export function afterShowing(
  { list, trail: { before, peak } }: Recents,
  filter: Filter,
  found: boolean,
  now: number,
): Recents {
  const typed = keystrokes(filter);
  const fullest = peak ? keystrokes(peak) : "";
  const shortened = typed !== "" && typed !== fullest && growsInto(typed, fullest);

  if (peak && (isEmptyFilter(filter) || !(shortened || growsInto(fullest, typed)))) {
    const ended = { list: before ? onTop(before, peak) : list, trail: NO_TRAIL };
    return afterShowing(ended, filter, found, now);
  }
  if (!found || isEmptyFilter(filter)) return { list, trail: { before, peak } };

  const recent = stamped(filter, now);
  const start = before ?? list;
  const fallback = peak && shortened && groupsKey(peak) === groupsKey(filter) ? peak : recent;
  return { list: onTop(start, typed.length <= LEFTOVER ? fallback : recent), trail: { before: start, peak: fallback } };
}

/** Ends the search on `filter` because the player used it: Enter, or opening a result. */
export function afterUsing(recents: Recents, filter: Filter, found: boolean, now: number): Recents {
  const shown = afterShowing(recents, filter, found, now);
  return found && !isEmptyFilter(filter)
    ? afterApplying(shown.trail.before ?? shown.list, filter, now)
    : afterLeaving(shown);
}

export function afterApplying(list: RecentFilter[], filter: Filter, now: number): Recents {
  const recent = stamped(filter, now);
  return { list: onTop(list, recent), trail: { before: null, peak: recent } };
}

/** Ends the search, leaving its slot as it is. */
export function afterLeaving({ list, trail }: Recents): Recents {
  return { list, trail: { before: null, peak: trail.before ? (list[0] ?? null) : trail.peak } };
}

export function afterRemoving({ list }: Recents, filter: Filter): Recents {
  return { list: without(list, filter), trail: NO_TRAIL };
}
