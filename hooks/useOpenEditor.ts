import { useNavigation } from "@react-navigation/native";
import { afterDiscard } from "@/journal/edits";
import { ask, reportSaveFailure } from "./useQuestion";
import { changeStored, useStored } from "./useStored";

/** Opens the editor on an entry, or on a new one for null. There is one draft, so another's is settled first. */
export function useOpenEditor(): (id: string | null) => Promise<void> {
  const navigation = useNavigation();
  return async (id) => {
    const { draft } = useStored.getState();
    if (!draft || draft.entryId === id) return navigation.navigate("Editor", { id });

    const title = [...draft.fields.title.trim()].slice(0, 80).join("") || "Untitled";
    const answer = await ask({
      title: "Resume your draft?",
      message: draft.original
        ? `You left changes to “${title}” unfinished. Discard puts that entry back as it was before them.`
        : `You left a new entry, “${title}”, unfinished.`,
      choices: [
        { id: "resume", label: "Resume" },
        { id: "discard", label: "Discard", destructive: true },
      ],
      dismiss: "Cancel",
    });
    if (answer === "resume") navigation.navigate("Editor", { id: draft.entryId });
    if (answer === "discard") {
      await changeStored((stored) => afterDiscard(stored, draft.fields.id)).then(
        () => navigation.navigate("Editor", { id }),
        reportSaveFailure,
      );
    }
  };
}
