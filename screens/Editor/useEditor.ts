import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { markJustSaved } from "@/hooks/useJustSaved";
import { ask } from "@/hooks/useQuestion";
import { readForm, type EntryForm, type FormErrors } from "@/journal/form";
import { haptics } from "@/services/haptics";
import { startEditing } from "./editingSession";

interface Editor {
  form: EntryForm;
  errors: FormErrors;
  /** How many times Save has been refused for an error. */
  refusals: number;
  restored: boolean;
  writeFailed: boolean;
  change: (edit: Partial<EntryForm> | ((form: EntryForm) => EntryForm)) => void;
  save: () => Promise<void>;
}

export function useEditor(entryId: string | null): Editor {
  const navigation = useNavigation();
  const [writeFailed, setWriteFailed] = useState(false);
  const [session] = useState(() => startEditing(entryId, (succeeded) => setWriteFailed(!succeeded)));
  const [form, setForm] = useState(session.opening);
  const [refusals, setRefusals] = useState(0);

  useEffect(() => {
    if (form !== session.opening) session.changed(form);
  }, [session, form]);

  useEffect(() => {
    const onLeave = AppState.addEventListener("change", (state) => state !== "active" && session.flush());
    return () => {
      onLeave.remove();
      session.flush();
    };
  }, [session]);

  usePreventRemove(session.isDirty(form), async ({ data }) => {
    if (session.isOver()) return navigation.dispatch(data.action);
    const confirmed = await ask({
      title: "Discard changes?",
      message: session.original ? "The entry goes back to how it was." : "This entry hasn't been saved.",
      choices: [{ id: "discard", label: "Discard", destructive: true }],
      dismiss: "Keep editing",
    });
    if (confirmed && (await session.discard())) navigation.dispatch(data.action);
  });

  async function save(): Promise<void> {
    if (session.isOver()) return;
    const { entry } = readForm(form, session.original, Date.now());
    if (!entry) setRefusals(refusals + 1);
    const saved = entry !== undefined && (await session.save(entry));
    haptics.outcome(saved ? "Success" : "Error");
    if (!saved) return;
    markJustSaved(entry.id);
    if (navigation.isFocused()) navigation.goBack();
  }

  // A limit shows as soon as it is passed, but a field is not called empty before Save is tried.
  const { title, game, ...errors } = readForm(form, session.original, 0).errors;
  return {
    form,
    errors: {
      ...errors,
      title: refusals > 0 || form.title.trim() ? title : undefined,
      game: refusals > 0 || form.game.trim() ? game : undefined,
    },
    refusals,
    restored: session.restored,
    writeFailed,
    change: (edit) => setForm((before) => (typeof edit === "function" ? edit(before) : { ...before, ...edit })),
    save,
  };
}
