import { z } from "zod";
import { DEFAULT_STATUS, entrySchema, entryShape, LIMITS, type Entry, type EntryType } from "./entry";

/** What the editor holds: the fields as typed, valid or not. */
export const formSchema = entryShape.omit({ durationMin: true, createdAt: true, updatedAt: true }).extend({
  occurredAt: z.string(),
  hours: z.string(),
  minutes: z.string(),
  /** A tag that is typed but not yet entered. */
  tagText: z.string(),
  /** Once the player has picked a status, a change of type leaves it alone. */
  statusChosen: z.boolean(),
});

export type EntryForm = z.infer<typeof formSchema>;
export type FormField = "title" | "game" | "occurredAt" | "durationMin" | "tags" | "notes";
export type FormErrors = Partial<Record<FormField, string>>;

export const draftSchema = z.object({
  entryId: z.string().nullable(),
  fields: formSchema,
  /** The edited entry as it was when the editor opened, which Discard puts back. */
  original: entryShape.nullable(),
  savedAt: z.string(),
});

export type Draft = z.infer<typeof draftSchema>;

export function blankForm(id: string, now: number): EntryForm {
  return {
    id,
    type: "session",
    title: "",
    game: "",
    status: DEFAULT_STATUS.session,
    statusChosen: false,
    occurredAt: new Date(now).toISOString(),
    hours: "",
    minutes: "",
    tags: [],
    tagText: "",
    notes: "",
  };
}

export function formOf({ durationMin, createdAt, updatedAt, ...fields }: Entry): EntryForm {
  const hours = String(Math.floor(durationMin / 60));
  return { ...fields, hours, minutes: String(durationMin % 60), tagText: "", statusChosen: true };
}

export function withType(form: EntryForm, type: EntryType): EntryForm {
  return { ...form, type, status: form.statusChosen ? form.status : DEFAULT_STATUS[type] };
}

/** The typed duration in minutes; NaN unless each box is empty or holds a whole number. */
export function typedDuration({ hours, minutes }: EntryForm): number {
  const whole = (typed: string): number => {
    const digits = typed.normalize("NFKC").trim();
    return /^\d*$/.test(digits) ? Math.min(Number(digits), LIMITS.durationMin + 1) : NaN;
  };
  return whole(hours) * 60 + whole(minutes);
}

function typedTags({ tags, tagText }: EntryForm): string[] {
  return tagText.trim() ? [...tags, tagText] : tags;
}

/** Turns the typed tag into a chip. One that breaks a rule stays in the box, where its error shows. */
export function withTagEntered(form: EntryForm): EntryForm {
  const tags = entrySchema.shape.tags.safeParse(typedTags(form));
  return tags.success ? { ...form, tags: tags.data, tagText: "" } : form;
}

export function sameForm(a: EntryForm, b: EntryForm): boolean {
  const keys = formSchema.keyof().options.filter((key) => key !== "statusChosen");
  return keys.every((key) => JSON.stringify(a[key]) === JSON.stringify(b[key]));
}

/** The entry that the form describes, or the first error of each field. */
export function readForm(form: EntryForm, original: Entry | null, now: number): { entry?: Entry; errors: FormErrors } {
  const durationMin = typedDuration(form);
  const stamp = new Date(now).toISOString();
  const parsed = entrySchema.safeParse({
    ...form,
    durationMin,
    tags: typedTags(form),
    createdAt: original?.createdAt ?? stamp,
    updatedAt: stamp,
  });
  if (parsed.success) return { entry: parsed.data, errors: {} };
  const errors: FormErrors = {};
  for (const { path, message } of parsed.error.issues) errors[path[0] as FormField] ??= message;
  if (Number.isNaN(durationMin)) errors.durationMin = "Use whole numbers for hours and minutes";
  if (errors.occurredAt) errors.occurredAt = "Pick a whole date and time, in a year from 1000 to 9999";
  return { errors };
}
