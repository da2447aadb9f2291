import type { ReactElement, ReactNode } from "react";
import { FlatList, View } from "react-native";

import { SCROLL_CONTENT_CLASSES } from "./Screen";

interface Props<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement | null;
  /** The number of items that fill the first screen. */
  initialItemCount: number;
  header?: ReactNode;
  empty?: ReactElement;
}

/** The virtualized scroller of a `Screen`. */
export function VirtualList<Item>({
  items,
  getKey,
  renderItem,
  initialItemCount,
  header,
  empty,
}: Props<Item>): ReactNode {
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header ? <View className="gap-3">{header}</View> : null}
      ListEmptyComponent={empty}
      initialNumToRender={initialItemCount}
      maxToRenderPerBatch={4}
      windowSize={4}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={SCROLL_CONTENT_CLASSES}
    />
  );
}
