import { useNavigation } from "@react-navigation/native";
import { draftTitle, waitingDraft, type Draft } from "@/journal/draft";
import { showDialog, reportSaveFailure } from "./useDialogs";
import { changeStored, useStored } from "./useStored";

/** Asks the player to resume a draft or discard it. Resolves with true once it is out of the way. */
export function useSettleDraft(): (draft: Draft, title: string) => Promise<boolean> {
  const navigation = useNavigation();
  return async (draft, title) => {
    const answer = await showDialog({
      title,
      message: draft.original
        ? `You left changes to “${draftTitle(draft)}” unfinished. Discard drops them, and the entry stays as it is.`
        : `You left a new entry, “${draftTitle(draft)}”, unfinished.`,
      choices: [
        { id: "resume", label: "Resume" },
        { id: "discard", label: "Discard", destructive: true },
      ],
      dismiss: "Cancel",
    });
    if (answer === "resume") navigation.navigate("Editor", { id: draft.entryId });
    if (answer !== "discard") return false;
    // Another browser tab may have begun a draft of its own since.
    return changeStored((stored) => (stored.draft?.fields.id === draft.fields.id ? { draft: null } : {})).then(
      () => true,
      (error) => (reportSaveFailure(error), false),
    );
  };
}

/** Opens the editor on an entry, or on a new one for null. Auto-save has one draft, so another's is settled first. */
export function useOpenEditor(): (id: string | null) => Promise<void> {
  const navigation = useNavigation();
  const settleDraft = useSettleDraft();
  return async (id) => {
    const stored = useStored.getState();
    const draft = stored.settings.autoSave && waitingDraft(stored);
    if (!draft || draft.entryId === id || (await settleDraft(draft, "Resume your draft?")))
      navigation.navigate("Editor", { id });
  };
}
