import { useNavigation } from "@react-navigation/native";
import { Text, View } from "react-native";
import { useIs24Hour } from "@/hooks/useClock";
import { useJustSaved } from "@/hooks/useJustSaved";
import type { Entry } from "@/journal/entry";
import { runsIn } from "@/search/present/highlight";
import type { Marker } from "@/search/present/marker";
import { marksOf } from "@/search/present/marks";
import { snippetOf } from "@/search/present/snippet";
import { capitalized, clockTime, playTime, shortDate } from "@/utils/text";
import Badge from "./Badge";
import Glow from "./Glow";
import Marked from "./Marked";
import StatusTag from "./StatusTag";
import Touch from "./Touch";

interface Props {
  entry: Entry;
  /** The spelling of the game to show. */
  game: string;
  /** For lists that have no day headers. */
  dated?: boolean;
  marker?: Marker;
  onOpen?: () => void;
}

export default function EntryRow({ entry, game, dated = false, marker, onOpen }: Props) {
  const navigation = useNavigation();
  const justSaved = useJustSaved((saved) => saved.id === entry.id);
  const marks = marksOf({ ...entry, game }, marker);
  const snippet = snippetOf(entry, marks);
  const time = clockTime(entry.occurredAt, useIs24Hour());
  const when = dated ? `${shortDate(entry.occurredAt)} · ${time}` : time;

  const open = (): void => {
    onOpen?.();
    navigation.navigate("Detail", { id: entry.id, marker });
  };

  // A title that holds a match is never cut short. Nor is a game, since games of a series differ at the end.
  return (
    <Touch testID="entry-row" onPress={open} className="rounded-3xl bg-white/10 py-2 pl-2.5 pr-3.5">
      {justSaved && <Glow />}
      <View className="flex-row items-center gap-3">
        <Badge type={entry.type} label={capitalized(entry.type)} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text
              numberOfLines={marks.title.length > 0 ? undefined : 2}
              className="flex-1 text-left text-base/5 font-bold text-white"
            >
              <Marked runs={runsIn(entry.title, marks.title)} />
            </Text>
            <Text className={`font-display text-base/5 ${entry.durationMin > 0 ? "text-white" : "text-dim"}`}>
              {playTime(entry.durationMin)}
            </Text>
          </View>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text className="shrink grow-[1000] text-left text-sm/[18px] font-semibold text-dim">
              <Marked runs={runsIn(game, marks.game)} />
            </Text>
            <View className="shrink grow flex-row items-center justify-between gap-2">
              <Text className="shrink font-display text-xs text-dim">{when}</Text>
              <StatusTag status={entry.status} />
            </View>
          </View>
        </View>
      </View>
      {snippet.length > 0 && (
        <Text testID="snippet" numberOfLines={2} className="pl-1.5 text-left text-sm/[18px] text-white/80">
          <Marked runs={snippet} />
        </Text>
      )}
      {marks.lacking.length > 0 && (
        <Text testID="lacking" className="pl-1.5 text-left text-xs font-semibold text-dim">
          Missing: <Text className="line-through">{marks.lacking.join(", ")}</Text>
        </Text>
      )}
    </Touch>
  );
}
