import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Fragment, type ReactElement } from "react";
import { useClock } from "@/hooks/useClock";
import { GameNameProvider } from "@/hooks/useGameName";
import DetailScreen from "@/screens/Detail/DetailScreen";
import EditorScreen from "@/screens/Editor/EditorScreen";
import HomeScreen from "@/screens/Home/HomeScreen";
import LibraryScreen from "@/screens/LibraryScreen";
import SearchScreen from "@/screens/Search/SearchScreen";
import SettingsScreen from "@/screens/Settings/SettingsScreen";
import StatsScreen from "@/screens/StatsScreen";
import TimelineScreen from "@/screens/TimelineScreen";
import type { StackParams, TabParams } from "@/types/navigation";
import { presentation, ScreenLayer } from "./stacking";
import TabBar from "./TabBar";

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

// Each page draws its own header.
const NO_HEADER = { headerShown: false };
const APP_TITLE_ONLY = { enabled: false };

const layout = ({ children }: { children: ReactElement }): ReactElement => (
  <ScreenLayer>
    <GameNameProvider>{children}</GameNameProvider>
  </ScreenLayer>
);

function Tabs() {
  // Rows and headers keep the local times that they worked out, so a new zone starts each tab afresh.
  const zone = useClock((clock) => clock.zone);
  return (
    <Tab.Navigator
      screenLayout={(screen) => <Fragment key={zone}>{layout(screen)}</Fragment>}
      screenOptions={NO_HEADER}
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Timeline" component={TimelineScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
    </Tab.Navigator>
  );
}

export default function Navigator() {
  return (
    <NavigationContainer theme={DarkTheme} documentTitle={APP_TITLE_ONLY}>
      <Stack.Navigator screenLayout={layout} screenOptions={{ ...NO_HEADER, ...presentation.page }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Detail" component={DetailScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} options={presentation.modal} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
