import { startOfMonth } from "date-fns/startOfMonth";
import { dayStart } from "./days";
import type { Entry } from "./entry";

export type TimelineItem = { kind: "month" | "day"; start: number } | { kind: "entry"; entry: Entry };

/** Puts month and day headers between entries. Local time is worked out once per day, not per entry. */
export function withHeaders(entries: Entry[]): TimelineItem[] {
  const items: TimelineItem[] = [];
  let day = Infinity;
  let month = Infinity;
  for (const entry of entries) {
    const time = Date.parse(entry.occurredAt);
    if (time < month) {
      month = startOfMonth(time).getTime();
      items.push({ kind: "month", start: month });
    }
    if (time < day) {
      day = dayStart(time);
      items.push({ kind: "day", start: day });
    }
    items.push({ kind: "entry", entry });
  }
  return items;
}
