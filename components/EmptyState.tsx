import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Text, View } from "react-native";
import Glyph from "./Glyph";

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  children?: ReactNode;
}

export default function EmptyState({ icon, title, message, children }: Props) {
  return (
    <View className="grow justify-center gap-4 px-4">
      <View className="self-center rounded-full bg-accent-tint p-4">
        <Glyph icon={icon} color="accent" size={36} />
      </View>
      <Text className="text-center text-xl font-bold text-white">{title}</Text>
      {message !== undefined && <Text className="text-center text-base font-semibold text-dim">{message}</Text>}
      {children}
    </View>
  );
}
