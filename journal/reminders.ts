import { entriesOn, shiftDay } from "./days";
import { isPlayedSession, type Entry } from "./entry";

/** iOS keeps no more pending notifications than this. */
const MAX_PENDING = 64;
const WEEK = [0, 1, 2, 3, 4, 5, 6];

/** A reminder every day, every week (0 is Sunday), or once. */
export type ReminderDay = { repeat: "daily" } | { repeat: "weekly"; weekday: number } | { repeat: "never"; at: number };

export function hourAndMinute(time: string): { hour: number; minute: number } {
  const [hour, minute] = time.split(":").map(Number);
  return { hour, minute };
}

/**
 * The days on which to remind, leaving out those of the coming week that already have a played session.
 * A repeating trigger cannot skip once, so such a weekday gets dated reminders for the weeks after it.
 * At least one weekday always repeats, so the plan never runs out.
 */
export function planReminders(entries: Entry[], time: string, now: number): ReminderDay[] {
  const { hour, minute } = hourAndMinute(time);
  const dueIn = (days: number): number => new Date(shiftDay(now, days)).setHours(hour, minute);
  const week = WEEK.map((day) => (dueIn(0) > now ? day : day + 1));
  const hasSession = (day: number): boolean => entriesOn(entries, shiftDay(now, day)).some(isPlayedSession);
  const quiet = week.filter(hasSession).slice(0, WEEK.length - 1);
  if (quiet.length === 0) return [{ repeat: "daily" }];

  const plan = week
    .filter((day) => !quiet.includes(day))
    .map((day): ReminderDay => ({ repeat: "weekly", weekday: new Date(shiftDay(now, day)).getDay() }));
  for (let weeks = 1; plan.length + quiet.length <= MAX_PENDING; weeks++) {
    for (const day of quiet) plan.push({ repeat: "never", at: dueIn(day + 7 * weeks) });
  }
  return plan;
}
