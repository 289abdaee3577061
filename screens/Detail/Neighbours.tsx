import { Text, View } from "react-native";
import Touch from "@/components/Touch";
import type { Entry } from "@/journal/entry";
import { neighboursInGame } from "@/journal/games";
import { shortDate } from "@/utils/text";

const SIDES = [
  { side: "before", label: "‹ Before", align: "text-left" },
  { side: "after", label: "After ›", align: "text-right" },
] as const;

/** The entries before and after this one in the same game. */
export default function Neighbours({
  entries,
  entry,
  onOpen,
}: {
  entries: Entry[];
  entry: Entry;
  onOpen: (id: string) => void;
}) {
  const neighbours = neighboursInGame(entries, entry);
  if (!neighbours.before && !neighbours.after) return null;
  return (
    <View className="flex-row gap-2">
      {SIDES.map(({ side, label, align }) => {
        const other = neighbours[side];
        return (
          <View key={side} className="flex-1">
            {other && (
              <Touch
                testID={`entry-${side}`}
                aria-label={`The entry ${side} in this game: ${other.title}`}
                onPress={() => onOpen(other.id)}
                className="grow rounded-3xl bg-white/10 px-4 py-3"
              >
                <Text className={`text-sm font-bold text-accent ${align}`}>{label}</Text>
                <Text numberOfLines={2} className={`text-base font-bold text-white ${align}`}>
                  {other.title}
                </Text>
                <Text className={`text-xs font-semibold text-dim ${align}`}>{shortDate(other.occurredAt)}</Text>
              </Touch>
            )}
          </View>
        );
      })}
    </View>
  );
}
