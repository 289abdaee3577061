import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { formatCount } from "@/journal/formatCount";

export const SAVE_FAILED = "Couldn't save — storage full?";
export const ALLOW_NOTIFICATIONS =
  "Allow notifications for this app in system settings, then turn the switch on again.";

export function capitalized(word: string): string {
  return word[0].toUpperCase() + word.slice(1);
}

/** Minutes as h:mm. */
export function playTime(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`;
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

export function entryCount(count: number): string {
  return counted(count, "entry", "entries");
}

export function clockTime(moment: Date | string, is24Hour: boolean): string {
  return format(moment, is24Hour ? "HH:mm" : "h:mm a");
}

export function shortDate(moment: Date | string): string {
  return format(moment, "d MMM yyyy");
}

/** With its weekday, and its year unless that is this year. */
export function longDate(moment: number | string, today: number): string {
  return format(moment, isSameYear(moment, today) ? "EEEE d MMM" : "EEEE d MMM yyyy");
}

export function dayHeading(day: number, today: number): string {
  return day === today ? `Today · ${longDate(day, today)}` : longDate(day, today);
}
