import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

export const SAVE_FAILED = "Couldn't save — storage full?";

export function capitalized(word: string): string {
  return word[0].toUpperCase() + word.slice(1);
}

/** Minutes as h:mm. */
export function playTime(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`;
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

export function entryCount(count: number): string {
  return counted(count, "entry", "entries");
}

export function clockTime(moment: Date | string): string {
  return format(moment, "HH:mm");
}

export function shortDate(moment: Date | string): string {
  return format(moment, "d MMM yyyy");
}

export function dayHeading(day: number, today: number): string {
  const date = format(day, isSameYear(day, today) ? "EEEE d MMM" : "EEEE d MMM yyyy");
  return day === today ? `Today · ${date}` : date;
}
