import type { LucideIcon } from "lucide-react-native";
import { usePalette } from "@/hooks/useSettings";
import type { ColorToken } from "@/utils/theme";

export const STROKE_WIDTH = 2.6;

interface Props {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

export default function Icon({ icon: Shape, color = "text", size = 24 }: Props) {
  const palette = usePalette();
  return <Shape color={palette[color]} size={size} strokeWidth={STROKE_WIDTH} />;
}
