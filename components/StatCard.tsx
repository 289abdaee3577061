import type { ReactNode } from "react";
import { View } from "react-native";
import { formatCount } from "@/journal/formatCount";
import Touchable from "./Touchable";
import Typography from "./Typography";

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
export default function StatCard({ value, label, icon, onPress, testID }: Props) {
  const content = (
    <>
      {icon}
      <Typography testID={testID} variant="hero">
        {typeof value === "number" ? formatCount(value) : value}
      </Typography>
      <Typography variant="caption" color="dim" className="max-w-20 text-center min-[375px]:max-w-40">
        {label}
      </Typography>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} className={CARD}>
      {content}
    </Touchable>
  ) : (
    <View accessible className={CARD}>
      {content}
    </View>
  );
}
