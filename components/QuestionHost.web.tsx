import { Modal, ScrollView, Text, View } from "react-native";
import { useQuestion } from "@/hooks/useQuestion";
import ActionButton from "./ActionButton";
import DoubleTapShield from "./DoubleTapShield";
import ThemeScope from "./ThemeScope";

/** A browser has no dialog with named buttons, so this draws one. */
export default function QuestionHost() {
  const question = useQuestion(({ open }) => open.at(0));
  if (!question) return null;
  const { title, message, choices, dismiss, answer } = question;
  return (
    <Modal key={title} transparent aria-label={title} onRequestClose={() => answer(null)}>
      <ThemeScope>
        <ScrollView className="bg-black/80" contentContainerClassName="grow items-center justify-center p-4">
          <View className="w-full max-w-sm gap-2 rounded-[32px] border-2 border-white/10 bg-raised p-6">
            <Text role="heading" tabIndex={-1} className="text-center font-display text-2xl text-white outline-none">
              {title}
            </Text>
            <Text className="mb-2 text-center text-base font-semibold text-white">{message}</Text>
            {choices.map(({ id, label, destructive, testID }) => (
              <ActionButton
                key={id}
                label={label}
                tone={destructive ? "danger" : "main"}
                testID={testID}
                onPress={() => answer(id)}
              />
            ))}
            <ActionButton label={dismiss} tone="quiet" onPress={() => answer(null)} />
          </View>
        </ScrollView>
        <DoubleTapShield />
      </ThemeScope>
    </Modal>
  );
}
