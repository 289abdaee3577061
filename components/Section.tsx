import type { ReactNode } from "react";
import { Text, View, type ViewProps } from "react-native";

interface Props extends ViewProps {
  title: string;
  action?: ReactNode;
}

export default function Section({ title, action, children, ...props }: Props) {
  return (
    <View className="gap-2" {...props}>
      <View className="flex-row items-center justify-between">
        <Text role="heading" aria-level={2} className="shrink font-display text-xl text-white">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
