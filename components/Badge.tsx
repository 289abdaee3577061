import Gamepad2 from "lucide-react-native/icons/gamepad-2";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Trophy from "lucide-react-native/icons/trophy";
import { View } from "react-native";
import type { EntryType } from "@/journal/entry";
import Glyph from "./Glyph";

const LOOKS = {
  session: { icon: Gamepad2, color: "accent", box: "bg-accent-tint" },
  quest: { icon: ScrollText, color: "info", box: "bg-info-tint" },
  milestone: { icon: Trophy, color: "gold", box: "bg-gold-tint" },
} as const;

/** The round icon that leads a row. It takes a label where nothing else names the type. */
export default function Badge({ type, label }: { type: EntryType; label?: string }) {
  const { icon, color, box } = LOOKS[type];
  return (
    <View
      role={label === undefined ? undefined : "img"}
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${box}`}
    >
      <Glyph icon={icon} color={color} size={22} />
    </View>
  );
}
