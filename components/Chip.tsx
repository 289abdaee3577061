import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import { Text, View } from "react-native";
import Glyph from "./Glyph";
import IconButton from "./IconButton";
import Touch from "./Touch";

interface Props {
  text: string;
  /** For a screen reader, where the text alone does not say enough. */
  label?: string;
  active?: boolean;
  icon?: LucideIcon;
  onPress?: () => void;
  /** Adds a × with this label. */
  remove?: { label: string; onPress: () => void };
  testID?: string;
}

export default function Chip({ text, label, active = false, icon, onPress, remove, testID }: Props) {
  const color = active ? "page" : "text";
  const padding = remove ? "pl-4" : "px-4";
  const name = (
    <Text numberOfLines={1} className={`max-w-96 shrink text-sm font-bold ${active ? "text-black" : "text-white"}`}>
      {text}
    </Text>
  );
  return (
    <View className={`max-w-full flex-row items-center rounded-full ${active ? "bg-accent" : "bg-white/10"}`}>
      {onPress ? (
        <Touch
          onPress={onPress}
          aria-label={label}
          testID={testID}
          className={`shrink flex-row items-center gap-1 rounded-full ${padding}`}
        >
          {name}
          {icon && <Glyph icon={icon} color={color} size={16} />}
        </Touch>
      ) : (
        <View className={`shrink ${padding}`}>{name}</View>
      )}
      {remove && <IconButton icon={X} color={color} size={16} {...remove} />}
    </View>
  );
}
