import { useIsFocused } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useEffect, useState } from "react";
import { Text, View } from "react-native";
import ActionButton from "@/components/ActionButton";
import BackButton from "@/components/BackButton";
import Notice from "@/components/Notice";
import Page from "@/components/Page";
import Touch from "@/components/Touch";
import { useEntries, useWaitingDraft } from "@/hooks/useOnScreen";
import { useOpenEditor } from "@/hooks/useOpenEditor";
import { ask, reportSaveFailure } from "@/hooks/useQuestion";
import { deleteEntry } from "@/hooks/useStored";
import type { Entry } from "@/journal/entry";
import { gamesOf, shownName } from "@/journal/games";
import { haptics } from "@/services/haptics";
import type { StackParams } from "@/types/navigation";
import { capitalized } from "@/utils/text";
import EntryReader from "./EntryReader";
import Neighbours from "./Neighbours";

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
  const { id, marker } = route.params;
  const entries = useEntries();
  const draft = useWaitingDraft();
  const focused = useIsFocused();
  const openEditor = useOpenEditor();

  // A deleted entry stays on show while its screen slides away.
  const stored = entries.find((other) => other.id === id);
  const [entry, setEntry] = useState(stored);
  if (stored && stored !== entry) setEntry(stored);
  useEffect(() => {
    if (!stored && focused) navigation.goBack();
  }, [stored, focused, navigation]);

  if (!entry) return null;
  return (
    <Page
      title={capitalized(entry.type)}
      left={<BackButton />}
      right={
        <Touch onPress={() => confirmDelete(entry)} className="justify-center px-2">
          <Text maxFontSizeMultiplier={1.3} className="text-sm font-bold text-dim">
            Delete
          </Text>
        </Touch>
      }
    >
      {draft?.entryId === id && (
        <View className="px-4 pt-2">
          <Notice tone="info" title="An unfinished edit is waiting" detail="Tap Edit to finish or discard it." />
        </View>
      )}
      <EntryReader
        key={entry.id}
        entry={entry}
        game={shownName(gamesOf(entries), entry.game)}
        marker={marker}
        footer={
          <Neighbours
            entries={entries}
            entry={entry}
            onOpen={(other) => navigation.setParams({ id: other, marker: undefined })}
          />
        }
        action={<ActionButton label="Edit" className="flex-1" onPress={() => openEditor(id)} />}
      />
    </Page>
  );
}
