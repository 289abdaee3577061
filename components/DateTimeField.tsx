import DateTimePicker from "@react-native-community/datetimepicker";
import { View } from "react-native";
import { usePalette } from "@/hooks/useSettings";
import type { DateTimeFieldProps } from "@/types/pickers";
import PickerButton from "./PickerButton";

/** iOS: the system's compact picker, which opens its own calendar and wheels. */
export default function DateTimeField({ label, mode, value, onChange, testID }: DateTimeFieldProps) {
  const { accent } = usePalette();
  // The picker cannot be empty, so it appears on a tap, at today.
  if (value === null) return <PickerButton label={label} value={null} onPress={() => onChange(new Date())} />;
  return (
    <View className="min-h-12 flex-row items-center">
      <DateTimePicker
        accessibilityLabel={label}
        testID={testID}
        mode={mode}
        display="compact"
        themeVariant="dark"
        accentColor={accent}
        value={value}
        onValueChange={(_, picked) => onChange(picked)}
      />
    </View>
  );
}
