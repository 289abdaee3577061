import type { NavigatorScreenParams } from "@react-navigation/native";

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
  Detail: { id: string; keyword?: string };
  Editor: { id: string | null };
  Settings: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's interface
    interface RootParamList extends StackParams {}
  }
}
