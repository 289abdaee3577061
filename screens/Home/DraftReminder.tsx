import { Text, View } from "react-native";
import Touch from "@/components/Touch";
import { useWaitingDraft } from "@/hooks/useOnScreen";
import { useOpenEditor } from "@/hooks/useOpenEditor";
import { draftTitle } from "@/journal/draft";

export default function DraftReminder() {
  const draft = useWaitingDraft();
  const openEditor = useOpenEditor();
  if (!draft) return null;
  return (
    <Touch
      testID="resume-draft"
      onPress={() => openEditor(draft.entryId)}
      className="flex-row items-center gap-3 rounded-3xl bg-info-tint px-4 py-3"
    >
      <View className="flex-1">
        <Text className="text-sm font-bold text-info">A draft is waiting</Text>
        <Text numberOfLines={1} className="text-left text-base font-bold text-white">
          {draftTitle(draft)}
        </Text>
      </View>
      <Text className="text-base font-bold text-info">Resume</Text>
    </Touch>
  );
}
