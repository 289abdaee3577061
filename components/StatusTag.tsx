import { Text, View } from "react-native";
import type { Status } from "@/journal/entry";
import { capitalized } from "@/utils/text";
import { LOOKS } from "./entryLooks";

export default function StatusTag({ status }: { status: Status }) {
  return (
    <View className={`rounded-full px-2 py-px ${LOOKS[status].tint}`}>
      <Text className={`text-xs font-bold ${LOOKS[status].text}`}>{capitalized(status)}</Text>
    </View>
  );
}
