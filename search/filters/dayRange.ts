import { format } from "date-fns/format";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { parseISO } from "date-fns/parseISO";
import { startOfYear } from "date-fns/startOfYear";
import { z } from "zod";
import type { Entry } from "@/journal/entry";
import { firstBefore } from "@/journal/order";
import { shortDate } from "@/utils/text";

const day = z.iso.date().nullable();
export const dayRangeSchema = z.object({ from: day, to: day });
/** Local days as yyyy-MM-dd, with both ends included. A null end is open. */
export type DayRange = z.infer<typeof dayRangeSchema>;

/** Ends that are given in the wrong order still mean the days between them. Null when both are open. */
export function dayRange(from: string | null, to: string | null): DayRange | null {
  if (from === null && to === null) return null;
  return from !== null && to !== null && to < from ? { from: to, to: from } : { from, to };
}

/** Two months, as yyyy-MM, and all between them. */
export function monthRange(one: string, other = one): DayRange {
  const [first, last] = [one, other].sort();
  return { from: `${first}-01`, to: `${last}-${getDaysInMonth(parseISO(last))}` };
}

export function yearRange(year: string): DayRange {
  return monthRange(`${year}-01`, `${year}-12`);
}

/** Whole years and months go by their names. */
export function dayRangeLabel({ from, to }: DayRange): string {
  const date = (iso: string): string => shortDate(parseISO(iso));
  if (from === null) return to === null ? "" : `Up to ${date(to)}`;
  if (to === null) return `From ${date(from)}`;
  const ends = (name: (iso: string) => string): string => [...new Set([from, to].map(name))].join(" – ");
  if (from.endsWith("01-01") && to.endsWith("12-31")) return ends((iso) => iso.slice(0, 4));
  const isWholeMonths = from.endsWith("-01") && to === monthRange(to.slice(0, 7)).to;
  const pattern = from.slice(0, 7) === to.slice(0, 7) ? "MMMM yyyy" : "MMM yyyy";
  return ends(isWholeMonths ? (iso) => format(parseISO(iso), pattern) : date);
}

export function covers(outer: DayRange | null, { from, to }: DayRange): boolean {
  return outer !== null && (outer.from ?? "") <= (from ?? "") && (outer.to ?? "z") >= (to ?? "z");
}

/** The local years that have entries, as yyyy, newest first. */
export function yearsOf(entries: Entry[]): string[] {
  const years: string[] = [];
  for (let at = 0; at < entries.length; at = firstBefore(entries, startOfYear(entries[at].occurredAt).getTime()))
    years.push(format(entries[at].occurredAt, "yyyy"));
  return years;
}
