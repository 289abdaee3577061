import * as fc from "fast-check";
import { newestFirst } from "@/journal/order";
import { planReminders } from "@/journal/reminders";
import { anEntry } from "../support/samples.mjs";

/** How many times a plan fires on the local day `days` after `now`, if the app stays closed. */
function firings(plan, now, days) {
  const due = new Date(now);
  due.setDate(due.getDate() + days);
  due.setHours(20, 0, 0, 0);
  const fires = (day) => day.repeat === "daily" || day.weekday === due.getDay() || day.at === due.getTime();
  return due > now ? plan.filter(fires).length : 0;
}

beforeEach(() => setTimeZone("Europe/Berlin"));

test("a session at 19:00 silences tonight and no other night, across clock changes", () => {
  const now = Date.parse("2026-03-27T19:00");
  const plan = planReminders([anEntry({ at: now })], "20:00", now);
  expect(Array.from({ length: 400 }, (_, days) => firings(plan, now, days))).toEqual([0, ...Array(399).fill(1)]);
});

test.each([
  ["no entry", [], "19:00"],
  ["only a quest", [{ at: "2026-03-27T10:00", type: "quest" }], "19:00"],
  ["only a Planned session", [{ at: "2026-03-27T10:00", status: "planned" }], "19:00"],
  ["yesterday's session", [{ at: "2026-03-26T23:59" }], "19:00"],
  ["a session once the reminder's time has passed", [{ at: "2026-03-27T10:00" }], "20:01"],
])("with %s, one daily reminder does", (_, list, time) => {
  expect(planReminders(list.map(anEntry), "20:00", Date.parse(`2026-03-27T${time}`))).toEqual([{ repeat: "daily" }]);
});

test("any plan fits iOS, skips the days with sessions, and never runs dry", () =>
  fc.assert(
    fc.property(fc.subarray([0, 1, 2, 3, 4, 5, 6]), fc.integer({ min: 18, max: 24 }), (played, date) => {
      const now = new Date(2026, 9, date, 9).getTime();
      const list = played.map((days) => anEntry({ at: new Date(2026, 9, date + days, 8) })).sort(newestFirst);
      const plan = planReminders(list, "20:00", now);
      expect(plan.length).toBeLessThanOrEqual(64);
      for (let days = 0; days < 63; days++)
        expect(firings(plan, now, days)).toBe(played.slice(0, 6).includes(days) ? 0 : 1);
      expect(plan.some(({ repeat }) => repeat !== "never")).toBe(true);
    }),
  ));
