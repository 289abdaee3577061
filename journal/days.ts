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
  const text = (time: number): string => new Date(time).toISOString();
  let streak = 0;
  // The next session must be dated from `needed` up to `counted`. As text, so that no entry's date is parsed.
  let day = shiftDay(now, -1);
  let needed = text(day);
  let counted = text(shiftDay(now, 1));
  const today = text(dayStart(now));
  for (let at = 0; at < entries.length; at++) {
    const { occurredAt, type, durationMin } = entries[at];
    if (occurredAt >= counted) continue;
    if (occurredAt < needed) break;
    if (type !== "session" || durationMin === 0) continue;
    streak++;
    if (occurredAt >= today) counted = today;
    else {
      counted = needed;
      day = dayStart(day - 1);
      needed = text(day);
    }
  }
  return streak;
}
