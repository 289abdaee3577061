import { MotiView } from "moti";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { GLOW_MS } from "@/hooks/useJustSaved";

/** A flash of the accent that fades from behind a row's content. */
export default function Glow() {
  if (useReducedMotion()) return null;
  return (
    <View className="pointer-events-none absolute inset-0">
      <MotiView
        from={{ opacity: 1 }}
        animate={{ opacity: 0 }}
        transition={{ type: "timing", duration: GLOW_MS }}
        style={{ flex: 1 }}
      >
        <View className="flex-1 rounded-3xl border-2 border-accent bg-accent-tint" />
      </MotiView>
    </View>
  );
}
