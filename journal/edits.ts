import type { Backup } from "./backup";
import { waitingDraft, type Draft, type Journal } from "./draft";
import { entrySchema, type Entry } from "./entry";
import { changedFields, readForm, type EntryForm, type FieldValues } from "./form";
import { mergeEntries, withEntry, withoutEntry } from "./order";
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

function unless(draft: Draft | null, isStale: (id: string) => boolean): Draft | null {
  return draft && isStale(draft.fields.id) ? null : draft;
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
    draft: unless(draft, (id) => id === edit.form.id),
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

export function afterDelete({ entries, draft }: Journal, deletedId: string): Journal {
  return { entries: withoutEntry(entries, deletedId), draft: unless(draft, (id) => id === deletedId) };
}

export function afterMerge({ entries, draft }: Journal, backup: Backup): Journal {
  const merged = mergeEntries(entries, backup.entries);
  return { entries: merged.entries, draft: unless(draft, (id) => merged.updatedIds.has(id)) };
}

/** A draft of a new entry survives, since it touches nothing that the file brings. */
export function afterReplace({ draft }: Journal, backup: Backup): Journal {
  return { entries: backup.entries, draft: draft?.original ? null : draft };
}
