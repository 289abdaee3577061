import { useRef, useState } from "react";
import { ScrollView, View, type TextInput } from "react-native";
import Field from "@/components/Field";
import FieldError from "@/components/FieldError";
import TextField from "@/components/TextField";
import { parseDurationRange } from "@/search/filters/duration";
import FilterSheet, { finishSheet, type SheetProps } from "./FilterSheet";

export default function DurationSheet({ search, onClose }: SheetProps) {
  const { min, max } = search.filter.duration;
  const [typed, setTyped] = useState({ min: String(min ?? ""), max: String(max ?? "") });
  const { range, error } = parseDurationRange(typed);
  const most = useRef<TextInput>(null);
  const shared = { inputMode: "numeric", placeholder: "Any", invalid: error !== undefined } as const;

  return (
    <FilterSheet title="Duration" group="duration" value={range} error={error} search={search} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" className="grow-0" contentContainerClassName="gap-2 px-4 pb-4">
        <View className="flex-row gap-2">
          <View className="flex-1">
            <Field label="At least" hint="min">
              <TextField
                {...shared}
                testID="duration-min"
                label="At least, in minutes"
                next={most}
                value={typed.min}
                onChangeText={(text) => setTyped({ ...typed, min: text })}
              />
            </Field>
          </View>
          <View className="flex-1">
            <Field label="At most" hint="min">
              <TextField
                {...shared}
                ref={most}
                testID="duration-max"
                label="At most, in minutes"
                enterKeyHint="done"
                value={typed.max}
                onChangeText={(text) => setTyped({ ...typed, max: text })}
                onSubmitEditing={() => finishSheet({ duration: range }, onClose, error)}
              />
            </Field>
          </View>
        </View>
        {error !== undefined && <FieldError error={error} shake={false} />}
      </ScrollView>
    </FilterSheet>
  );
}
