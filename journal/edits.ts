import type { Backup } from "./backup";
import type { Entry } from "./entry";
import { readForm, type Draft } from "./form";
import { mergeEntries, withEntry, withoutEntry } from "./order";

/** The entries with the draft: every edit changes the two together, so that neither outlives the other. */
export interface Journal {
  entries: Entry[];
  draft: Draft | null;
}

/** Writes over an entry, but never brings back one that is gone. */
function inPlace(entries: Entry[], entry: Entry | null | undefined): Entry[] {
  const held = entry && entries.find(({ id }) => id === entry.id);
  return held && held !== entry ? withEntry(entries, entry) : entries;
}

function unless(draft: Draft | null, isStale: (id: string) => boolean): Draft | null {
  return draft && isStale(draft.fields.id) ? null : draft;
}

export function afterSave({ entries, draft }: Journal, entry: Entry): Journal {
  return { entries: withEntry(entries, entry), draft: unless(draft, (id) => id === entry.id) };
}

/** Keeps the draft, and updates an existing entry once the form is valid. */
export function afterAutoSave(journal: Journal, draft: Draft): Journal {
  const { original, fields, savedAt } = draft;
  if (!original) return { entries: journal.entries, draft };
  return { entries: inPlace(journal.entries, readForm(fields, original, Date.parse(savedAt)).entry), draft };
}

/** Drops the draft of the form with this id, and puts its entry back as it was. */
export function afterDiscard({ entries, draft }: Journal, id: string): Journal {
  return draft?.fields.id === id ? { entries: inPlace(entries, draft.original), draft: null } : { entries, draft };
}

export function afterDelete({ entries, draft }: Journal, deletedId: string): Journal {
  return { entries: withoutEntry(entries, deletedId), draft: unless(draft, (id) => id === deletedId) };
}

export function afterMerge({ entries, draft }: Journal, backup: Backup): Journal {
  const merged = mergeEntries(entries, backup.entries);
  return {
    entries: merged.entries,
    draft: unless(draft, (id) => merged.updatedIds.has(id) || (!draft?.original && holds(backup, id))),
  };
}

/** A draft of a new entry survives, since it touches nothing that the file brings. */
export function afterReplace({ draft }: Journal, backup: Backup): Journal {
  return { entries: backup.entries, draft: unless(draft, (id) => draft?.original != null || holds(backup, id)) };
}

function holds({ entries }: Backup, id: string): boolean {
  return entries.some((entry) => entry.id === id);
}
