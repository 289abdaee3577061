import { Text, View } from "react-native";
import { LOOKS } from "@/components/entryLooks";
import Glyph from "@/components/Glyph";
import Touch from "@/components/Touch";
import type { EntryType, Status } from "@/journal/entry";
import { formatCount } from "@/journal/formatCount";
import { capitalized } from "@/utils/text";
import { optionLook } from "../optionLook";

export type Option = EntryType | Status;

interface Props {
  option: Option;
  checked: boolean;
  count?: number;
  onToggle: (option: Option) => void;
  testID: string;
}

/** A type or status, as rows show it. Its count rides on its edge, so a new count changes no width. */
export default function ToggleChip({ option, checked, count, onToggle, testID }: Props) {
  const { icon, color, text, solid } = LOOKS[option];
  const look = optionLook(capitalized(option), count, checked, { text, solid });
  return (
    <Touch
      role="checkbox"
      aria-checked={checked}
      aria-label={look.label}
      testID={testID}
      onPress={() => onToggle(option)}
      className="grow justify-end pb-[3px] pt-[7px]"
    >
      <View
        className={`min-h-[34px] flex-row items-center justify-center gap-1 rounded-full border px-1.5 ${look.box}`}
      >
        {icon && <Glyph icon={icon} color={checked ? "page" : count === 0 ? "dim" : color} size={16} />}
        <Text className={`text-[13px] font-bold ${look.text}`}>{capitalized(option)}</Text>
      </View>
      {count !== undefined && (
        <Text
          maxFontSizeMultiplier={1.2}
          className={`absolute right-2.5 top-0 overflow-hidden rounded-full bg-black px-1 font-display text-xs/[14px] ${count === 0 ? "text-white/50" : text}`}
        >
          {formatCount(count)}
        </Text>
      )}
    </Touch>
  );
}
