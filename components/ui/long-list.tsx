import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";

/** All of it is drawn before a list's first frame. The library's own figure is twice this in a browser. */
const DRAWN_BEYOND_EDGE = 250;

/** A list that draws only the rows in view. */
export function LongList<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }) {
  return (
    <FlashList
      drawDistance={DRAWN_BEYOND_EDGE}
      // Holding the list's place would leave a new first row above the top edge.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
