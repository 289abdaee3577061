import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, type ReactNode, type Ref } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The scrolling body of a page. It ends clear of the home bar, unless the tab bar already is. */
export default function PageScroll({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }) {
  const { bottom } = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerClassName="grow"
    >
      <View className="grow gap-4 p-4" style={{ marginBottom: aboveTabs ? 0 : bottom }}>
        {children}
      </View>
    </ScrollView>
  );
}
