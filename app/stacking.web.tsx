import { useIsFocused } from "@react-navigation/native";
import { type ReactElement } from "react";
import { View } from "react-native";

// In a browser the stack takes a covered screen out of the layout, which makes its list forget every row's
// height and its scroll position, while the tabs leave one within reach of the keyboard. So covered screens
// keep their layout here, and are made invisible instead.
const seeThrough = { presentation: "transparentModal" };
export const presentation = { page: seeThrough, modal: seeThrough };

export function ScreenLayer({ children }: { children: ReactElement }): ReactElement {
  return <View className={useIsFocused() ? "flex-1" : "invisible flex-1 [content-visibility:hidden]"}>{children}</View>;
}
