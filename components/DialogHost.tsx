import { useEffect } from "react";
import { Alert, type AlertButton } from "react-native";
import { useDialogs } from "@/hooks/useDialogs";

/** Shows the first waiting dialog as the system's own alert, which also appears over a modal screen. */
export default function DialogHost() {
  const dialog = useDialogs(({ open }) => open.at(0));
  useEffect(() => {
    if (!dialog) return;
    const { title, message, choices, dismiss, answer } = dialog;
    const buttons: AlertButton[] = [
      { text: dismiss, style: "cancel", onPress: () => answer(null) },
      // Android gives the last button the main place.
      ...[...choices].reverse().map(({ id, label, destructive }): AlertButton => ({
        text: label,
        style: destructive ? "destructive" : "default",
        onPress: () => answer(id),
      })),
    ];
    Alert.alert(title, message, buttons, {
      cancelable: true,
      onDismiss: () => answer(null),
      userInterfaceStyle: "dark",
    });
  }, [dialog]);
  return null;
}
