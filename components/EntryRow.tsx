import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Text, View } from "react-native";
import { useIs24Hour } from "@/hooks/useClock";
import { useGameName } from "@/hooks/useGameName";
import { useJustSaved } from "@/hooks/useJustSaved";
import type { Entry } from "@/journal/entry";
import { runsIn } from "@/search/present/highlight";
import type { Marker } from "@/search/present/marker";
import { marksOf } from "@/search/present/marks";
import { snippetOf } from "@/search/present/snippet";
import type { Range } from "@/search/text/ranges";
import { capitalized, clockTime, playTime, shortDate } from "@/utils/text";
import Glow from "./Glow";
import HighlightedText from "./HighlightedText";
import StatusTag from "./StatusTag";
import Touchable from "./Touchable";
import TypeBadge from "./TypeBadge";
import Typography from "./Typography";

/** A keyword's results stand closer, so that more of them fit above the keyboard. */
const SPACING = { usual: { row: "mb-2 py-2.5", badge: "top-2.5" }, close: { row: "mb-1.5 py-2", badge: "top-2" } };

interface Props {
  entry: Entry;
  /** For lists that have no day headers. */
  dated?: boolean;
  marker?: Marker;
  onOpen?: () => void;
}

/** A text without marks stays a plain string, which a new keyword does not render again. */
function highlighted(text: string, marks: Range[] = []): ReactNode {
  return marks.length > 0 ? <HighlightedText runs={runsIn(text, marks)} /> : text;
}

/** Lists draw many of these, so it nests as few views as it can, and has its own bottom margin. */
export default function EntryRow({ entry, dated = false, marker, onOpen }: Props) {
  const navigation = useNavigation();
  const justSaved = useJustSaved((saved) => saved.id === entry.id);
  const game = useGameName(entry.game);
  const marks = marker && marksOf({ ...entry, game }, marker);
  const snippet = marks ? snippetOf(entry, marks) : [];
  const time = clockTime(entry.occurredAt, useIs24Hour());
  const when = dated ? `${shortDate(entry.occurredAt)} · ${time}` : time;

  const spacing = marker ? SPACING.close : SPACING.usual;
  const title = highlighted(entry.title, marks?.title);
  const gameName = highlighted(game, marks?.game);

  const open = (): void => {
    onOpen?.();
    navigation.navigate("Detail", { id: entry.id, marker });
  };

  // A title that holds a match is never cut short. Nor is a game, since games of a series differ at the end.
  return (
    <Touchable testID="entry-row" onPress={open} className={`rounded-3xl bg-white/10 pl-16 pr-3.5 ${spacing.row}`}>
      {justSaved && <Glow />}
      <TypeBadge type={entry.type} label={capitalized(entry.type)} className={`absolute left-2.5 ${spacing.badge}`} />
      <View className="flex-row gap-2">
        <Typography numberOfLines={marks?.title.length ? undefined : 2} className="flex-1 text-left">
          {title}
        </Typography>
        <Typography variant="figure" color={entry.durationMin > 0 ? "text" : "dim"}>
          {playTime(entry.durationMin)}
        </Typography>
      </View>
      <View className="min-h-[22px] flex-row flex-wrap content-center items-center gap-x-2">
        <Typography variant="small" color="dim" className="shrink grow-[1000] text-left">
          {gameName}
        </Typography>
        <View className="shrink grow flex-row items-center justify-between gap-2">
          <Typography variant="smallFigure" color="dim" className="shrink">
            {when}
          </Typography>
          <StatusTag status={entry.status} />
        </View>
      </View>
      {snippet.length > 0 && (
        <Typography
          testID="snippet"
          variant="snippet"
          numberOfLines={2}
          className="-ml-12 pt-0.5 text-left web:max-w-none"
        >
          <HighlightedText runs={snippet} />
        </Typography>
      )}
      {marks && marks.lacking.length > 0 && (
        <Typography testID="lacking" variant="caption" color="dim" className="-ml-12 text-left">
          Missing: <Text className="line-through">{marks.lacking.join(", ")}</Text>
        </Typography>
      )}
    </Touchable>
  );
}
