import { View } from "react-native";
import type { EntryType } from "@/journal/entry";
import { LOOKS } from "./entryLooks";
import Glyph from "./Glyph";

/** The round icon that leads a row. It takes a label where nothing else names the type. */
export default function Badge({ type, label }: { type: EntryType; label?: string }) {
  const { icon, color, tint } = LOOKS[type];
  return (
    <View
      role={label === undefined ? undefined : "img"}
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${tint}`}
    >
      <Glyph icon={icon} color={color} size={22} />
    </View>
  );
}
