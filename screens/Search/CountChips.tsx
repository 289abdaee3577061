import { Text } from "react-native";
import ChipRow from "@/components/ChipRow";
import Touch from "@/components/Touch";
import { toggled } from "@/search/filter";
import { capitalized, entryCount } from "@/utils/text";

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
        const [box, name, figure] = checked
          ? ["border-accent bg-accent", "text-black", "text-black"]
          : count === 0
            ? ["border-white/10", "text-white/50", "text-white/50"]
            : ["border-transparent bg-white/10", "text-white", "text-dim"];
        return (
          <Touch
            key={option}
            role="checkbox"
            aria-checked={checked}
            aria-label={count === undefined ? capitalized(option) : `${capitalized(option)}, ${entryCount(count)}`}
            testID={`chip-${group}-${option}`}
            onPress={() => onChange(toggled(chosen, option))}
            className={`grow items-center justify-center rounded-full border px-1 ${box}`}
          >
            <Text className={`text-sm font-bold ${name}`}>{capitalized(option)}</Text>
            <Text className={`font-display text-xs ${figure}`}>{count ?? "–"}</Text>
          </Touch>
        );
      })}
    </ChipRow>
  );
}
