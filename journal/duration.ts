import { LIMITS } from "./entry";

const WHOLE = /^\d*$/;
const DECIMAL = /^(\d*)[.,](\d*)$/;
const CLOCK = /^(\d*):([0-5]?\d)?$/;

function hoursInMinutes(typed: string): number {
  const clock = CLOCK.exec(typed);
  if (clock) return 60 * Number(clock[1]) + Number(clock[2] ?? 0);
  const decimal = DECIMAL.exec(typed);
  if (decimal) return Math.round(60 * Number(`0${decimal[1]}.${decimal[2]}`));
  return WHOLE.test(typed) ? 60 * Number(typed) : NaN;
}

/** The sum of the two boxes in minutes, or NaN. Hours may be 2, 1.5, 1,5 or 1:30, and an empty box is zero. */
export function parseDuration(typed: { hours: string; minutes: string }): number {
  const [hours, minutes] = [typed.hours, typed.minutes].map((box) => box.normalize("NFKC").trim());
  const total = hoursInMinutes(hours) + (WHOLE.test(minutes) ? Number(minutes) : NaN);
  // Enough digits make Infinity, which should be refused as too long like any other.
  return Math.min(total, LIMITS.durationMin + 1);
}
