import type { ReactNode } from "react";
import { KeyboardAvoidingView, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Typography from "./Typography";

interface Props {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
  /** iOS shows a modal as a card that starts below the status bar. */
  modal?: boolean;
  headerHidden?: boolean;
  children: ReactNode;
}

/** A screen's frame. Android shrinks it for the keyboard; on iOS each scroll view makes room itself. */
export default function Page({ title, left, right, modal = false, headerHidden = false, children }: Props) {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === "android"} className="flex-1 bg-black">
      <View style={{ height: modal && Platform.OS === "ios" ? 4 : top }} />
      {!headerHidden && (
        <View className="min-h-[58px] flex-row items-center border-b-2 border-white/10 px-2">
          <View className="min-w-[88px] flex-row">{left}</View>
          <Typography role="heading" maxFontSizeMultiplier={1.3} variant="title" className="flex-1 text-center">
            {title}
          </Typography>
          <View className="min-w-[88px] flex-row justify-end">{right}</View>
        </View>
      )}
      {children}
    </KeyboardAvoidingView>
  );
}
