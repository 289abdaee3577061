import { useRef, useState } from "react";
import { ScrollView, Text, type TextInput } from "react-native";
import ActionButton from "@/components/ActionButton";
import Notice from "@/components/Notice";
import Sheet from "@/components/Sheet";
import TextBox from "@/components/TextBox";
import Touch from "@/components/Touch";
import { prepareSearch } from "@/hooks/useCatalog";
import { forgetSearch } from "@/hooks/useRecents";
import { eraseHistory } from "@/hooks/useStored";
import { backupFiles } from "@/services/backupFiles";
import { haptics } from "@/services/haptics";

const WORD = "CLEAR";
/** Android raises the keyboard only for a window that has the focus, which a sheet's gets just after it shows. */
const FOCUS_DELAY_MS = 100;

async function clearEverything(): Promise<void> {
  forgetSearch();
  await eraseHistory();
  backupFiles.removeLeftovers();
  prepareSearch();
  haptics.outcome("Warning");
}

export default function ClearHistory() {
  const [stage, setStage] = useState<"closed" | "asking" | "done" | "failed">("closed");
  const [typed, setTyped] = useState("");
  const input = useRef<TextInput>(null);
  const confirmed = typed.trim() === WORD;

  function open(): void {
    setTyped("");
    setStage("asking");
  }

  function clear(): void {
    if (!confirmed) return;
    clearEverything().then(
      () => setStage("done"),
      () => setStage("failed"),
    );
  }

  return (
    <>
      {stage === "done" && <Notice tone="done" title="History cleared" />}
      {stage === "failed" && <Notice tone="problem" title="Couldn't clear everything" detail="Try again." />}
      <Touch onPress={open} className="rounded-3xl bg-white/10 p-4">
        <Text className="text-center text-lg font-bold text-danger">Clear all history</Text>
      </Touch>
      {stage === "asking" && (
        <Sheet
          title="Clear history?"
          onShow={() => setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS)}
          onClose={() => setStage("closed")}
          action={<ActionButton label="Cancel" tone="quiet" onPress={() => setStage("closed")} />}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="grow-0"
            contentContainerClassName="gap-4 px-4 pb-4"
          >
            <Text className="text-base font-semibold text-white">
              This deletes every entry, the draft and your recent filters, for good. Settings stay. Type {WORD} to
              confirm.
            </Text>
            <TextBox
              ref={input}
              label={`Type ${WORD} to confirm`}
              autoCapitalize="characters"
              autoCorrect={false}
              value={typed}
              onChangeText={setTyped}
              onSubmitEditing={clear}
            />
            <ActionButton label="Clear" tone="danger" disabled={!confirmed} onPress={clear} />
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}
