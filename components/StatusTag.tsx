import { Text, View } from "react-native";
import type { Status } from "@/journal/entry";
import { capitalized } from "@/utils/text";

const LOOKS: Record<Status, { box: string; text: string }> = {
  planned: { box: "bg-white/10", text: "text-white" },
  playing: { box: "bg-info-tint", text: "text-info" },
  completed: { box: "bg-accent-tint", text: "text-accent" },
  dropped: { box: "bg-danger-tint", text: "text-danger" },
};

export default function StatusTag({ status }: { status: Status }) {
  return (
    <View className={`rounded-full px-2 py-0.5 ${LOOKS[status].box}`}>
      <Text className={`text-xs font-bold ${LOOKS[status].text}`}>{capitalized(status)}</Text>
    </View>
  );
}
