import { useIsFocused } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ActionButton from "@/components/ActionButton";
import BackButton from "@/components/BackButton";
import Notice from "@/components/Notice";
import Page from "@/components/Page";
import { useEntries, useWaitingDraft } from "@/hooks/useOnScreen";
import { useOpenEditor } from "@/hooks/useOpenEditor";
import { ask, reportSaveFailure } from "@/hooks/useQuestion";
import { deleteEntry } from "@/hooks/useStored";
import type { Entry } from "@/journal/entry";
import { gamesOf, shownName } from "@/journal/games";
import { haptics } from "@/services/haptics";
import type { StackParams } from "@/types/navigation";
import { capitalized } from "@/utils/text";
import EntryFields from "./EntryFields";

async function confirmDelete({ id, title }: Entry): Promise<void> {
  const confirmed = await ask({
    title: "Delete this entry?",
    message: `“${title}” will be gone for good.`,
    choices: [{ id: "delete", label: "Delete", destructive: true }],
    dismiss: "Cancel",
  });
  if (confirmed) await deleteEntry(id).then(() => haptics.outcome("Warning"), reportSaveFailure);
}

export default function DetailScreen({ route, navigation }: NativeStackScreenProps<StackParams, "Detail">) {
  const { id, keyword = "" } = route.params;
  const entries = useEntries();
  const draft = useWaitingDraft();
  const focused = useIsFocused();
  const openEditor = useOpenEditor();
  const { bottom } = useSafeAreaInsets();

  // A deleted entry stays on show while its screen slides away.
  const stored = entries.find((other) => other.id === id);
  const [entry, setEntry] = useState(stored);
  if (stored && stored !== entry) setEntry(stored);
  useEffect(() => {
    if (!stored && focused) navigation.goBack();
  }, [stored, focused, navigation]);

  if (!entry) return null;
  return (
    <Page title={capitalized(entry.type)} left={<BackButton />}>
      {draft?.entryId === id && (
        <View className="px-4 pt-2">
          <Notice tone="info" title="An unfinished edit is waiting" detail="Tap Edit to finish or discard it." />
        </View>
      )}
      <EntryFields entry={entry} game={shownName(gamesOf(entries), entry.game)} keyword={keyword} />
      <View className="flex-row gap-2 border-t-2 border-white/10 px-4 py-3" style={{ marginBottom: bottom }}>
        <ActionButton label="Delete" tone="danger" onPress={() => confirmDelete(entry)} />
        <ActionButton label="Edit" className="flex-1" onPress={() => openEditor(id)} />
      </View>
    </Page>
  );
}
