import { useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import HighlightedText from "@/components/HighlightedText";
import Touchable from "@/components/Touchable";
import TypeBadge from "@/components/TypeBadge";
import Typography from "@/components/Typography";
import { useGameName } from "@/hooks/useGameName";
import { useOpenSearch } from "@/hooks/useOpenSearch";
import type { Entry } from "@/journal/entry";
import { hashPrefix, hashtag } from "@/journal/tags";
import { highlightsIn, runsIn } from "@/search/present/highlight";
import type { Marker } from "@/search/present/marker";
import { marksOf } from "@/search/present/marks";
import { bestPassage } from "@/search/present/passage";
import EntryFacts from "./EntryFacts";
import MatchStepper from "./MatchStepper";
import Notes from "./Notes";

/** How far from the top the current match ends up, as a share of the view's height. */
const READING_LINE = 0.35;

interface Props {
  entry: Entry;
  marker?: Marker;
  /** What follows the entry, and what stands in the bar below it. */
  footer: ReactNode;
  action: ReactNode;
}

/** An entry, opened at the passage that answers the search. */
export default function EntryReader({ entry, marker, footer, action }: Props) {
  const openSearch = useOpenSearch();
  const { bottom } = useSafeAreaInsets();
  const game = useGameName(entry.game);
  const marks = marksOf({ ...entry, game }, marker);
  const stops = highlightsIn(entry.notes, marks.notes);
  const opening = bestPassage(entry.notes, marks)?.anchors[0].start ?? 0;
  const [chosen, setChosen] = useState<number | null>(null);
  const current = Math.min(chosen ?? stops.findIndex(({ end }) => end > opening), stops.length - 1);

  const scroll = useRef<ScrollView>(null);
  const [height, setHeight] = useState(0);
  const [target, setTarget] = useState(0);
  const onlyTagsMatch = [marks.title, marks.game, marks.notes].flat().length === 0 && marks.tags.flat().length > 0;
  useEffect(() => {
    // What is in view from the start stays where it is, under its title.
    const isInView = chosen === null && target < 0.8 * height;
    if (height > 0 && !isInView)
      scroll.current?.scrollTo({ y: Math.max(0, target - READING_LINE * height), animated: chosen !== null });
  }, [target, height, chosen]);

  return (
    <>
      <ScrollView
        ref={scroll}
        tabIndex={0}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        contentContainerClassName="gap-4 p-4"
      >
        <View className="-mb-2 flex-row gap-3">
          <TypeBadge type={entry.type} />
          <View className="flex-1 items-start">
            <Typography selectable variant="entryTitle" className="max-w-full text-left">
              <HighlightedText runs={runsIn(entry.title, marks.title)} />
            </Typography>
            <Touchable
              testID="search-game"
              aria-label={`Search in ${game}`}
              onPress={() => openSearch({ games: { include: [game], exclude: [] } })}
              className="max-w-full pt-0.5"
            >
              <Typography variant="large" color="accent" className="text-left">
                <HighlightedText runs={runsIn(game, marks.game)} />
              </Typography>
            </Touchable>
          </View>
        </View>
        {entry.notes !== "" && <Notes text={entry.notes} stops={stops} current={current} onPlaced={setTarget} />}
        {entry.tags.length > 0 && (
          <View
            role="group"
            aria-label="Tags"
            onLayout={({ nativeEvent }) => onlyTagsMatch && setTarget(nativeEvent.layout.y)}
            className="flex-row flex-wrap gap-2"
          >
            {entry.tags.map((tag, at) => (
              <Touchable
                key={tag}
                aria-label={`Search for ${hashtag(tag)}`}
                onPress={() => openSearch({ tags: { include: [tag], exclude: [], all: false } })}
                className="max-w-full justify-center rounded-full bg-white/10 px-4"
              >
                <Typography variant="small" className="text-center">
                  <HighlightedText
                    runs={runsIn(hashtag(tag), marks.tags[at], {
                      start: hashPrefix(tag).length,
                      end: hashtag(tag).length,
                    })}
                  />
                </Typography>
              </Touchable>
            ))}
          </View>
        )}
        <EntryFacts entry={entry}>{footer}</EntryFacts>
      </ScrollView>
      <View
        className="flex-row items-center gap-2 border-t-2 border-white/10 px-4 py-3"
        style={{ marginBottom: bottom }}
      >
        {stops.length > 1 && <MatchStepper current={current} count={stops.length} onChange={setChosen} />}
        {action}
      </View>
    </>
  );
}
