import { z } from "zod";
import { dayStart } from "./days";
import { parseDuration } from "./duration";
import { DEFAULT_STATUS, entrySchema, entryShape, type Entry, type EntryType } from "./entry";
import { splitTags } from "./tags";

/** What the editor holds: the fields as typed, valid or not. */
export const formSchema = entryShape.omit({ durationMin: true, createdAt: true, updatedAt: true }).extend({
  occurredAt: z.string(),
  hours: z.string(),
  minutes: z.string(),
  /** Tags that are typed but not yet entered. */
  tagText: z.string(),
  /** Once the player has picked a status, a change of type leaves it alone. */
  statusChosen: z.boolean(),
  /** False while the time is still the moment at which the form was opened. */
  timeChosen: z.boolean().default(false),
});

export type EntryForm = z.infer<typeof formSchema>;

/** The fields of an entry that the player edits, from the top of the editor down, with the inputs of each. */
export const INPUTS = {
  type: ["type"],
  title: ["title"],
  game: ["game"],
  durationMin: ["hours", "minutes"],
  status: ["status"],
  occurredAt: ["occurredAt"],
  tags: ["tags", "tagText"],
  notes: ["notes"],
} satisfies Record<Exclude<keyof Entry, "id" | "createdAt" | "updatedAt">, (keyof EntryForm)[]>;

export type FormField = keyof typeof INPUTS;
export const FORM_FIELDS = Object.keys(INPUTS) as FormField[];
export type FieldValues = Pick<Entry, FormField>;
export type FormErrors = Partial<Record<FormField, string>>;

export function blankForm(id: string, now: number): EntryForm {
  return {
    id,
    type: "session",
    title: "",
    game: "",
    status: DEFAULT_STATUS.session,
    statusChosen: false,
    occurredAt: new Date(now).toISOString(),
    timeChosen: false,
    hours: "",
    minutes: "",
    tags: [],
    tagText: "",
    notes: "",
  };
}

export function formOf({ durationMin, createdAt, updatedAt, ...fields }: Entry): EntryForm {
  const hours = String(Math.floor(durationMin / 60));
  return { ...fields, hours, minutes: String(durationMin % 60), tagText: "", statusChosen: true, timeChosen: true };
}

/** Whether nothing is typed into the form, whatever its pickers show. */
export function isBlank({ title, game, hours, minutes, tags, tagText, notes }: EntryForm): boolean {
  return [title, game, hours, minutes, ...tags, tagText, notes].every((text) => text.trim() === "");
}

export function withType(form: EntryForm, type: EntryType): EntryForm {
  return { ...form, type, status: form.statusChosen ? form.status : DEFAULT_STATUS[type] };
}

function typedTags({ tags, tagText }: EntryForm): string[] {
  return [...tags, ...splitTags(tagText).filter(Boolean)];
}

/**
 * Turns the typed tags into chips, with a `suggestion` in place of the last one.
 * Tags that break a rule stay in the box, where the error shows.
 */
export function withTagsEntered(form: EntryForm, suggestion?: string): EntryForm {
  const typed = typedTags(form);
  const tags = entrySchema.shape.tags.safeParse(suggestion ? [...typed.slice(0, -1), suggestion] : typed);
  return tags.success ? { ...form, tags: tags.data, tagText: "" } : form;
}

/** When a session began that ends at the form's untouched time, if that was before midnight. */
export function startBeforeMidnight(form: EntryForm): string | null {
  const { durationMin } = readForm(form).values;
  if (form.timeChosen || form.type !== "session" || !durationMin) return null;
  const end = Date.parse(form.occurredAt);
  const start = end - 60_000 * durationMin;
  return start < dayStart(end) ? new Date(start).toISOString() : null;
}

export function sameValue(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

export function sameForm(a: EntryForm, b: EntryForm): boolean {
  return FORM_FIELDS.every((field) => INPUTS[field].every((input) => sameValue(a[input], b[input])));
}

/** The value of each field that is valid, and the first error of each that is not. */
export function readForm(form: EntryForm): { values: Partial<FieldValues>; errors: FormErrors } {
  const typed = { ...form, durationMin: parseDuration(form), tags: typedTags(form) };
  const values: Partial<FieldValues> = {};
  const errors: FormErrors = {};
  for (const field of FORM_FIELDS) {
    const { data, error } = entrySchema.shape[field].safeParse(typed[field]);
    if (error) errors[field] = error.issues[0].message;
    else Object.assign(values, { [field]: data });
  }
  if (Number.isNaN(typed.durationMin)) errors.durationMin = "Give hours like 2, 1.5 or 1:30, and whole minutes";
  if (errors.occurredAt) errors.occurredAt = "Pick a whole date and time, in a year from 1000 to 9999";
  return { values, errors };
}

/** The fields in which the form says something else than the entry, valid or not. */
export function changedFields(form: EntryForm, entry: Entry): FormField[] {
  const { values } = readForm(form);
  return FORM_FIELDS.filter((field) => !sameValue(values[field], entry[field]));
}
