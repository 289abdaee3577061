import { useContext, type ReactNode } from "react";
import { View } from "react-native";
import ChipRow from "@/components/ChipRow";
import { FoldedContext } from "./folded";

/** Chips that have a line of their own at rest, and are a stretch of the one row when folded. */
export default function PanelLine({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className={useContext(FoldedContext) ? "" : "w-full"}>
      <ChipRow label={label}>{children}</ChipRow>
    </View>
  );
}
