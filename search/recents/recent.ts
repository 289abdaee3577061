import { z } from "zod";
import { activeGroups, filterSchema, NO_FILTER } from "../filter";
import { SORTS } from "../sort";

/** As version 1.0.0 stored it: one game, and a list of tags. */
const firstFormSchema = z.looseObject({ game: z.string().nullable(), tags: z.array(z.string()).default([]) });

function upgraded(stored: unknown): unknown {
  const old = firstFormSchema.safeParse(stored).data;
  if (!old) return stored;
  return {
    ...old,
    games: { ...NO_FILTER.games, include: old.game === null ? [] : [old.game] },
    tags: { ...NO_FILTER.tags, include: old.tags },
  };
}

export const recentSchema = z.preprocess(
  upgraded,
  filterSchema.extend({ sort: z.enum(SORTS).default("best"), pinned: z.boolean().default(false), usedAt: z.string() }),
);
export type RecentFilter = z.infer<typeof recentSchema>;

/** Without the groups that are off, so that the whole list is usually small enough for one write. */
export function compactRecent(recent: RecentFilter): Partial<RecentFilter> {
  const { keyword, sort, pinned, usedAt } = recent;
  return {
    keyword,
    ...Object.fromEntries(activeGroups(recent).map((name) => [name, recent[name]])),
    sort,
    pinned,
    usedAt,
  };
}
