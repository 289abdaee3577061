import { useRef, type Ref } from "react";
import { View, type TextInput } from "react-native";
import TextField from "@/components/TextField";
import Typography from "@/components/Typography";
import type { EntryForm } from "@/journal/form";
import type { ChangeForm } from "./useEditor";

interface Props {
  form: EntryForm;
  invalid: boolean;
  onChange: ChangeForm;
  hoursRef: Ref<TextInput>;
}

/** An iOS number pad has no Return key. With `enterKeyHint` it gets a bar with that button. */
export default function DurationInputs({ form, invalid, onChange, hoursRef }: Props) {
  const minutesRef = useRef<TextInput>(null);
  const shared = { invalid, selectTextOnFocus: true, className: "flex-1" };
  return (
    <View className="flex-row items-center gap-2">
      <TextField
        {...shared}
        ref={hoursRef}
        testID="field-hours"
        label="Hours"
        inputMode="decimal"
        next={minutesRef}
        value={form.hours}
        onChangeText={(hours) => onChange({ hours })}
      />
      <Typography color="dim" className="mr-2">
        h
      </Typography>
      <TextField
        {...shared}
        ref={minutesRef}
        testID="field-minutes"
        label="Minutes"
        inputMode="numeric"
        enterKeyHint="done"
        value={form.minutes}
        onChangeText={(minutes) => onChange({ minutes })}
      />
      <Typography color="dim" className="mr-2">
        min
      </Typography>
    </View>
  );
}
