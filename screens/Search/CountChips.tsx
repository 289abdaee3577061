import { Text } from "react-native";
import ChipRow from "@/components/ChipRow";
import Touch from "@/components/Touch";
import { formatCount } from "@/journal/formatCount";
import { toggled } from "@/search/filter";
import { capitalized } from "@/utils/text";
import { optionLook } from "./optionLook";

interface Props<Option extends string> {
  group: "type" | "status";
  options: readonly Option[];
  chosen: Option[];
  countOf?: (option: Option) => number;
  onChange: (chosen: Option[]) => void;
}

/** A row of multi-select chips. Each count sits under its name, so a new count changes no width. */
export default function CountChips<Option extends string>({
  group,
  options,
  chosen,
  countOf,
  onChange,
}: Props<Option>) {
  return (
    <ChipRow label={capitalized(group)}>
      {options.map((option) => {
        const checked = chosen.includes(option);
        const count = countOf?.(option);
        const { box, text, quietText, label } = optionLook(capitalized(option), count, checked);
        return (
          <Touch
            key={option}
            role="checkbox"
            aria-checked={checked}
            aria-label={label}
            testID={`chip-${group}-${option}`}
            onPress={() => onChange(toggled(chosen, option))}
            className={`grow items-center justify-center rounded-full border px-1 ${box}`}
          >
            <Text className={`text-sm font-bold ${text}`}>{capitalized(option)}</Text>
            <Text className={`font-display text-xs ${quietText}`}>
              {count === undefined ? "–" : formatCount(count)}
            </Text>
          </Touch>
        );
      })}
    </ChipRow>
  );
}
