import { View } from "react-native";
import Chip from "@/components/Chip";
import { useClock, useIs24Hour } from "@/hooks/useClock";
import { dayStart, shiftDay } from "@/journal/days";
import { startBeforeMidnight, type EntryForm } from "@/journal/form";
import { clockTime, longDate } from "@/utils/text";

/** A session that is logged after midnight belongs to the day on which it began. One tap moves it there. */
export default function StartedYesterday({ form, onPick }: { form: EntryForm; onPick: (start: string) => void }) {
  const today = useClock((clock) => clock.today);
  const is24Hour = useIs24Hour();
  const start = startBeforeMidnight(form);
  if (!start) return null;
  // An older draft's "day before" is not yesterday.
  const day = dayStart(Date.parse(start)) === shiftDay(today, -1) ? "yesterday" : longDate(start, today);
  return (
    <View className="flex-row">
      <Chip text={`Started ${day}, ${clockTime(start, is24Hour)}`} onPress={() => onPick(start)} />
    </View>
  );
}
