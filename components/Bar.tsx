import { Text, View } from "react-native";

interface Props {
  label: string;
  figure: string;
  /** Said beside the figure, more quietly. */
  detail?: string;
  /** From 0 to 1. */
  share: number;
  testID?: string;
}

export default function Bar({ label, figure, detail, share, testID }: Props) {
  return (
    <View accessible testID={testID} className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-end gap-x-2">
        <Text className="shrink grow text-left text-base font-bold text-white">{label}</Text>
        {detail !== undefined && <Text className="text-sm font-semibold text-dim">{detail}</Text>}
        <Text className="font-display text-lg text-white">{figure}</Text>
      </View>
      <View className="h-3 overflow-hidden rounded-full bg-white/10">
        <View className="h-full rounded-full bg-accent" style={{ width: `${100 * share}%` }} />
      </View>
    </View>
  );
}
