import { useRef, type Ref } from "react";
import { Text, View, type TextInput } from "react-native";
import TextBox from "@/components/TextBox";
import type { EntryForm } from "@/journal/form";
import type { ChangeForm } from "./useEditor";

interface Props {
  form: EntryForm;
  invalid: boolean;
  onChange: ChangeForm;
  hoursRef: Ref<TextInput>;
}

const UNIT = "mr-2 text-base font-bold text-dim";

/** An iOS number pad has no Return key. With `enterKeyHint` it gets a bar with that button. */
export default function DurationInputs({ form, invalid, onChange, hoursRef }: Props) {
  const minutesRef = useRef<TextInput>(null);
  const shared = { invalid, selectTextOnFocus: true, className: "flex-1" };
  return (
    <View className="flex-row items-center gap-2">
      <TextBox
        {...shared}
        ref={hoursRef}
        testID="field-hours"
        label="Hours"
        inputMode="decimal"
        next={minutesRef}
        value={form.hours}
        onChangeText={(hours) => onChange({ hours })}
      />
      <Text className={UNIT}>h</Text>
      <TextBox
        {...shared}
        ref={minutesRef}
        testID="field-minutes"
        label="Minutes"
        inputMode="numeric"
        enterKeyHint="done"
        value={form.minutes}
        onChangeText={(minutes) => onChange({ minutes })}
      />
      <Text className={UNIT}>min</Text>
    </View>
  );
}
