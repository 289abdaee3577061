import { View } from "react-native";
import Touchable from "@/components/Touchable";
import Typography from "@/components/Typography";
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
              <Touchable
                testID={`entry-${side}`}
                aria-label={`The entry ${side} in this game: ${other.title}`}
                onPress={() => onOpen(other.id)}
                className="grow rounded-3xl bg-white/10 px-4 py-3"
              >
                <Typography variant="small" color="accent" className={align}>
                  {label}
                </Typography>
                <Typography numberOfLines={2} className={align}>
                  {other.title}
                </Typography>
                <Typography variant="caption" color="dim" className={align}>
                  {shortDate(other.occurredAt)}
                </Typography>
              </Touchable>
            )}
          </View>
        );
      })}
    </View>
  );
}
