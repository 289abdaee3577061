import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useMemo, useRef, useState } from "react";
import { Text, View } from "react-native";
import EntryRow from "@/components/EntryRow";
import RowList from "@/components/RowList";
import { useGrowingLimit } from "@/hooks/useGrowingLimit";
import { noteUsed } from "@/hooks/useRecents";
import type { Entry } from "@/journal/entry";
import { gamesOf, shownName } from "@/journal/games";
import { closeMarker, matchMarker, type Marker } from "@/search/present/marker";
import NoMatches from "./NoMatches";
import ShowCloseMatches from "./ShowCloseMatches";
import type { Answered } from "./useResults";

type Item = { kind: "entry"; entry: Entry; marker?: Marker } | { kind: "heading" | "more" };

const keyOf = (item: Item): string => (item.kind === "entry" ? `entry ${item.entry.id}` : item.kind);
const kindOf = (item: Item): string => item.kind;
const rowsOf = (entries: Entry[], marker?: Marker): Item[] =>
  entries.map((entry) => ({ kind: "entry", entry, marker }));

function itemsOf({ text, results }: Answered, limit: number, closeAskedFor: boolean): Item[] {
  const matches = rowsOf(results.matches(limit), text ? matchMarker(text) : undefined);
  if (!text || matches.length < results.count) return matches;
  if (!results.showsClose && !closeAskedFor) return [...matches, { kind: "more" }];
  const close = results.closeMatches();
  return close.length > 0 ? [...matches, { kind: "heading" }, ...rowsOf(close, closeMarker(text))] : matches;
}

export default function ResultList({ search }: { search: Answered }) {
  const { index, filter, sort, results } = search;
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);

  // A new query starts at the top, while an edit to the journal leaves the list where it is.
  const queryKey = JSON.stringify([filter, sort]);
  const { limit, grow } = useGrowingLimit(results.count, queryKey);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [queryKey]);
  const [closeAskedFor, setCloseAskedFor] = useState<string | null>(null);
  const items = useMemo(
    () => itemsOf(search, limit, closeAskedFor === queryKey),
    [search, limit, closeAskedFor, queryKey],
  );

  const games = gamesOf(index.entries);
  const onOpen = (): void => noteUsed(filter, true);
  const renderItem = ({ item }: { item: Item }) =>
    item.kind === "entry" ? (
      <View className="pb-2">
        <EntryRow
          dated
          entry={item.entry}
          game={shownName(games, item.entry.game)}
          marker={item.marker}
          onOpen={onOpen}
        />
      </View>
    ) : item.kind === "more" ? (
      <ShowCloseMatches results={results} onPress={() => setCloseAskedFor(queryKey)} />
    ) : (
      <Text
        testID="close-matches"
        role="heading"
        aria-level={2}
        className="px-1 pb-2 pt-1 font-display text-base text-dim"
      >
        Close matches
      </Text>
    );

  return (
    <RowList
      ref={list}
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={kindOf}
      onEndReached={grow}
      ListHeaderComponent={results.count === 0 ? <NoMatches search={search} /> : null}
    />
  );
}
