import type { LucideIcon } from "lucide-react-native";
import { usePalette } from "@/hooks/useSettings";
import type { ColorToken } from "@/utils/theme";

interface Props {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

export default function Glyph({ icon: Icon, color = "text", size = 24 }: Props) {
  const palette = usePalette();
  return <Icon color={palette[color]} size={size} strokeWidth={2.6} />;
}
