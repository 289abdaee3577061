import { waitingDraft, type Journal } from "./draft";
import { entrySchema, type Entry } from "./entry";
import { changedFields, readForm, type EntryForm, type FieldValues } from "./form";
import { withEntry } from "./order";
import { revise, stampAfter, type UndoLog } from "./revision";

/** One opening of the editor. */
export interface Edit {
  entryId: string;
  /** The entry as it was when the editor opened, or null for a new one. */
  opened: Entry | null;
  form: EntryForm;
  log: UndoLog;
}

export interface Edited extends Journal {
  log: UndoLog;
}

/** The valid values in which the form differs from the entry. */
function validChanges(form: EntryForm, entry: Entry): Partial<FieldValues> {
  const { values } = readForm(form);
  const fields = changedFields(form, entry).filter((field) => field in values);
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

/** Revises the edited entry, unless it is new or gone, and drops the form's own draft. */
function withChanges({ entries, draft }: Journal, edit: Edit, changes: Partial<FieldValues>, now: number): Edited {
  const stored = edit.opened && entries.find(({ id }) => id === edit.entryId);
  const { entry, log } = stored ? revise(stored, changes, edit.log, now) : { entry: null, log: edit.log };
  return {
    entries: entry && entry !== stored ? withEntry(entries, entry) : entries,
    draft: draft?.fields.id === edit.form.id ? null : draft,
    log,
  };
}

/** Stores a valid form. An entry that was deleted elsewhere while it was being edited comes back. */
export function afterSave(journal: Journal, edit: Edit, now: number): Edited {
  const { entryId, opened, form } = edit;
  const revised = withChanges(journal, edit, opened ? validChanges(form, opened) : {}, now);
  if (opened && journal.entries.some(({ id }) => id === entryId)) return revised;
  const updatedAt = opened ? stampAfter(opened, now) : new Date(now).toISOString();
  const stamps = { createdAt: opened?.createdAt ?? updatedAt, updatedAt };
  const entry = entrySchema.parse({ ...readForm(form).values, id: entryId, ...stamps });
  return { ...revised, entries: withEntry(journal.entries, entry) };
}

/** Stores each valid field of an existing entry in place. The draft keeps the rest, with any tag not yet entered. */
export function afterAutoSave(journal: Journal, edit: Edit, now: number): Edited {
  const { opened, form } = edit;
  const changes = opened ? validChanges({ ...form, tagText: "" }, opened) : {};
  const revised = withChanges(journal, edit, changes, now);
  const original = opened && { ...opened, ...changes };
  const draft = { entryId: opened?.id ?? null, fields: form, original, savedAt: new Date(now).toISOString() };
  return { ...revised, draft: waitingDraft({ entries: revised.entries, draft }) ?? revised.draft };
}

/** Undoes what this opening of the editor has stored, and drops its draft. */
export function afterDiscard(journal: Journal, edit: Edit, now: number): Edited {
  return withChanges(journal, edit, {}, now);
}

/** Takes the entries that an import leads to. A draft stays only if it was waiting before, and still is. */
export function afterImport(journal: Journal, entries: Entry[]): Journal {
  return { entries, draft: waitingDraft({ entries, draft: waitingDraft(journal) }) };
}
