import { useNavigation } from "@react-navigation/native";
import { draftTitle, waitingDraft } from "@/journal/draft";
import { ask, reportSaveFailure } from "./useQuestion";
import { changeStored, useStored } from "./useStored";

/** Opens the editor on an entry, or on a new one for null. Auto-save has one draft, so another's is settled first. */
export function useOpenEditor(): (id: string | null) => Promise<void> {
  const navigation = useNavigation();
  return async (id) => {
    const stored = useStored.getState();
    const draft = waitingDraft(stored);
    if (!draft || draft.entryId === id || !stored.settings.autoSave) return navigation.navigate("Editor", { id });

    const title = draftTitle(draft);
    const answer = await ask({
      title: "Resume your draft?",
      message: draft.original
        ? `You left changes to “${title}” unfinished. Discard drops them, and the entry stays as it is.`
        : `You left a new entry, “${title}”, unfinished.`,
      choices: [
        { id: "resume", label: "Resume" },
        { id: "discard", label: "Discard", destructive: true },
      ],
      dismiss: "Cancel",
    });
    if (answer === "resume") navigation.navigate("Editor", { id: draft.entryId });
    if (answer === "discard") {
      await changeStored((now) => (now.draft === draft ? { draft: null } : {})).then(
        () => navigation.navigate("Editor", { id }),
        reportSaveFailure,
      );
    }
  };
}
