import { View, type ViewProps } from "react-native";

export default function Card({ className = "", ...props }: ViewProps) {
  return <View className={`gap-4 rounded-3xl bg-white/10 p-4 ${className}`} {...props} />;
}
