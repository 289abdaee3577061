import { useContext, type ReactNode } from "react";
import { View } from "react-native";
import ChipRow from "@/components/ChipRow";
import { FoldedContext } from "./folded";

interface Props {
  label: string;
  /** For any number of chips. A fixed few wrap instead, so that all stay in view. */
  scrolls?: boolean;
  children: ReactNode;
}

/** Chips that have a line of their own at rest, and are a stretch of the one row when folded. */
export default function PanelLine({ label, scrolls = false, children }: Props) {
  const folded = useContext(FoldedContext);
  if (!scrolls)
    return (
      <View role="group" aria-label={label} className={`flex-row gap-x-1 ${folded ? "" : "w-full flex-wrap"}`}>
        {children}
      </View>
    );
  return (
    <View className={folded ? "" : "w-full"}>
      <ChipRow label={label}>{children}</ChipRow>
    </View>
  );
}
