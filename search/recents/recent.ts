import { z } from "zod";
import { filterSchema, NO_FILTER } from "../filter";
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
