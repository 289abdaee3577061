import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";
import { Keyboard } from "react-native";
import ListCell from "./ListCell";

// FlashList holds the visible row in place by default, which would hide a new top row.
const UNANCHORED = { disabled: true };
const MARGINS = { paddingHorizontal: 16, paddingBottom: 16 };

export default function RowList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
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
