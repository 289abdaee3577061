import { useIsFocused } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useEffect, useState } from "react";
import { View } from "react-native";
import ActionButton from "@/components/ActionButton";
import BackButton from "@/components/BackButton";
import Notice from "@/components/Notice";
import Page from "@/components/Page";
import Touchable from "@/components/Touchable";
import Typography from "@/components/Typography";
import { showDialog, reportSaveFailure } from "@/hooks/useDialogs";
import { useEntries, useWaitingDraft } from "@/hooks/useOnScreen";
import { useOpenEditor } from "@/hooks/useOpenEditor";
import { deleteEntry } from "@/hooks/useStored";
import type { Entry } from "@/journal/entry";
import { haptics } from "@/services/haptics";
import type { StackParams } from "@/types/navigation";
import { capitalized } from "@/utils/text";
import EntryReader from "./EntryReader";
import Neighbours from "./Neighbours";

async function confirmDelete({ id, title }: Entry): Promise<void> {
  const confirmed = await showDialog({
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
        <Touchable onPress={() => confirmDelete(entry)} className="justify-center px-2">
          <Typography maxFontSizeMultiplier={1.3} variant="small" color="dim">
            Delete
          </Typography>
        </Touchable>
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
