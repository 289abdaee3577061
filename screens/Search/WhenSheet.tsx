import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { ScrollView, Text, View } from "react-native";
import ActionButton from "@/components/ActionButton";
import MomentPicker from "@/components/MomentPicker";
import Section from "@/components/Section";
import Sheet from "@/components/Sheet";
import { changeFilter } from "@/hooks/useSearch";
import { shiftDay } from "@/journal/days";
import { PERIODS, type When } from "@/search/filter";
import { resultsOf } from "@/search/search";
import { capitalized, entryCount } from "@/utils/text";
import { whenLabel } from "./labels";
import OptionRow from "./OptionRow";
import type { Answered } from "./useResults";

const ENDS = ["from", "to"] as const;

export default function WhenSheet({
  search: { index, text, filter, today, results },
  onClose,
}: {
  search: Answered;
  onClose: () => void;
}) {
  const { when } = filter;
  const [opening] = useState(() =>
    when && typeof when === "object"
      ? { from: parseISO(when.from), to: parseISO(when.to) }
      : { from: new Date(shiftDay(today, -90)), to: new Date(today) },
  );
  const [ends, setEnds] = useState(opening);
  // Ends that are given in the wrong order still mean the days between them.
  const [from, to] = [ends.from, ends.to]
    .filter(isValid)
    .map((day) => format(day, "yyyy-MM-dd"))
    .sort();
  const range = to ? { from, to } : null;

  const pick = (picked: When | null): void => {
    changeFilter({ when: picked });
    onClose();
  };

  // Done keeps a range that was being picked.
  return (
    <Sheet
      title="When"
      onClose={onClose}
      action={<ActionButton label="Done" onPress={() => (ends !== opening && range ? pick(range) : onClose())} />}
    >
      <ScrollView className="grow-0" contentContainerClassName="gap-2 px-4 pb-4">
        <View role="radiogroup" aria-label="Period">
          {PERIODS.map((period) => (
            <OptionRow
              key={period}
              role="radio"
              name={whenLabel(period)}
              count={results.counts.period(period)}
              checked={when === period}
              onPress={() => pick(when === period ? null : period)}
            />
          ))}
        </View>
        <Section title="A range of days">
          {ENDS.map((end) => (
            <View key={end} className="flex-row items-center gap-2">
              <Text className="min-w-14 text-base font-bold text-dim">{capitalized(end)}</Text>
              <View className="flex-1">
                <MomentPicker
                  label={capitalized(end)}
                  mode="date"
                  value={ends[end]}
                  onChange={(day) => setEnds({ ...ends, [end]: day })}
                />
              </View>
            </View>
          ))}
          <ActionButton
            label={
              range
                ? `Use this range · ${entryCount(resultsOf(index, text, { ...filter, when: range }, "newest", today).count)}`
                : "Fill in both days"
            }
            disabled={!range}
            onPress={() => pick(range)}
          />
        </Section>
      </ScrollView>
    </Sheet>
  );
}
