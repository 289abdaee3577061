import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { formatCount } from "@/journal/formatCount";
import Touch from "./Touch";

const CARD = "grow items-center gap-1 rounded-3xl bg-white/10 px-1.5 py-4 min-w-[30%]";

interface Props {
  value: string | number;
  label: string;
  icon?: ReactNode;
  /** Makes the card a button. */
  onPress?: () => void;
  testID?: string;
}

/** A card with one big number. Several share a row, and wrap when they do not fit. */
export default function Figure({ value, label, icon, onPress, testID }: Props) {
  const content = (
    <>
      {icon}
      <Text testID={testID} className="font-display text-3xl text-white">
        {typeof value === "number" ? formatCount(value) : value}
      </Text>
      <Text className="max-w-20 text-center text-xs font-bold text-dim min-[375px]:max-w-40">{label}</Text>
    </>
  );
  return onPress ? (
    <Touch onPress={onPress} className={CARD}>
      {content}
    </Touch>
  ) : (
    <View accessible className={CARD}>
      {content}
    </View>
  );
}
