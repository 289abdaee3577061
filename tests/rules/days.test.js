import * as fc from "fast-check";
import { entriesOn, streakDays } from "@/journal/days";
import { newestFirst } from "@/journal/order";
import { dashboardOf } from "@/journal/stats";
import { withHeaders } from "@/journal/timeline";
import { timeSpan } from "@/search/filters/when";
import { entries, instantBetween } from "../support/arbitraries";
import { anEntry } from "../support/samples.mjs";

const journal = (...list) => list.map(anEntry).sort(newestFirst);

/** The local date as a count of days, from the calendar fields alone. */
const dayNumber = (moment) => {
  const date = new Date(moment);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / 86_400_000;
};

test("in Berlin, sessions on 28, 29 and 30 March 2026 are a streak of 3 on the 30th", () => {
  setTimeZone("Europe/Berlin");
  const sessions = journal({ at: "2026-03-28T23:50" }, { at: "2026-03-29T00:10" }, { at: "2026-03-30T23:50" });
  expect(sessions[0].occurredAt).toBe("2026-03-30T21:50:00.000Z");
  expect(
    ["03-30T00:05", "03-31T23:59", "04-01T00:00"].map((now) => streakDays(sessions, Date.parse(`2026-${now}`))),
  ).toEqual([3, 3, 0]);
});

test("a session belongs wholly to the day on which it starts, and only sessions count", () => {
  const list = journal(
    { at: "2026-07-13T23:30", durationMin: 120 },
    { at: "2026-07-14T23:59", durationMin: 95 },
    { at: "2026-07-14T09:00", type: "quest", status: "playing" },
    { at: "2026-07-12T09:00", durationMin: 0 },
    { at: "2026-07-15T00:00" },
  );
  expect(dashboardOf(list, Date.parse("2026-07-14T10:00"))).toMatchObject({ todayMin: 95, activeQuests: 1, streak: 2 });
});

describe.each([
  ["Europe/Berlin", "2026-03-26"],
  ["Europe/Berlin", "2026-10-22"],
  ["America/Los_Angeles", "2026-10-29"],
  ["America/Santiago", "2026-09-03"],
  ["America/Santiago", "2026-04-02"],
  ["America/Havana", "2026-10-29"],
  ["America/Nuuk", "2026-03-26"],
  ["Australia/Lord_Howe", "2026-10-01"],
  ["Asia/Kathmandu", "2026-12-28"],
  ["Pacific/Kiritimati", "2028-02-26"],
])("in %s, in the week from %s", (zone, start) => {
  // Whole quarters of an hour, so that entries often fall exactly on a boundary.
  const moment = fc.nat(7 * 96).map((quarter) => new Date(Date.parse(start) + quarter * 900_000).toISOString());
  const cases = fc.tuple(
    entries({ occurredAt: fc.oneof(moment, instantBetween(start, `${start}T23:59Z`)) }, 25),
    moment.map(Date.parse),
  );
  const holds = (check) =>
    fc.assert(
      fc.property(cases, ([list, now]) => check(list, now)),
      { numRuns: 40 },
    );
  beforeEach(() => setTimeZone(zone));

  test("today and the streak follow calendar days", () =>
    holds((list, now) => {
      expect(entriesOn(list, now)).toEqual(list.filter(({ occurredAt }) => dayNumber(occurredAt) === dayNumber(now)));
      const played = new Set(
        list.filter((one) => one.type === "session" && one.durationMin > 0).map((one) => dayNumber(one.occurredAt)),
      );
      let streak = 0;
      for (let day = dayNumber(now) - (played.has(dayNumber(now)) ? 0 : 1); played.has(day); day--) streak++;
      expect(streakDays(list, now)).toBe(streak);
    }));

  test("each day and month has one header, above its entries", () =>
    holds((list) => {
      const expected = list.flatMap((entry, at) => {
        const [here, above] = [entry, list[at - 1]].map((one) => new Date(one?.occurredAt));
        return [
          ...(here.getMonth() === above.getMonth() ? [] : [`month ${here.getMonth()}`]),
          ...(dayNumber(here) === dayNumber(above) ? [] : [`day ${dayNumber(here)}`]),
          entry.id,
        ];
      });
      const label = ({ kind, start: time, entry }) =>
        entry?.id ?? `${kind} ${kind === "day" ? dayNumber(time) : new Date(time).getMonth()}`;
      expect(withHeaders(list).map(label)).toEqual(expected);
    }));

  test("periods and ranges cover whole local days", () =>
    holds((list, now) => {
      const text = (day) => new Date(day * 86_400_000).toISOString().slice(0, 10);
      const today = dayNumber(now);
      for (const [when, first, last] of [
        ["today", today, today],
        ["last7", today - 6, today],
        ["last30", today - 29, today],
        [{ from: text(today - 1), to: text(today + 1) }, today - 1, today + 1],
      ]) {
        const [from, until] = timeSpan(when, now);
        expect([from - 1, from, until - 1, until].map(dayNumber)).toEqual([first - 1, first, last, last + 1]);
      }
    }));
});
