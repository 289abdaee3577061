import Check from "lucide-react-native/icons/check";
import { Text, View } from "react-native";
import Glyph from "@/components/Glyph";
import Touch from "@/components/Touch";
import { changeSettings, useSettings } from "@/hooks/useSettings";
import { THEMES } from "@/journal/settings";
import { capitalized } from "@/utils/text";
import { PALETTES } from "@/utils/theme";

/** Each row previews its own colours, and choosing one recolours the app at once. */
export default function ThemeChoice() {
  const { theme } = useSettings();
  return (
    <View role="radiogroup" aria-label="Theme" className="gap-2">
      {THEMES.map((name) => {
        const { accent, "accent-tint": tint } = PALETTES[name];
        return (
          <Touch
            key={name}
            role="radio"
            aria-checked={name === theme}
            onPress={() => changeSettings({ theme: name })}
            className={`flex-row items-center gap-3 rounded-3xl border-2 bg-white/10 p-2 pr-4 ${name === theme ? "border-accent" : "border-transparent"}`}
          >
            <View className="h-9 w-9 items-center justify-center rounded-full" style={{ backgroundColor: accent }}>
              {name === theme && <Glyph icon={Check} color="page" size={20} />}
            </View>
            <Text className="flex-1 text-base font-bold text-white">{capitalized(name)}</Text>
            <View className="h-3 w-20 rounded-full" style={{ backgroundColor: tint }}>
              <View className="h-3 w-12 rounded-full" style={{ backgroundColor: accent }} />
            </View>
          </Touch>
        );
      })}
    </View>
  );
}
