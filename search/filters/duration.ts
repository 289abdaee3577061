import { z } from "zod";
import { parseDuration } from "@/journal/duration";
import { LIMITS } from "@/journal/entry";
import { formatCount } from "@/journal/formatCount";
import type { FilterGroup } from "./group";

const minutes = z.int().min(0).nullable();
const schema = z.object({ min: minutes, max: minutes });
/** In minutes, with both ends included. */
export type DurationRange = z.infer<typeof schema>;

export const duration: FilterGroup<DurationRange> = {
  schema,
  empty: { min: null, max: null },
  keys: (range) => (["min", "max"] as const).flatMap((end) => (range[end] === null ? [] : `${end} ${range[end]}`)),
  labels({ min, max }) {
    if (min === null) return max === null ? [] : [`Up to ${max} min`];
    return [max === null ? `${min} min or more` : min === max ? `${min} min` : `${min}–${max} min`];
  },

  mark({ min, max }, docs, faults, bit) {
    const least = min ?? 0;
    const most = max ?? Infinity;
    for (let at = 0, end = docs.length; at < end; at++) {
      const { durationMin } = docs[at].entry;
      if (durationMin < least || durationMin > most) faults[at] |= bit;
    }
  },
};

/** The range in two boxes of minutes, or why there is none. An empty box leaves its end open. */
export function parseDurationRange(typed: Record<keyof DurationRange, string>): {
  range: DurationRange;
  error?: string;
} {
  const [min, max] = [typed.min, typed.max].map((box) =>
    box.trim() === ""
      ? null
      : parseDuration(box.includes(":") ? { hours: box, minutes: "" } : { hours: "", minutes: box }),
  );
  const refused = (error: string): { range: DurationRange; error: string } => ({ range: duration.empty, error });
  if ([min, max].some(Number.isNaN)) return refused("Give whole minutes, such as 40.");
  if (Math.max(min ?? 0, max ?? 0) > LIMITS.durationMin)
    return refused(`No entry is longer than ${formatCount(LIMITS.durationMin)} minutes.`);
  return min !== null && max !== null && min > max
    ? refused("The least is more than the most.")
    : { range: { min, max } };
}
