import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import House from "lucide-react-native/icons/house";
import LibraryBig from "lucide-react-native/icons/library-big";
import Search from "lucide-react-native/icons/search";
import { View } from "react-native";
import Icon from "@/components/Icon";
import Touchable from "@/components/Touchable";
import Typography from "@/components/Typography";

const ICONS: Record<string, LucideIcon> = {
  Home: House,
  Timeline: CalendarDays,
  Search,
  Stats: ChartNoAxesColumn,
  Library: LibraryBig,
};

interface TabProps extends Pick<BottomTabBarProps, "navigation"> {
  route: { key: string; name: string };
  selected: boolean;
}

function Tab({ route: { key, name }, selected, navigation }: TabProps) {
  const open = (): void => {
    // A list scrolls to its top on this event when its tab is already open.
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    if (!selected) navigation.navigate(name);
  };
  const color = selected ? "accent" : "dim";
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      testID={`tab-${name.toLowerCase()}`}
      onPress={open}
      className="flex-1 items-center gap-0.5 py-1.5"
    >
      <View className={`rounded-full px-3.5 py-1 ${selected ? "bg-accent-tint" : "bg-black"}`}>
        <Icon icon={ICONS[name]} color={color} size={20} />
      </View>
      <Typography maxFontSizeMultiplier={1.3} variant="caption" color={color}>
        {name}
      </Typography>
    </Touchable>
  );
}

export default function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row border-t-2 border-white/10 bg-black"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => (
        <Tab key={route.key} route={route} selected={index === state.index} navigation={navigation} />
      ))}
    </View>
  );
}
