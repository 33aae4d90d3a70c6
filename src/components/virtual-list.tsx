import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';

export type VirtualListRef<Item> = FlashListRef<Item | undefined>;

type ItemProps<Item> = {
  data: Item[];
  renderItem: (info: { item: Item; index: number }) => ReactElement;
  /** Defaults to the index. */
  keyExtractor?: (item: Item) => string;
};

type VirtualListProps<Item> = ItemProps<Item> & {
  ref?: Ref<VirtualListRef<Item>>;
} & Omit<FlashListProps<Item | undefined>, keyof ItemProps<Item> | 'ListEmptyComponent'>;

/**
 * A FlashList whose data never shrinks: each removed item leaves an empty cell at the end.
 * FlashList throws when a late layout event or a recycled cell has an index past the end.
 */
export function VirtualList<Item>({
  data,
  renderItem,
  keyExtractor,
  ...listProps
}: VirtualListProps<Item>): ReactNode {
  const [cellCount, setCellCount] = useState(data.length);
  if (data.length > cellCount) setCellCount(data.length);
  return (
    <FlashList
      // The default would keep an item that is inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
      data={Array.from({ length: cellCount }, (_, index) => data[index])}
      renderItem={({ item, index }) => (item === undefined ? null : renderItem({ item, index }))}
      keyExtractor={(item, index) =>
        item !== undefined && keyExtractor ? keyExtractor(item) : `index:${index}`
      }
      // Section titles, records and empty cells are recycled separately.
      getItemType={(item) => typeof item}
    />
  );
}
