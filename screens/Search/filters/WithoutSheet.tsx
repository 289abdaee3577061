import { useState } from "react";
import { ScrollView } from "react-native";
import Field from "@/components/Field";
import TextField from "@/components/TextField";
import { KEYWORD_LIMIT } from "@/search/parse";
import FilterSheet, { finishSheet, type SheetProps } from "./FilterSheet";

const LABEL = "Exclude entries with any of these words";

export default function WithoutSheet({ search, onClose }: SheetProps) {
  const [typed, setTyped] = useState(search.filter.without);
  const without = typed.trim();
  const error = without.length > KEYWORD_LIMIT ? `Use at most ${KEYWORD_LIMIT} characters.` : undefined;
  return (
    <FilterSheet title="Without" group="without" value={without} error={error} search={search} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" className="grow-0" contentContainerClassName="px-4 pb-4">
        <Field label={LABEL} error={error}>
          <TextField
            testID="without-words"
            label={LABEL}
            placeholder="practice, warm-up"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
            invalid={error !== undefined}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => finishSheet({ without }, onClose, error)}
          />
        </Field>
      </ScrollView>
    </FilterSheet>
  );
}
