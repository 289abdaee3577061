import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useRef } from "react";
import { Text, View } from "react-native";
import EntryRow from "@/components/EntryRow";
import RowList from "@/components/RowList";
import { useGrowingLimit } from "@/hooks/useGrowingLimit";
import { noteUsed } from "@/hooks/useRecents";
import type { Entry } from "@/journal/entry";
import { gamesOf, shownName } from "@/journal/games";
import type { Results } from "@/search/results";
import type { Query } from "./useResults";

type Item = Entry | "divider";

const keyOf = (item: Item): string => (item === "divider" ? item : `entry ${item.id}`);
const kindOf = (item: Item): string => typeof item;

function firstItems({ together, apart }: Results, limit: number): Item[] {
  const items: Item[] = together.slice(0, limit);
  return apart.length > 0 && items.length < limit
    ? items.concat("divider", apart.slice(0, limit - items.length))
    : items;
}

export default function ResultList({ query: { catalog, filter, sort }, results }: { query: Query; results: Results }) {
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);

  // A new query starts at the top, while an edit to the journal leaves the list where it is.
  const queryKey = JSON.stringify([filter, sort]);
  const { limit, grow } = useGrowingLimit(results.count, queryKey);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [queryKey]);

  const games = gamesOf(catalog.entries);
  const onOpen = (): void => noteUsed(filter, true);
  const renderItem = ({ item }: { item: Item }) =>
    item === "divider" ? (
      <View testID="search-divider" className="flex-row items-center gap-2 pb-3 pt-1">
        <View className="h-0.5 flex-1 bg-white/10" />
        <Text role="heading" aria-level={2} className="shrink text-sm font-bold text-dim">
          All the words, in any order
        </Text>
        <View className="h-0.5 flex-1 bg-white/10" />
      </View>
    ) : (
      <View className="pb-2">
        <EntryRow dated entry={item} game={shownName(games, item.game)} keyword={filter.keyword} onOpen={onOpen} />
      </View>
    );

  return (
    <RowList
      ref={list}
      data={firstItems(results, limit)}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={kindOf}
      onEndReached={grow}
    />
  );
}
