import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { View } from "react-native";
import Card from "@/components/Card";
import StatusTag from "@/components/StatusTag";
import Typography from "@/components/Typography";
import { useIs24Hour } from "@/hooks/useClock";
import type { Entry } from "@/journal/entry";
import { clockTime, playTime, shortDate } from "@/utils/text";

/** An entry's status and times, with `children` ahead of the small print. */
export default function EntryFacts({ entry, children }: { entry: Entry; children: ReactNode }) {
  const is24Hour = useIs24Hour();
  const stamp = (instant: string): string => `${shortDate(instant)}, ${clockTime(instant, is24Hour)}`;
  const facts = [
    ["When", `${format(entry.occurredAt, "EEE")} ${stamp(entry.occurredAt)}`],
    ["Duration", playTime(entry.durationMin)],
  ];
  return (
    <>
      <Card>
        <View className="flex-row items-center justify-between">
          <Typography color="dim">Status</Typography>
          <StatusTag status={entry.status} />
        </View>
        {facts.map(([name, value]) => (
          <View key={name} className="flex-row justify-between gap-4">
            <Typography color="dim">{name}</Typography>
            <Typography className="shrink text-right">{value}</Typography>
          </View>
        ))}
      </Card>
      {children}
      <Typography variant="caption" color="dim" className="text-center">
        Created {stamp(entry.createdAt)}
        {entry.updatedAt !== entry.createdAt && `\nUpdated ${stamp(entry.updatedAt)}`}
      </Typography>
    </>
  );
}
