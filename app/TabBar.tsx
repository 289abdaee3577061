import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import House from "lucide-react-native/icons/house";
import LibraryBig from "lucide-react-native/icons/library-big";
import Search from "lucide-react-native/icons/search";
import { Text, View } from "react-native";
import Glyph from "@/components/Glyph";
import Touch from "@/components/Touch";

const ICONS: Record<string, LucideIcon> = {
  Home: House,
  Timeline: CalendarDays,
  Search,
  Stats: ChartNoAxesColumn,
  Library: LibraryBig,
};

export default function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row border-t-2 border-white/10 bg-black"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const open = (): void => {
          // A list scrolls to its top on this event when its tab is already open.
          navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
          if (!selected) navigation.navigate(name);
        };
        return (
          <Touch
            key={key}
            role="tab"
            aria-selected={selected}
            testID={`tab-${name.toLowerCase()}`}
            onPress={open}
            className="flex-1 items-center gap-0.5 py-1.5"
          >
            <View className={`rounded-full px-3.5 py-1 ${selected ? "bg-accent-tint" : "bg-black"}`}>
              <Glyph icon={ICONS[name]} color={selected ? "accent" : "dim"} size={20} />
            </View>
            <Text maxFontSizeMultiplier={1.3} className={`text-xs font-bold ${selected ? "text-accent" : "text-dim"}`}>
              {name}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}
