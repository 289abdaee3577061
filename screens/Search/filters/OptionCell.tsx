import { Text } from "react-native";
import Touch from "@/components/Touch";
import { formatCount } from "@/journal/formatCount";
import { optionLook } from "../optionLook";

const KINDS = {
  period: { box: "flex-row justify-between gap-2 px-3", name: "text-sm font-bold" },
  year: { box: "w-full flex-row justify-between px-3", name: "font-display text-xl" },
  month: { box: "w-[14%] justify-center", name: "text-sm font-bold" },
};

interface Props {
  onPress: () => void;
  name: string;
  spokenName?: string;
  count: number;
  checked: boolean;
  kind: keyof typeof KINDS;
}

/** A period, year or month, in a wrapping grid. */
export default function OptionCell({ name, spokenName = name, count, checked, kind, onPress }: Props) {
  const { box, text, label } = optionLook(spokenName, count, checked);
  return (
    <Touch
      role={kind === "period" ? "radio" : "checkbox"}
      aria-checked={checked}
      aria-label={label}
      onPress={onPress}
      className={`grow items-center rounded-2xl border ${box} ${KINDS[kind].box}`}
    >
      <Text className={`${KINDS[kind].name} ${text}`}>{name}</Text>
      <Text className={`font-display text-xs ${text}`}>{formatCount(count)}</Text>
    </Touch>
  );
}
