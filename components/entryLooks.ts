import type { EntryType, Status } from "@/journal/entry";
import type { TextColor } from "./Typography";

interface Look {
  color: TextColor;
  /** Classes for a faint ground in that colour, and for a solid one. */
  tint: string;
  solid: string;
}

const ACCENT: Look = { color: "accent", tint: "bg-accent-tint", solid: "bg-accent" };
const INFO: Look = { color: "info", tint: "bg-info-tint", solid: "bg-info" };

/** How each type and status looks, in rows and in filters alike. */
export const LOOKS: Record<EntryType | Status, Look> = {
  session: ACCENT,
  quest: INFO,
  milestone: { color: "gold", tint: "bg-gold-tint", solid: "bg-gold" },
  planned: { color: "text", tint: "bg-white/10", solid: "bg-white" },
  playing: INFO,
  completed: ACCENT,
  dropped: { color: "danger", tint: "bg-danger-tint", solid: "bg-danger" },
};
