import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Text, View } from "react-native";
import { useIs24Hour } from "@/hooks/useClock";
import type { MomentPickerProps } from "@/types/pickers";
import { clockTime, shortDate } from "@/utils/text";
import Touch from "./Touch";

/** Android has one dialog for a date and another for a time, so each gets a button. */
export default function MomentPicker({ label, mode, value, onChange, testID }: MomentPickerProps) {
  const is24Hour = useIs24Hour();
  const shown = { date: shortDate(value), time: clockTime(value, is24Hour) };
  const dialogs = mode === "datetime" ? (["date", "time"] as const) : [mode];
  return (
    <View testID={testID} className="flex-row gap-2">
      {dialogs.map((dialog) => (
        <Touch
          key={dialog}
          aria-label={`${label}, ${shown[dialog]}`}
          onPress={() =>
            DateTimePickerAndroid.open({
              mode: dialog,
              value,
              is24Hour,
              onValueChange: (_, picked) => onChange(picked),
            })
          }
          className="grow justify-center rounded-2xl bg-white/10 px-4 py-3"
        >
          <Text className="text-[17px] font-semibold text-white">{shown[dialog]}</Text>
        </Touch>
      ))}
    </View>
  );
}
