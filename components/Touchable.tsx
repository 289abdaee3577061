import { Pressable, type GestureResponderEvent, type PressableProps } from "react-native";
import { recordTap } from "@/hooks/useLastTap";
import { haptics } from "@/services/haptics";
import { pressOnSpace } from "@/utils/spaceKey";

export interface TouchableProps extends Omit<PressableProps, "onPress" | "role"> {
  onPress: () => void;
  role?: "button" | "checkbox" | "radio" | "tab";
  /** Lets a quick second tap through, for a button that stays in place. Toggles and tabs always do. */
  repeatable?: boolean;
}

/** Everything that can be tapped: thumb-sized, dimmed while pressed, and with a tick when it makes a selection. */
export default function Touchable({ onPress, role = "button", repeatable, className = "", ...props }: TouchableProps) {
  const selects = role !== "button";
  const press = (event?: GestureResponderEvent): void => {
    if (!repeatable && role !== "checkbox" && role !== "tab") recordTap(event);
    if (selects) haptics.tick();
    onPress();
  };
  return (
    <Pressable
      role={role}
      onPress={press}
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      {...(selects && pressOnSpace(press))}
      {...props}
    />
  );
}
