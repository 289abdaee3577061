import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from "react";
import { Keyboard, Text, View } from "react-native";
import EntryRow from "@/components/EntryRow";
import RowList from "@/components/RowList";
import { useGrowingLimit } from "@/hooks/useGrowingLimit";
import { useEntries } from "@/hooks/useOnScreen";
import { noteOpened } from "@/hooks/useRecents";
import { useSearch } from "@/hooks/useSearch";
import type { Entry } from "@/journal/entry";
import { gamesOf, shownName } from "@/journal/games";
import { filterKey } from "@/search/filter";
import { closeMarker, matchMarker, type Marker } from "@/search/present/marker";
import type { Results } from "@/search/search";
import type { Folding } from "../useFolding";
import type { Answered } from "../useResults";
import ResultsHeader from "./ResultsHeader";
import ShowCloseMatches from "./ShowCloseMatches";

type Item = { kind: "entry"; entry: Entry; marker?: Marker } | { kind: "heading" } | { kind: "more"; results: Results };

const kindOf = (item: Item): string => item.kind;
const rowsOf = (entries: Entry[], marker?: Marker): Item[] =>
  entries.map((entry) => ({ kind: "entry", entry, marker }));

function itemsOf({ text, results }: Answered, limit: number, closeAskedFor: boolean): Item[] {
  const matches = rowsOf(results.matches(limit), text ? matchMarker(text) : undefined);
  if (!text || matches.length < results.count) return matches;
  if (!results.showsClose && !closeAskedFor) return [...matches, { kind: "more", results }];
  const close = results.closeMatches();
  return close.length > 0 ? [...matches, { kind: "heading" }, ...rowsOf(close, closeMarker(text))] : matches;
}

interface Props {
  search: Answered | null;
  folding: Folding;
  onScrollDown: () => void;
}

export default function ResultList({ search, folding, onScrollDown }: Props) {
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);
  const games = gamesOf(useEntries());

  // A new query starts at the top, while an edit to the journal leaves the list where it is.
  const queryKey = useSearch(({ filter, sort }) => filterKey(filter) + sort);
  const { limit, grow } = useGrowingLimit(search?.results.count ?? 0, queryKey);
  const toTop = useEffectEvent(() => {
    folding.onNewResults();
    list.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useLayoutEffect(() => toTop(), [queryKey]);
  const [closeAskedFor, setCloseAskedFor] = useState<string | null>(null);
  const showsClose = closeAskedFor === queryKey;
  const items = useMemo(() => (search ? itemsOf(search, limit, showsClose) : []), [search, limit, showsClose]);

  const renderItem = ({ item }: { item: Item }) =>
    item.kind === "entry" ? (
      <View className="pb-1.5">
        <EntryRow
          dated
          entry={item.entry}
          game={shownName(games, item.entry.game)}
          marker={item.marker}
          onOpen={noteOpened}
        />
      </View>
    ) : item.kind === "more" ? (
      <ShowCloseMatches results={item.results} onPress={() => setCloseAskedFor(queryKey)} />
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
      getItemType={kindOf}
      onEndReached={grow}
      onScroll={(event) => folding.onScroll(event) && onScrollDown()}
      onScrollBeginDrag={() => {
        folding.onDrag(true);
        Keyboard.dismiss();
      }}
      onScrollEndDrag={() => folding.onDrag(false)}
      automaticallyAdjustKeyboardInsets
      ListHeaderComponent={<ResultsHeader search={search} />}
    />
  );
}
