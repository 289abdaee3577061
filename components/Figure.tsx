import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { formatCount } from "@/journal/formatCount";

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
        {typeof value === "number" ? formatCount(value) : value}
      </Text>
      <Text className="max-w-20 text-center text-xs font-bold text-dim min-[375px]:max-w-40">{label}</Text>
    </View>
  );
}
