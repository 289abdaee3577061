import { Text, View } from "react-native";
import Touch from "@/components/Touch";

interface Props {
  label: string;
  detail: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives it a thumb-sized target. */
export default function SwitchRow({ label, detail, value, onChange }: Props) {
  return (
    <Touch
      role="switch"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-4"
    >
      <View className="flex-1">
        <Text className="text-base font-bold text-white">{label}</Text>
        <Text className="text-sm font-semibold text-dim">{detail}</Text>
      </View>
      <View className={`w-14 rounded-full p-1 ${value ? "items-end bg-accent" : "items-start bg-white/30"}`}>
        <View className={`h-6 w-6 rounded-full ${value ? "bg-black" : "bg-white"}`} />
      </View>
    </Touch>
  );
}
