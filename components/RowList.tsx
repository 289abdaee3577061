import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useState, type Ref } from "react";
import { Keyboard } from "react-native";
import ListCell from "./ListCell";
import SteppedScrollView from "./SteppedScrollView";

// FlashList holds the visible row in place by default, which would hide a new top row.
const UNANCHORED = { disabled: true };
const MARGINS = { paddingHorizontal: 16, paddingBottom: 16 };
/** How far beyond the screen rows are drawn once the list has moved. Until then, hardly any are. */
const DRAW_DISTANCE = 250;
/** FlashList lays the first screen out in batches, of two rows by default. */
const FIRST_BATCH = 8;

/** Rows are keyed by position. With keys that move, FlashList can keep a cell past the end of a shrunken list, and throw. */
type Props<Item> = Omit<FlashListProps<Item>, "keyExtractor"> & { ref?: Ref<FlashListRef<Item>> };

export default function RowList<Item>({ onScroll, drawDistance = 8, ...props }: Props<Item>) {
  const [hasScrolled, setHasScrolled] = useState(false);
  const onEveryScroll: typeof onScroll = (event) => {
    setHasScrolled(true);
    onScroll?.(event);
  };
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={UNANCHORED}
      contentContainerStyle={MARGINS}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReachedThreshold={2}
      drawDistance={hasScrolled ? DRAW_DISTANCE : drawDistance}
      renderScrollComponent={SteppedScrollView}
      overrideProps={{ initialDrawBatchSize: FIRST_BATCH, onEveryScroll }}
      {...props}
    />
  );
}
