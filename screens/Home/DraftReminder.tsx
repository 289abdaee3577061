import { View } from "react-native";
import Touchable from "@/components/Touchable";
import Typography from "@/components/Typography";
import { useWaitingDraft } from "@/hooks/useOnScreen";
import { useOpenEditor } from "@/hooks/useOpenEditor";
import { draftTitle } from "@/journal/draft";

export default function DraftReminder() {
  const draft = useWaitingDraft();
  const openEditor = useOpenEditor();
  if (!draft) return null;
  return (
    <Touchable
      testID="resume-draft"
      onPress={() => openEditor(draft.entryId)}
      className="flex-row items-center gap-3 rounded-3xl bg-info-tint px-4 py-3"
    >
      <View className="flex-1">
        <Typography variant="small" color="info">
          A draft is waiting
        </Typography>
        <Typography numberOfLines={1} className="text-left">
          {draftTitle(draft)}
        </Typography>
      </View>
      <Typography color="info">Resume</Typography>
    </Touchable>
  );
}
