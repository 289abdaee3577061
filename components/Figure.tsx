import type { ReactNode } from "react";
import { Text, View } from "react-native";

interface Props {
  value: string | number;
  label: string;
  icon?: ReactNode;
  testID?: string;
}

/** A card with one big number. Several share a row, and wrap when they do not fit. */
export default function Figure({ value, label, icon, testID }: Props) {
  return (
    <View accessible className="min-w-[30%] grow items-center gap-1 rounded-3xl bg-white/10 px-1.5 py-4">
      {icon}
      <Text testID={testID} className="font-display text-3xl text-white">
        {value}
      </Text>
      <Text className="text-xs font-bold text-dim">{label}</Text>
    </View>
  );
}
