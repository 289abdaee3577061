import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { formatCount } from "@/journal/formatCount";
import { entryCount } from "@/utils/text";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Touchable from "./Touchable";
import Typography from "./Typography";

interface Props {
  text: string;
  /** For a screen reader, where the text alone does not say enough. */
  label?: string;
  /** How many entries a tap would find. */
  count?: number;
  active?: boolean;
  icon?: LucideIcon;
  onPress?: () => void;
  /** Adds a × with this label. */
  remove?: { label: string; onPress: () => void };
  testID?: string;
}

export default function Chip({ text, label, count, active = false, icon, onPress, remove, testID }: Props) {
  const color = active ? "page" : "text";
  const padding = remove ? "pl-3" : "px-3";
  const name = (
    <Typography numberOfLines={1} variant="small" color={color} className="max-w-72 shrink">
      {text}
    </Typography>
  );
  return (
    <View className="min-h-11 max-w-full flex-row items-center">
      <View className={`absolute inset-x-0 inset-y-1 rounded-full ${active ? "bg-accent" : "bg-white/10"}`} />
      {onPress ? (
        <Touchable
          onPress={onPress}
          aria-label={count === undefined ? label : `${label ?? text}, ${entryCount(count)}`}
          testID={testID}
          className={`shrink flex-row items-center gap-1 rounded-full ${padding}`}
        >
          {name}
          {count !== undefined && (
            <Typography variant="figure" color="accent" className="pl-0.5">
              {formatCount(count)}
            </Typography>
          )}
          {icon && <Icon icon={icon} color={color} size={16} />}
        </Touchable>
      ) : (
        <View className={`shrink ${padding}`}>{name}</View>
      )}
      {remove && <IconButton icon={X} color={color} size={16} {...remove} />}
    </View>
  );
}
