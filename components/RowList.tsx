import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";
import { Keyboard } from "react-native";
import ListCell from "./ListCell";

// FlashList holds the visible row in place by default, which would hide a new top row.
const UNANCHORED = { disabled: true };
const MARGINS = { paddingHorizontal: 16, paddingBottom: 16 };

/** Rows are keyed by position. With keys that move, FlashList can keep a cell past the end of a shrunken list, and throw. */
type Props<Item> = Omit<FlashListProps<Item>, "keyExtractor"> & { ref?: Ref<FlashListRef<Item>> };

export default function RowList<Item>(props: Props<Item>) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={UNANCHORED}
      contentContainerStyle={MARGINS}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReachedThreshold={2}
      {...props}
    />
  );
}
