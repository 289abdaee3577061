import type { NavigatorScreenParams } from "@react-navigation/native";
import type { Marker } from "@/search/present/marker";

export type TabParams = {
  Home: undefined;
  /** A new value scrolls to today, also when the tab is already mounted. */
  Timeline: { todayRequest: number } | undefined;
  Search: undefined;
  Stats: undefined;
  Library: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  Detail: { id: string; marker?: Marker };
  Editor: { id: string | null };
  Settings: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's interface
    interface RootParamList extends StackParams {}
  }
}
