import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

// In a browser the stack takes a covered screen out of the layout, which makes its list forget every row's
// height and its scroll position, while the tabs leave one within reach of the keyboard. So covered screens
// keep their layout here, and are made invisible instead.
const seeThrough = { presentation: "transparentModal" };
export const presentation = { page: seeThrough, modal: seeThrough };

export function ScreenLayer({ children }: { children: ReactElement }): ReactElement {
  const focused = useIsFocused();
  const [wasShown, setWasShown] = useState(focused);
  if (focused && !wasShown) setWasShown(true);
  // A preloaded list still measures its rows, and under `content-visibility` each measurement lays all of them out.
  const covered = wasShown ? "invisible [content-visibility:hidden]" : "invisible";
  return <View className={`flex-1 ${focused ? "" : covered}`}>{children}</View>;
}
