import { z } from "zod";
import { entryShape, type Entry } from "./entry";
import { changedFields, formOf, formSchema, INPUTS, isBlank, type EntryForm } from "./form";

export const draftSchema = z.object({
  entryId: z.string().nullable(),
  fields: formSchema,
  /** The edited entry as the editor had stored it. What `fields` says beyond this is the unfinished part. */
  original: entryShape.nullable(),
  savedAt: z.string(),
});

export type Draft = z.infer<typeof draftSchema>;

/** The entries with the draft: every edit changes the two together, so that neither outlives the other. */
export interface Journal {
  entries: Entry[];
  draft: Draft | null;
}

/** The form that the draft reopens as. Null when there is no draft, or it holds nothing beyond the stored entry. */
export function draftForm({ entries, draft }: Journal): EntryForm | null {
  if (!draft) return null;
  const { fields, original } = draft;
  if (!original) return isBlank(fields) ? null : fields;
  const entry = entries.find(({ id }) => id === original.id);
  if (!entry) return null;
  const unfinished = changedFields(fields, original).flatMap((field) => INPUTS[field]);
  const form = { ...formOf(entry), ...Object.fromEntries(unfinished.map((input) => [input, fields[input]])) };
  return unfinished.length > 0 && changedFields(form, entry).length > 0 ? form : null;
}

/** The draft, if it is worth coming back to. */
export function waitingDraft(journal: Journal): Draft | null {
  return draftForm(journal) && journal.draft;
}

export function draftTitle({ fields, original }: Draft): string {
  return original?.title ?? ([...fields.title.trim()].slice(0, 80).join("") || "Untitled");
}
