import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { Fragment } from "react";

/** How screens cover each other. On a phone the navigators' own way is right. */
export const presentation: Record<"page" | "modal", NativeStackNavigationOptions> = {
  page: { presentation: "card" },
  modal: { presentation: "modal" },
};

export const ScreenLayer = Fragment;
