import { addMonths } from "date-fns/addMonths";
import { addYears } from "date-fns/addYears";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfYear } from "date-fns/startOfYear";
import { z } from "zod";
import { dayStart, shiftDay } from "@/journal/days";
import { firstWhere } from "@/journal/order";
import type { Doc } from "../indexing/searchIndex";
import { dayRangeLabel, dayRangeSchema } from "./dayRange";
import type { CountedGroup } from "./group";

/** From the first instant up to, but not including, the second. */
type Span = [from: number, until: number];

const lastDays =
  (days: number) =>
  (now: number): Span => [shiftDay(now, 1 - days), shiftDay(now, 1)];
const current =
  (startOf: (time: number | Date) => Date, add: (time: number, count: number) => Date) =>
  (now: number): Span => [startOf(now).getTime(), startOf(add(now, 1)).getTime()];

/** The choices that move with today. */
const RELATIVE = {
  today: { label: "Today", span: lastDays(1) },
  last7: { label: "Last 7 days", span: lastDays(7) },
  last30: { label: "Last 30 days", span: lastDays(30) },
  thisMonth: { label: "This month", span: current(startOfMonth, addMonths) },
  thisYear: { label: "This year", span: current(startOfYear, addYears) },
};
export const PERIODS = Object.keys(RELATIVE) as (keyof typeof RELATIVE)[];

const schema = z.union([z.enum(PERIODS), dayRangeSchema]).nullable();
export type When = z.infer<typeof schema>;

export function timeSpan(value: When, now: number): Span {
  if (typeof value === "string") return RELATIVE[value].span(now);
  return [
    value?.from ? dayStart(parseISO(value.from).getTime()) : -Infinity,
    value?.to ? shiftDay(parseISO(value.to).getTime(), 1) : Infinity,
  ];
}

/** The documents are in order of time, so those within a span stand together. */
function stretchOf(docs: Doc[], [from, until]: Span): [start: number, end: number] {
  return [firstWhere(docs, ({ time }) => time < until), firstWhere(docs, ({ time }) => time < from)];
}

export const when: CountedGroup<When, When> = {
  schema,
  empty: null,
  keys(value) {
    if (typeof value === "string") return [value];
    return (["from", "to"] as const).flatMap((end) => (value?.[end] ? `${end} ${value[end]}` : []));
  },
  labels: (value) => (value === null ? [] : [typeof value === "string" ? RELATIVE[value].label : dayRangeLabel(value)]),

  mark(value, docs, faults, bit, { now }) {
    const [start, end] = stretchOf(docs, timeSpan(value, now));
    for (let at = 0; at < start; at++) faults[at] |= bit;
    for (let at = docs.length - 1; at >= end; at--) faults[at] |= bit;
  },

  count:
    (_, docs, { now }) =>
    (option) => {
      const [start, end] = stretchOf(docs, timeSpan(option, now));
      return end - start;
    },
};
