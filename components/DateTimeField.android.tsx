import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { View } from "react-native";
import { useIs24Hour } from "@/hooks/useClock";
import type { DateTimeFieldProps } from "@/types/pickers";
import { clockTime, shortDate } from "@/utils/text";
import PickerButton from "./PickerButton";

/** Android has one dialog for a date and another for a time, so each gets a button. */
export default function DateTimeField({ label, mode, value, onChange, testID }: DateTimeFieldProps) {
  const is24Hour = useIs24Hour();
  const shown = value && { date: shortDate(value), time: clockTime(value, is24Hour) };
  const dialogs = mode === "datetime" ? (["date", "time"] as const) : [mode];
  return (
    <View testID={testID} className="flex-row gap-2">
      {dialogs.map((dialog) => (
        <PickerButton
          key={dialog}
          label={label}
          value={shown?.[dialog] ?? null}
          onPress={() =>
            DateTimePickerAndroid.open({
              mode: dialog,
              value: value ?? new Date(),
              is24Hour,
              onValueChange: (_, picked) => onChange(picked),
            })
          }
        />
      ))}
    </View>
  );
}
