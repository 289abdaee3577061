import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import Icon from "./Icon";
import Typography from "./Typography";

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
        <Icon icon={icon} color="accent" size={36} />
      </View>
      <Typography variant="large" className="text-center">
        {title}
      </Typography>
      {message !== undefined && (
        <Typography color="dim" className="text-center">
          {message}
        </Typography>
      )}
      {children}
    </View>
  );
}
