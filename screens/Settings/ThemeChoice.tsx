import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import Icon from "@/components/Icon";
import Touchable from "@/components/Touchable";
import Typography from "@/components/Typography";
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
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === theme}
            onPress={() => changeSettings({ theme: name })}
            className={`flex-row items-center gap-3 rounded-3xl border-2 bg-white/10 p-2 pr-4 ${name === theme ? "border-accent" : "border-transparent"}`}
          >
            <View className="h-9 w-9 items-center justify-center rounded-full" style={{ backgroundColor: accent }}>
              {name === theme && <Icon icon={Check} color="page" size={20} />}
            </View>
            <Typography className="flex-1">{capitalized(name)}</Typography>
            <View className="h-3 w-20 rounded-full" style={{ backgroundColor: tint }}>
              <View className="h-3 w-12 rounded-full" style={{ backgroundColor: accent }} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
