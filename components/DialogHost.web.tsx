import { Modal, ScrollView, View } from "react-native";
import { useDialogs } from "@/hooks/useDialogs";
import ActionButton from "./ActionButton";
import DoubleTapShield from "./DoubleTapShield";
import ThemeScope from "./ThemeScope";
import Typography from "./Typography";

/** A browser has no dialog with named buttons, so this draws one. */
export default function DialogHost() {
  const dialog = useDialogs(({ open }) => open.at(0));
  if (!dialog) return null;
  const { title, message, choices, dismiss, answer } = dialog;
  return (
    <Modal key={title} transparent aria-label={title} onRequestClose={() => answer(null)}>
      <ThemeScope>
        <ScrollView className="bg-black/80" contentContainerClassName="grow items-center justify-center p-4">
          <View className="w-full max-w-sm gap-2 rounded-[32px] border-2 border-white/10 bg-raised p-6">
            <Typography role="heading" tabIndex={-1} variant="title" className="text-center outline-none">
              {title}
            </Typography>
            <Typography className="mb-2 text-center">{message}</Typography>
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
