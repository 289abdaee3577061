import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import Typography from "./Typography";

interface Props extends ViewProps {
  title: string;
  action?: ReactNode;
}

export default function Section({ title, action, children, ...props }: Props) {
  return (
    <View className="gap-2" {...props}>
      <View className="flex-row items-center justify-between">
        <Typography role="heading" aria-level={2} variant="heading" className="shrink">
          {title}
        </Typography>
        {action}
      </View>
      {children}
    </View>
  );
}
