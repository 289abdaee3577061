import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";

const TONES = {
  done: { box: "bg-accent-tint", text: "text-accent" },
  info: { box: "bg-info-tint", text: "text-info" },
  problem: { box: "bg-danger-tint", text: "text-danger" },
};

interface Props {
  tone: keyof typeof TONES;
  title: string;
  detail?: string;
  testID?: string;
  children?: ReactNode;
}

export default function Notice({ tone, title, detail, testID, children }: Props) {
  useAnnouncement(`${title} ${detail ?? ""}`);
  return (
    <View role="alert" aria-live="polite" testID={testID} className={`gap-1 rounded-2xl px-4 py-3 ${TONES[tone].box}`}>
      <Text className={`text-base font-bold ${TONES[tone].text}`}>{title}</Text>
      {detail !== undefined && <Text className="text-sm font-semibold text-white">{detail}</Text>}
      {children}
    </View>
  );
}
