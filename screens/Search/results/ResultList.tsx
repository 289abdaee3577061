import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from "react";
import { Keyboard } from "react-native";
import EntryRow from "@/components/EntryRow";
import RowList from "@/components/RowList";
import Typography from "@/components/Typography";
import { useGrowingLimit } from "@/hooks/useGrowingLimit";
import { noteOpened } from "@/hooks/useRecents";
import { markUsed, useSearch } from "@/hooks/useSearch";
import type { Entry } from "@/journal/entry";
import { filterKey } from "@/search/filter";
import { closeMarker, matchMarker, type Marker } from "@/search/present/marker";
import type { Results } from "@/search/search";
import { useAnsweredSearch, type AnsweredSearch } from "../SearchProvider";
import type { Folding } from "../useFolding";
import ResultsHeader from "./ResultsHeader";
import ShowCloseMatches from "./ShowCloseMatches";

type Item = { kind: "entry"; entry: Entry; marker?: Marker } | { kind: "heading" } | { kind: "more"; results: Results };

const kindOf = (item: Item): string => item.kind;
const rowsOf = (entries: Entry[], marker?: Marker): Item[] =>
  entries.map((entry) => ({ kind: "entry", entry, marker }));

function itemsOf(
  { text, results }: AnsweredSearch,
  marker: Marker | undefined,
  limit: number,
  closeAskedFor: boolean,
): Item[] {
  const matches = rowsOf(results.matches(limit), marker);
  if (!text || matches.length < results.count) return matches;
  if (!results.showsClose && !closeAskedFor) return [...matches, { kind: "more", results }];
  const close = results.closeMatches();
  return close.length > 0 ? [...matches, { kind: "heading" }, ...rowsOf(close, closeMarker(text))] : matches;
}

interface Props {
  folded: boolean;
  folding: Folding;
}

export default function ResultList({ folded, folding }: Props) {
  const search = useAnsweredSearch();
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);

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
  // Apart from the items, so that a row which outlasts a change of filter keeps its marks.
  const text = search?.text;
  const marker = useMemo(() => (text ? matchMarker(text) : undefined), [text]);
  const items = useMemo(
    () => (search ? itemsOf(search, marker, limit, showsClose) : []),
    [search, marker, limit, showsClose],
  );

  const renderItem = ({ item }: { item: Item }) =>
    item.kind === "entry" ? (
      <EntryRow dated entry={item.entry} marker={item.marker} onOpen={noteOpened} />
    ) : item.kind === "more" ? (
      <ShowCloseMatches results={item.results} onPress={() => setCloseAskedFor(queryKey)} />
    ) : (
      <Typography
        testID="close-matches"
        role="heading"
        aria-level={2}
        variant="figure"
        color="dim"
        className="px-1 pb-2 pt-1"
      >
        Close matches
      </Typography>
    );

  return (
    <RowList
      ref={list}
      data={items}
      renderItem={renderItem}
      getItemType={kindOf}
      onEndReached={grow}
      onScroll={(event) => folding.onScroll(event) && markUsed()}
      onScrollBeginDrag={() => {
        folding.onDrag(true);
        Keyboard.dismiss();
      }}
      onScrollEndDrag={() => folding.onDrag(false)}
      // Few of these tall rows show under unfolded filters or a heading, so the next ones are kept ready.
      drawDistance={text && (!folded || search.results.showsClose) ? 150 : undefined}
      automaticallyAdjustKeyboardInsets
      ListHeaderComponent={ResultsHeader}
    />
  );
}
