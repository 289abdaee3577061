import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import type { Entry } from "./entry";
import { firstBefore } from "./order";

/** The first instant of the local day that holds `time`. */
export function dayStart(time: number): number {
  return startOfDay(time).getTime();
}

/** The first instant of the local day `days` calendar days away from `time`. */
export function shiftDay(time: number, days: number): number {
  // From noon, which no clock change pushes into another day.
  return startOfDay(addDays(new Date(time).setHours(12), days)).getTime();
}

export function entriesOn(entries: Entry[], day: number): Entry[] {
  return entries.slice(firstBefore(entries, shiftDay(day, 1)), firstBefore(entries, dayStart(day)));
}

/** Consecutive local days, ending today or yesterday, that each have a session longer than zero. */
export function streakDays(entries: Entry[], now: number): number {
  let streak = 0;
  let counted = shiftDay(now, 1);
  let needed = shiftDay(now, -1);
  for (let at = firstBefore(entries, counted); at < entries.length; at++) {
    const entry = entries[at];
    if (entry.type !== "session" || entry.durationMin === 0) continue;
    const time = Date.parse(entry.occurredAt);
    if (time >= counted) continue;
    if (time < needed) break;
    counted = streak === 0 ? dayStart(time) : needed;
    needed = dayStart(counted - 1);
    streak++;
  }
  return streak;
}
