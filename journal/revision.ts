import type { Entry } from "./entry";
import { FORM_FIELDS, sameValue, type FieldValues } from "./form";

const LAST_INSTANT = Date.parse("9999-12-31T23:59:59.999Z");

/** What one opening of the editor has stored in an entry so far, and the values that this replaced. */
export interface UndoLog {
  written: Partial<FieldValues>;
  replaced: Partial<FieldValues>;
}

export const EMPTY_LOG: UndoLog = { written: {}, replaced: {} };

/** The `updatedAt` for a change to `entry`: later than its own, even when that is ahead of this clock. */
export function stampAfter({ updatedAt }: Entry, now: number): string {
  return new Date(Math.min(Math.max(now, Date.parse(updatedAt) + 1), LAST_INSTANT)).toISOString();
}

/**
 * Makes `changes` the whole of what this editor has done to the stored entry. It writes each field that is new or
 * different, and undoes each that is no longer among them. What was changed elsewhere in the meantime stays.
 */
export function revise(
  stored: Entry,
  changes: Partial<FieldValues>,
  { written, replaced }: UndoLog,
  now: number,
): { entry: Entry; log: UndoLog } {
  const entry = { ...stored };
  const log: UndoLog = { written: changes, replaced: {} };
  for (const field of FORM_FIELDS) {
    const isOurs = sameValue(stored[field], written[field]);
    const theirs = isOurs ? replaced[field] : stored[field];
    if (changes[field] === undefined) Object.assign(entry, { [field]: theirs });
    else {
      Object.assign(log.replaced, { [field]: theirs });
      if (!sameValue(changes[field], written[field])) Object.assign(entry, { [field]: changes[field] });
    }
  }
  return { entry: sameValue(entry, stored) ? stored : { ...entry, updatedAt: stampAfter(stored, now) }, log };
}
