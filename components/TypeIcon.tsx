import type { LucideIconData } from "lucide-react-native";
import { __iconData as gamepad } from "lucide-react-native/icons/gamepad-2";
import { __iconData as scroll } from "lucide-react-native/icons/scroll-text";
import { __iconData as trophy } from "lucide-react-native/icons/trophy";
import Svg, { Path } from "react-native-svg";
import { usePalette } from "@/hooks/useSettings";
import type { EntryType } from "@/journal/entry";
import type { ColorToken } from "@/utils/theme";
import { STROKE_WIDTH } from "./Icon";

/** For icons of paths and lines. Each path is led by a move to the origin, since its own first move may be relative. */
function joined({ node }: LucideIconData): string {
  return node.map(([, { d, x1, y1, x2, y2 }]) => (d ? `M0 0${d}` : `M${x1} ${y1}L${x2} ${y2}`)).join("");
}

const PATHS: Record<EntryType, string> = { session: joined(gamepad), quest: joined(scroll), milestone: joined(trophy) };

/** A type's lucide icon as one path. Drawn as lucide does it, each stroke would be a native view in every row. */
export default function TypeIcon({ type, color, size }: { type: EntryType; color: ColorToken; size: number }) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={PATHS[type]}
        fill="none"
        stroke={palette[color]}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
