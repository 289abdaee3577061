import { format } from "date-fns/format";
import { useEffect, useRef, useState } from "react";
import { ScrollView, Text, View, type LayoutChangeEvent } from "react-native";
import Badge from "@/components/Badge";
import Card from "@/components/Card";
import Marked from "@/components/Marked";
import Section from "@/components/Section";
import StatusTag from "@/components/StatusTag";
import { useIs24Hour } from "@/hooks/useClock";
import type { Entry } from "@/journal/entry";
import { hasMatch, highlight, markerFor } from "@/search/highlight";
import { parseKeyword } from "@/search/keyword";
import { clockTime, playTime, shortDate } from "@/utils/text";

/** How far above the lower edge the first match ends up, as a share of the view's height. */
const CLEARANCE = 0.3;
const NOTES_TEXT = "text-base text-white";

type Measure = "view" | "tagsEnd" | "notesTop" | "notesLead";

export default function EntryFields({ entry, game, keyword }: { entry: Entry; game: string; keyword: string }) {
  const marker = markerFor(entry, parseKeyword(keyword));
  const [title, gameRuns, notes] = [entry.title, game, entry.notes].map((text) => highlight(text, marker));
  const tags = entry.tags.map((tag) => highlight(tag, marker));

  const scroll = useRef<ScrollView>(null);
  const [sizes, setSizes] = useState<Partial<Record<Measure, number>>>({});
  const measure =
    (name: Measure, read: (layout: { y: number; height: number }) => number) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
      setSizes((known) => (name in known ? known : { ...known, [name]: read(layout) }));

  const firstMatchIn =
    hasMatch(title) || hasMatch(gameRuns) ? null : tags.some(hasMatch) ? "tags" : hasMatch(notes) ? "notes" : null;
  const { view = NaN, tagsEnd = NaN, notesTop = NaN, notesLead = NaN } = sizes;
  const offset =
    (firstMatchIn === "tags" ? tagsEnd : firstMatchIn === "notes" ? notesTop + notesLead : 0) - view * (1 - CLEARANCE);
  useEffect(() => {
    if (offset > 0) scroll.current?.scrollTo({ y: offset, animated: false });
  }, [offset]);

  const is24Hour = useIs24Hour();
  const stamp = (instant: string): string => `${shortDate(instant)}, ${clockTime(instant, is24Hour)}`;
  const facts = [
    ["When", `${format(entry.occurredAt, "EEE")} ${stamp(entry.occurredAt)}`],
    ["Duration", playTime(entry.durationMin)],
  ];

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      onLayout={measure("view", ({ height }) => height)}
      contentContainerClassName="gap-4 p-4"
    >
      <View className="flex-row gap-3">
        <Badge type={entry.type} />
        <View className="flex-1">
          <Text selectable className="text-left text-2xl font-bold text-white">
            <Marked runs={title} />
          </Text>
          <Text selectable className="text-left text-lg font-semibold text-dim">
            <Marked runs={gameRuns} />
          </Text>
        </View>
      </View>
      <Card>
        <View className="flex-row items-center justify-between">
          <Text className="text-base font-semibold text-dim">Status</Text>
          <StatusTag status={entry.status} />
        </View>
        {facts.map(([name, value]) => (
          <View key={name} className="flex-row justify-between gap-4">
            <Text className="text-base font-semibold text-dim">{name}</Text>
            <Text className="shrink text-right text-base font-bold text-white">{value}</Text>
          </View>
        ))}
      </Card>
      {tags.length > 0 && (
        <Section title="Tags" onLayout={measure("tagsEnd", ({ y, height }) => y + height)}>
          <View className="flex-row flex-wrap gap-2">
            {tags.map((runs, at) => (
              <View key={entry.tags[at]} className="max-w-full rounded-full bg-white/10 px-4 py-2">
                <Text className="text-sm font-bold text-white">
                  <Marked runs={runs} />
                </Text>
              </View>
            ))}
          </View>
        </Section>
      )}
      {entry.notes !== "" && (
        <Section title="Notes" onLayout={measure("notesTop", ({ y }) => y)}>
          <Card>
            <View>
              <Text selectable className={NOTES_TEXT}>
                <Marked runs={notes} />
              </Text>
              {/* A phone cannot measure a word inside a text, so an unseen copy of what precedes it is measured. */}
              {firstMatchIn === "notes" && sizes.notesLead === undefined && (
                <Text
                  aria-hidden
                  onLayout={measure("notesLead", ({ height }) => height)}
                  className={`absolute inset-x-0 opacity-0 ${NOTES_TEXT}`}
                >
                  {notes[0].text}.
                </Text>
              )}
            </View>
          </Card>
        </Section>
      )}
      <Text className="text-center text-xs font-semibold text-dim">
        Created {stamp(entry.createdAt)}
        {entry.updatedAt !== entry.createdAt && `\nUpdated ${stamp(entry.updatedAt)}`}
      </Text>
    </ScrollView>
  );
}
