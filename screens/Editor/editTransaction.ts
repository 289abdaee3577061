import { randomUUID } from "expo-crypto";
import debounce from "lodash.debounce";
import { changeStored, useStored } from "@/hooks/useStored";
import { draftForm, type Journal } from "@/journal/draft";
import { afterAutoSave, afterDiscard, afterSave, type Edit, type Edited } from "@/journal/edits";
import { blankForm, formOf, readForm, type EntryForm } from "@/journal/form";
import { EMPTY_LOG } from "@/journal/revision";
import { createQueue } from "@/utils/queue";

const DRAFT_DELAY_MS = 1000;
/** Under two seconds, to leave the write itself some time. */
const DRAFT_MAX_WAIT_MS = 1900;

/** Everything that one opening of the editor writes. */
export interface EditTransaction {
  /** The id of the entry, which a new one has from its Save on. */
  entryId: string;
  /** The stored entry as a form, or a blank one. */
  clean: EntryForm;
  restored: EntryForm | null;
  isOver(): boolean;
  changed(form: EntryForm): void;
  /** Writes now what is waiting, or has failed. */
  flush(): void;
  /** Undoes all that was written, and drops the draft. These three resolve with whether they succeeded. */
  rollBack(): Promise<boolean>;
  save(form: EntryForm): Promise<boolean>;
  discard(): Promise<boolean>;
}

type Rule = (journal: Journal, edit: Edit, now: number) => Edited;

const invalidFields = (form: EntryForm): string[] => Object.keys(readForm(form).errors);

/** Opens on an entry, or on a new one for null. */
export function beginEdit(id: string | null, onWritten: (succeeded: boolean) => void): EditTransaction {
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
      const succeeded = await changeStored((journal) => {
        const { log: after, ...changes } = rule(journal, { entryId, opened, form: typed, log }, Date.now());
        next = after;
        return changes;
      }).then(
        () => true,
        () => false,
      );
      if (succeeded) log = next;
      else unwritten = true;
      onWritten(succeeded);
      return succeeded;
    });
  }

  function flush(): void {
    if (unwritten && !over && useStored.getState().settings.autoSave) void write(afterAutoSave);
  }

  const writeDraftSoon = debounce(flush, DRAFT_DELAY_MS, { maxWait: DRAFT_MAX_WAIT_MS });

  // Writes keep their order, so no draft can land after this.
  async function end(rule: Rule): Promise<boolean> {
    if (over) return false;
    over = true;
    over = await write(rule);
    return over;
  }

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
      if (opened && invalidFields(form).some((field) => !invalidBefore.includes(field))) flush();
      else writeDraftSoon();
    },
    flush,
    rollBack: () => write(afterDiscard),
    save(final) {
      form = final;
      return end(afterSave);
    },
    discard: () => end(afterDiscard),
  };
}
