import { vars } from "nativewind";
import type { ReactNode } from "react";
import { View } from "react-native";
import { usePalette } from "@/hooks/useSettings";

/** Gives colour classes their values. A modal needs its own, since a browser draws it outside the root. */
export default function ThemeScope({ children }: { children: ReactNode }) {
  const palette = usePalette();
  const tokens = Object.fromEntries(Object.entries(palette).map(([token, color]) => [`--${token}`, color]));
  return (
    <View className="flex-1" style={vars(tokens)}>
      {children}
    </View>
  );
}
