import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { showDialog, showAlert } from "@/hooks/useDialogs";
import { markJustSaved } from "@/hooks/useJustSaved";
import { useSettings } from "@/hooks/useSettings";
import { isBlank, readForm, sameForm, type EntryForm, type FormErrors } from "@/journal/form";
import { haptics } from "@/services/haptics";
import { warnBeforeUnload } from "@/services/unloadWarning";
import { beginEdit, type EditTransaction } from "./editTransaction";

export type ChangeForm = (edit: Partial<EntryForm> | ((form: EntryForm) => EntryForm)) => void;

interface Editor {
  form: EntryForm;
  errors: FormErrors;
  /** How many times Save has been refused for an error. */
  refusals: number;
  /** Whether the form carries on from a draft. */
  restored: boolean;
  /** Why the last write failed, or null. */
  writeFailure: unknown;
  change: ChangeForm;
  startFresh: () => Promise<void>;
  save: () => Promise<void>;
}

/** The player can always leave, and is told what could not be undone. */
function reportKept(edit: EditTransaction): void {
  const { changes, draft } = edit.kept();
  const kept = [
    changes && "The changes that were auto-saved are still in the entry.",
    draft && "The draft is still there, as it was last saved.",
  ].filter(Boolean);
  if (kept.length > 0) showAlert("Couldn't discard everything — storage full?", kept.join(" "));
}

export function useEditor(entryId: string | null): Editor {
  const navigation = useNavigation();
  const { autoSave } = useSettings();
  const [writeFailure, setWriteFailure] = useState<unknown>(null);
  const [edit] = useState(() => beginEdit(entryId, setWriteFailure));
  const [form, setForm] = useState(edit.restored ?? edit.clean);
  const [restored, setRestored] = useState(edit.restored !== null);
  const [refusals, setRefusals] = useState(0);

  // A draft that is emptied by hand is gone, and with it the day on which it was begun.
  if (restored && entryId === null && isBlank(form)) {
    setRestored(false);
    if (!form.timeChosen) setForm({ ...form, occurredAt: edit.clean.occurredAt });
  }

  useEffect(() => edit.changed(form), [edit, form]);

  useEffect(() => {
    const onLeave = AppState.addEventListener("change", (state) => state !== "active" && edit.flush());
    return () => {
      onLeave.remove();
      void edit.flush().then((written) => written || reportKept(edit));
    };
  }, [edit]);

  const dirty = !sameForm(form, edit.clean);
  const atRisk = dirty && (!autoSave || writeFailure !== null);
  useEffect(() => (atRisk ? warnBeforeUnload() : undefined), [atRisk]);

  // Without auto-save, only Discard removes a draft that was emptied.
  const leftover = !autoSave && edit.restored !== null && form !== edit.clean;
  usePreventRemove(dirty || leftover, async ({ data }) => {
    if (edit.isOver()) return navigation.dispatch(data.action);
    const confirmed = await showDialog({
      title: "Discard changes?",
      message: entryId ? "The entry goes back to how it was when you opened it." : "This entry hasn't been saved.",
      choices: [{ id: "discard", label: "Discard", destructive: true }],
      dismiss: "Keep editing",
    });
    if (!confirmed) return;
    const undone = await edit.discard();
    navigation.dispatch(data.action);
    if (!undone) reportKept(edit);
  });

  const allErrors = readForm(form).errors;

  async function save(): Promise<void> {
    if (edit.isOver()) return;
    const valid = Object.keys(allErrors).length === 0;
    if (!valid) setRefusals(refusals + 1);
    const saved = valid && (await edit.save(form));
    haptics.outcome(saved ? "Success" : "Error");
    if (!saved) return;
    markJustSaved(edit.entryId);
    if (navigation.isFocused()) navigation.goBack();
  }

  async function startFresh(): Promise<void> {
    setForm(edit.clean);
    setRestored(false);
    setRefusals(0);
    await edit.rollBack();
  }

  return {
    form,
    // A limit shows as soon as it is passed, but a field is not called empty before Save is tried.
    errors: {
      ...allErrors,
      title: refusals > 0 || form.title.trim() ? allErrors.title : undefined,
      game: refusals > 0 || form.game.trim() ? allErrors.game : undefined,
    },
    refusals,
    restored,
    writeFailure,
    change: (patch) => setForm((before) => (typeof patch === "function" ? patch(before) : { ...before, ...patch })),
    startFresh,
    save,
  };
}
