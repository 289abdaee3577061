import { Picker } from "@react-native-picker/picker";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { Keyboard } from "react-native";
import Icon from "@/components/Icon";
import Sheet from "@/components/Sheet";
import Touchable from "@/components/Touchable";
import Typography from "@/components/Typography";
import { usePalette } from "@/hooks/useSettings";
import { STATUSES, type Status } from "@/journal/entry";
import type { StatusPickerProps } from "@/types/pickers";
import { capitalized } from "@/utils/text";

/** The wheel takes every swipe that starts on it, so it lives in a sheet and never in the scrolling form. */
export default function StatusPicker({ value, onChange }: StatusPickerProps) {
  const { text } = usePalette();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        testID="field-status"
        aria-label={`Status, ${capitalized(value)}`}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        className="flex-row items-center justify-between rounded-2xl bg-white/10 px-4 py-3"
      >
        <Typography>{capitalized(value)}</Typography>
        <Icon icon={ChevronDown} size={20} />
      </Touchable>
      {open && (
        <Sheet title="Status" onClose={() => setOpen(false)}>
          <Picker<Status>
            accessibilityLabel="Status"
            testID="status-wheel"
            selectedValue={value}
            onValueChange={(status) => onChange(status)}
            itemStyle={{ color: text, fontSize: 20 }}
          >
            {STATUSES.map((status) => (
              <Picker.Item key={status} value={status} label={capitalized(status)} color={text} />
            ))}
          </Picker>
        </Sheet>
      )}
    </>
  );
}
