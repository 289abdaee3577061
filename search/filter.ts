import { addYears } from "date-fns/addYears";
import { parseISO } from "date-fns/parseISO";
import { startOfYear } from "date-fns/startOfYear";
import { z } from "zod";
import { shiftDay } from "@/journal/days";
import { ENTRY_TYPES, STATUSES } from "@/journal/entry";
import { gameKey } from "@/journal/games";

export const PERIODS = ["today", "last7", "last30", "thisYear"] as const;
export type Period = (typeof PERIODS)[number];

/** Without a keyword every entry is as good a match as any other, so the best is the newest. */
export const SORTS = ["best", "newest", "oldest", "longest"] as const;
export type Sort = (typeof SORTS)[number];

export const filterSchema = z.object({
  keyword: z.string(),
  types: z.array(z.enum(ENTRY_TYPES)),
  statuses: z.array(z.enum(STATUSES)),
  game: z.string().nullable(),
  tags: z.array(z.string()).default([]),
  /** A period relative to today, or local days with both ends included. */
  when: z
    .union([z.enum(PERIODS), z.object({ from: z.iso.date(), to: z.iso.date() })])
    .nullable()
    .default(null),
});

export type Filter = z.infer<typeof filterSchema>;
export type When = NonNullable<Filter["when"]>;

export const NO_FILTER: Filter = { keyword: "", types: [], statuses: [], game: null, tags: [], when: null };

export const GROUPS = ["types", "statuses", "game", "tags", "when"] as const;
export type Group = (typeof GROUPS)[number];

export function activeGroups(filter: Filter): Group[] {
  return GROUPS.filter((group) => {
    const choice = filter[group];
    return Array.isArray(choice) ? choice.length > 0 : choice !== null;
  });
}

export function isEmptyFilter(filter: Filter): boolean {
  return filter.keyword.trim() === "" && activeGroups(filter).length === 0;
}

/** Equal for filters whose chips are the same, in whatever order they were chosen. */
export function groupsKey({ types, statuses, game, tags, when }: Filter): string {
  const lists = [types, statuses, tags].map((list) => [...list].sort());
  return JSON.stringify([lists, game && gameKey(game), typeof when === "string" ? when : [when?.from, when?.to]]);
}

export function toggled<T>(list: T[], item: T): T[] {
  return list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
}

/** The instants that `when` covers: from the first up to, but not including, the second. */
export function timeSpan(when: When | null, now: number): [number, number] {
  if (when === null) return [-Infinity, Infinity];
  if (when === "thisYear") return [startOfYear(now).getTime(), startOfYear(addYears(now, 1)).getTime()];
  if (typeof when === "object") return [parseISO(when.from).getTime(), shiftDay(parseISO(when.to).getTime(), 1)];
  return [shiftDay(now, 1 - { today: 1, last7: 7, last30: 30 }[when]), shiftDay(now, 1)];
}
