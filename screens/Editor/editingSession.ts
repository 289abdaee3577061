import { randomUUID } from "expo-crypto";
import debounce from "lodash.debounce";
import { changeStored, useStored } from "@/hooks/useStored";
import { afterAutoSave, afterDiscard, afterSave, type Journal } from "@/journal/edits";
import type { Entry } from "@/journal/entry";
import { blankForm, formOf, sameForm, type EntryForm } from "@/journal/form";

const DRAFT_DELAY_MS = 1000;
/** Under two seconds, to leave the write itself some time. */
const DRAFT_MAX_WAIT_MS = 1900;

/** Everything that one opening of the editor writes. */
interface EditingSession {
  original: Entry | null;
  opening: EntryForm;
  restored: boolean;
  isDirty(form: EntryForm): boolean;
  isOver(): boolean;
  changed(form: EntryForm): void;
  /** Writes a waiting draft now. */
  flush(): void;
  /** These two resolve with whether they ended the session. */
  save(entry: Entry): Promise<boolean>;
  discard(): Promise<boolean>;
}

export function startEditing(entryId: string | null, onWritten: (succeeded: boolean) => void): EditingSession {
  const { entries, draft: held } = useStored.getState();
  const draft = held?.entryId === entryId ? held : null;
  const original = draft ? draft.original : (entries.find(({ id }) => id === entryId) ?? null);
  const clean = original ? formOf(original) : blankForm(draft?.fields.id ?? randomUUID(), Date.now());
  const opening = draft?.fields ?? clean;
  let latest = opening;
  let over = false;

  async function write(edit: (journal: Journal) => Journal): Promise<boolean> {
    const succeeded = await changeStored(edit).then(
      () => true,
      () => false,
    );
    onWritten(succeeded);
    return succeeded;
  }

  const dropDraft = (journal: Journal): Journal => afterDiscard(journal, clean.id);

  const writeDraftSoon = debounce(
    () => {
      const next = { entryId, fields: latest, original, savedAt: new Date().toISOString() };
      if (sameForm(latest, clean)) void write(dropDraft);
      else if (useStored.getState().settings.autoSave) void write((journal) => afterAutoSave(journal, next));
    },
    DRAFT_DELAY_MS,
    { maxWait: DRAFT_MAX_WAIT_MS },
  );

  // Writes keep their order, so once the waiting one is cancelled no draft can land after this.
  async function end(edit: (journal: Journal) => Journal): Promise<boolean> {
    if (over) return false;
    over = true;
    writeDraftSoon.cancel();
    over = await write(edit);
    return over;
  }

  return {
    original,
    opening,
    restored: draft !== null,
    isDirty: (form) => !sameForm(form, clean),
    isOver: () => over,
    changed(form) {
      latest = form;
      if (!over) writeDraftSoon();
    },
    flush: () => writeDraftSoon.flush(),
    // Saving an untouched entry must not make it look newer to a later Merge.
    save: (entry) => end(sameForm(latest, clean) ? dropDraft : (journal) => afterSave(journal, entry)),
    discard: () => end(dropDraft),
  };
}
