import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { useSearchIndex } from "@/hooks/useSearchIndex";
import type { TabParams } from "@/types/navigation";

/** Leaves room for a tap between one tab and the next. */
const PAUSE_MS = 100;

/** Renders the two everyday tabs out of sight while the player looks at Home, so that a tap has only to show them. */
export function usePreloadedTabs(hasEntriesAtLaunch: boolean): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams>>();
  const waiting = useRef<(keyof TabParams)[]>(hasEntriesAtLaunch ? ["Search", "Timeline"] : []);
  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout>;
      const preloadNext = (): void => {
        // Search has no rows to draw until there is an index.
        const tab = useSearchIndex.getState().index && waiting.current.shift();
        if (tab) navigation.preload(tab);
        if (waiting.current.length > 0) timer = setTimeout(preloadNext, PAUSE_MS);
      };
      timer = setTimeout(preloadNext, PAUSE_MS);
      return () => clearTimeout(timer);
    }, [navigation]),
  );
}
