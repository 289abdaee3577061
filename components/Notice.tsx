import type { ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import Typography from "./Typography";

const TONES = {
  done: { box: "bg-accent-tint", color: "accent" },
  info: { box: "bg-info-tint", color: "info" },
  problem: { box: "bg-danger-tint", color: "danger" },
} as const;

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
      <Typography color={TONES[tone].color}>{title}</Typography>
      {detail !== undefined && <Typography variant="small">{detail}</Typography>}
      {children}
    </View>
  );
}
