import { useState } from "react";
import { Text, View } from "react-native";
import ActionButton from "@/components/ActionButton";
import Card from "@/components/Card";
import Notice from "@/components/Notice";
import TextBox from "@/components/TextBox";
import Touch from "@/components/Touch";
import { prepareSearch } from "@/hooks/useCatalog";
import { forgetSearch } from "@/hooks/useRecents";
import { eraseHistory } from "@/hooks/useStored";
import { backupFiles } from "@/services/backupFiles";
import { haptics } from "@/services/haptics";

const WORD = "CLEAR";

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
  const confirmed = typed.trim() === WORD;

  function clear(): void {
    if (!confirmed) return;
    setTyped("");
    clearEverything().then(
      () => setStage("done"),
      () => setStage("failed"),
    );
  }

  if (stage !== "asking") {
    return (
      <>
        {stage === "done" && <Notice tone="done" title="History cleared" />}
        {stage === "failed" && <Notice tone="problem" title="Couldn't clear everything" detail="Try again." />}
        <Touch onPress={() => setStage("asking")} className="rounded-3xl bg-white/10 p-4">
          <Text className="text-center text-lg font-bold text-danger">Clear all history</Text>
        </Touch>
      </>
    );
  }
  return (
    <Card>
      <Text className="text-base font-bold text-white">
        This deletes every entry, the draft and your recent filters, for good. Settings stay. Type {WORD} to confirm.
      </Text>
      <TextBox
        label={`Type ${WORD} to confirm`}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={clear}
      />
      <View className="flex-row gap-2">
        <ActionButton
          label="Cancel"
          tone="quiet"
          className="flex-1"
          onPress={() => {
            setTyped("");
            setStage("closed");
          }}
        />
        <ActionButton label="Clear" tone="danger" className="flex-1" disabled={!confirmed} onPress={clear} />
      </View>
    </Card>
  );
}
