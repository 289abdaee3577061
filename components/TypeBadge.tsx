import { View } from "react-native";
import type { EntryType } from "@/journal/entry";
import { LOOKS } from "./entryLooks";
import TypeIcon from "./TypeIcon";

interface Props {
  type: EntryType;
  /** For a screen reader, where nothing else names the type. */
  label?: string;
  className?: string;
}

/** The round icon that leads a row. */
export default function TypeBadge({ type, label, className = "" }: Props) {
  const { color, tint } = LOOKS[type];
  return (
    <View
      role={label === undefined ? undefined : "img"}
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${tint} ${className}`}
    >
      <TypeIcon type={type} color={color} size={22} />
    </View>
  );
}
