import { Picker } from "@react-native-picker/picker";
import { View } from "react-native";
import { usePalette } from "@/hooks/useSettings";
import { STATUSES, type Status } from "@/journal/entry";
import type { StatusPickerProps } from "@/types/pickers";
import { capitalized } from "@/utils/text";

/**
 * A drop-down, on Android and in a browser. Only the view around it may have an outline, border, corner or shadow:
 * on Android those replace the picker's background, and its colour setters then crash the app.
 */
export default function StatusPicker({ value, onChange }: StatusPickerProps) {
  const { text, raised } = usePalette();
  const colors = { color: text, backgroundColor: raised };
  return (
    <View className="overflow-hidden rounded-2xl bg-raised px-3 web:focus-within:ring-2 web:focus-within:ring-accent">
      <Picker<Status>
        accessibilityLabel="Status"
        testID="field-status"
        mode="dropdown"
        selectedValue={value}
        // Android sends null when its menu closes on nothing.
        onValueChange={(status) => onChange(status ?? value)}
        dropdownIconColor={text}
        style={{ ...colors, minHeight: 48 }}
      >
        {STATUSES.map((status) => (
          <Picker.Item key={status} value={status} label={capitalized(status)} color={text} style={colors} />
        ))}
      </Picker>
    </View>
  );
}
