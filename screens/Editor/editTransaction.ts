import { randomUUID } from "expo-crypto";
import debounce from "lodash.debounce";
import { changeStored, useStored } from "@/hooks/useStored";
import { draftForm, waitingDraft, type Journal } from "@/journal/draft";
import { afterAutoSave, afterDiscard, afterSave, type Edit, type Edited } from "@/journal/edits";
import { blankForm, formOf, readForm, type EntryForm } from "@/journal/form";
import { EMPTY_LOG } from "@/journal/revision";
import { createQueue } from "@/utils/queue";

const DRAFT_DELAY_MS = 1000;
/** Under two seconds, to leave the write itself some time. */
const DRAFT_MAX_WAIT_MS = 1900;

/** Everything that one opening of the editor writes. Each write resolves with whether it succeeded. */
export interface EditTransaction {
  /** The id of the entry, which a new one has from its Save on. */
  entryId: string;
  /** The stored entry as a form, or a blank one. */
  clean: EntryForm;
  restored: EntryForm | null;
  isOver(): boolean;
  changed(form: EntryForm): void;
  /** Writes now what is waiting, or has failed. */
  flush(): Promise<boolean>;
  /** Undoes all that was written, and drops the draft.  */
  rollBack(): Promise<boolean>;
  save(form: EntryForm): Promise<boolean>;
  /** Rolls back, and ends also when that fails. */
  discard(): Promise<boolean>;
  /** What of this edit is stored. */
  kept(): { changes: boolean; draft: boolean };
}

type Rule = (journal: Journal, edit: Edit, now: number) => Edited;

const invalidFields = (form: EntryForm): string[] => Object.keys(readForm(form).errors);

/** Opens on an entry, or on a new one for null. `onWritten` gets null after a write that succeeded. */
export function beginEdit(id: string | null, onWritten: (failure: unknown) => void): EditTransaction {
  const stored = useStored.getState();
  const opened = stored.entries.find((entry) => entry.id === id) ?? null;
  const restored = stored.draft?.entryId === id ? draftForm(stored) : null;
  // Not the id of a restored form, which another browser tab may have restored and saved too.
  const entryId = opened?.id ?? randomUUID();
  const clean = opened ? formOf(opened) : blankForm(restored?.id ?? entryId, Date.now());
  const oneAtATime = createQueue();
  let form = restored ?? clean;
  let log = EMPTY_LOG;
  let unwritten = false;
  let over = false;

  function write(rule: Rule): Promise<boolean> {
    const typed = form;
    writeDraftSoon.cancel();
    unwritten = false;
    return oneAtATime(async () => {
      let next = log;
      const failure: unknown = await changeStored((journal) => {
        const { log: after, ...changes } = rule(journal, { entryId, opened, form: typed, log }, Date.now());
        next = after;
        return changes;
      }).then(
        () => null,
        (error) => error,
      );
      if (failure === null) log = next;
      else unwritten = true;
      onWritten(failure);
      return failure === null;
    });
  }

  async function flush(): Promise<boolean> {
    return unwritten && !over && useStored.getState().settings.autoSave ? write(afterAutoSave) : true;
  }

  const writeDraftSoon = debounce(flush, DRAFT_DELAY_MS, { maxWait: DRAFT_MAX_WAIT_MS });

  return {
    entryId,
    clean,
    restored,
    isOver: () => over,
    changed(next) {
      if (next === form) return;
      const invalidBefore = invalidFields(form);
      form = next;
      unwritten = true;
      // The 200 that was stored on the way to 2000 leaves the entry at once.
      if (opened && invalidFields(form).some((field) => !invalidBefore.includes(field))) void flush();
      else writeDraftSoon();
    },
    flush,
    rollBack: () => write(afterDiscard),
    // Writes keep their order, so no draft can land after either of these.
    async save(final) {
      form = final;
      over = true;
      over = await write(afterSave);
      return over;
    },
    discard() {
      over = true;
      return write(afterDiscard);
    },
    kept: () => ({
      changes: Object.keys(log.written).length > 0,
      draft: waitingDraft(useStored.getState())?.fields.id === form.id,
    }),
  };
}
