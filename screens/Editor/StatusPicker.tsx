import { Picker } from "@react-native-picker/picker";
import { View } from "react-native";
import { usePalette } from "@/hooks/useSettings";
import { STATUSES, type Status } from "@/journal/entry";
import { capitalized } from "@/utils/text";

/** A wheel on iOS, a drop-down on Android and in a browser. None of them takes class names. */
export default function StatusPicker({ value, onChange }: { value: Status; onChange: (status: Status) => void }) {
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
        style={{ ...colors, minHeight: 48, fontSize: 17, fontWeight: "600", outlineWidth: 0, outlineStyle: "solid" }}
        itemStyle={{ color: text, height: 112, fontSize: 17 }}
      >
        {STATUSES.map((status) => (
          <Picker.Item key={status} value={status} label={capitalized(status)} color={text} style={colors} />
        ))}
      </Picker>
    </View>
  );
}
