import { useRef, useState } from "react";
import { ScrollView, type TextInput } from "react-native";
import ActionButton from "@/components/ActionButton";
import Notice from "@/components/Notice";
import Sheet from "@/components/Sheet";
import TextField from "@/components/TextField";
import Touchable from "@/components/Touchable";
import Typography from "@/components/Typography";
import { startSearch } from "@/hooks/useSearch";
import { eraseHistory } from "@/hooks/useStored";
import { backupFiles } from "@/services/backupFiles";
import { haptics } from "@/services/haptics";
import type { OutcomeProps } from "./useOutcome";

const WORD = "CLEAR";
/** Android raises the keyboard only for a window that has the focus, which a sheet's gets just after it shows. */
const FOCUS_DELAY_MS = 100;

async function clearEverything(): Promise<void> {
  startSearch();
  backupFiles.removeLeftovers();
  await eraseHistory();
  haptics.outcome("Warning");
}

export default function ClearHistory({ outcome, report }: OutcomeProps) {
  const [asking, setAsking] = useState(false);
  const [typed, setTyped] = useState("");
  const input = useRef<TextInput>(null);
  const confirmed = typed.trim() === WORD;

  function open(): void {
    setTyped("");
    setAsking(true);
  }

  function clear(): void {
    if (!confirmed) return;
    void clearEverything()
      .then(
        () => report({ from: "clear", tone: "done", title: "History cleared", detail: "Your settings are kept." }),
        () => report({ from: "clear", tone: "problem", title: "Couldn't clear everything", detail: "Try again." }),
      )
      .then(() => setAsking(false));
  }

  return (
    <>
      {outcome?.from === "clear" && <Notice {...outcome} />}
      <Touchable onPress={open} className="rounded-3xl bg-white/10 p-4">
        <Typography variant="large" color="danger" className="text-center">
          Clear all history
        </Typography>
      </Touchable>
      {asking && (
        <Sheet
          title="Clear history?"
          onShow={() => setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS)}
          onClose={() => setAsking(false)}
          action={<ActionButton label="Cancel" tone="quiet" onPress={() => setAsking(false)} />}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="grow-0"
            contentContainerClassName="gap-4 px-4 pb-4"
          >
            <Typography>
              This deletes every entry, the draft, and your recent and pinned filters, for good. Settings stay. Type{" "}
              {WORD} to confirm.
            </Typography>
            <TextField
              ref={input}
              label={`Type ${WORD} to confirm`}
              autoCapitalize="characters"
              autoCorrect={false}
              value={typed}
              onChangeText={setTyped}
              onSubmitEditing={clear}
            />
            {!confirmed && typed.trim().toUpperCase() === WORD && (
              <Notice tone="info" title={`Type it in capitals: ${WORD}`} />
            )}
            <ActionButton label="Clear" tone="danger" disabled={!confirmed} onPress={clear} />
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}
