import type { LucideIcon } from "lucide-react-native";
import Gamepad2 from "lucide-react-native/icons/gamepad-2";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Trophy from "lucide-react-native/icons/trophy";
import type { EntryType, Status } from "@/journal/entry";
import type { ColorToken } from "@/utils/theme";

interface Look {
  color: ColorToken;
  /** Classes for text in that colour, for a faint ground and for a solid one. */
  text: string;
  tint: string;
  solid: string;
  icon?: LucideIcon;
}

const ACCENT: Look = { color: "accent", text: "text-accent", tint: "bg-accent-tint", solid: "bg-accent" };
const INFO: Look = { color: "info", text: "text-info", tint: "bg-info-tint", solid: "bg-info" };

/** How each type and status looks, in rows and in filters alike. */
export const LOOKS: Record<EntryType, Required<Look>> & Record<Status, Look> = {
  session: { ...ACCENT, icon: Gamepad2 },
  quest: { ...INFO, icon: ScrollText },
  milestone: { color: "gold", text: "text-gold", tint: "bg-gold-tint", solid: "bg-gold", icon: Trophy },
  planned: { color: "text", text: "text-white", tint: "bg-white/10", solid: "bg-white" },
  playing: INFO,
  completed: ACCENT,
  dropped: { color: "danger", text: "text-danger", tint: "bg-danger-tint", solid: "bg-danger" },
};
