import { useEffect } from "react";
import { Alert, type AlertButton } from "react-native";
import { useQuestion } from "@/hooks/useQuestion";

/** Shows questions in the system's own dialog, which also appears over a modal screen. */
export default function QuestionHost() {
  const question = useQuestion(({ open }) => open.at(0));
  useEffect(() => {
    if (!question) return;
    const { title, message, choices, dismiss, answer } = question;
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
  }, [question]);
  return null;
}
