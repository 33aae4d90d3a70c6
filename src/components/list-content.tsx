import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/dimensions';
import { Card } from './card';
import { Divider } from './divider';
import { Column } from './flex';
import { Section } from './section';
import { VirtualList } from './virtual-list';

/** A section without items is hidden. */
export type ItemSection<Item> = { title?: string; items: Item[] };

type ListContentProps<Item> = {
  header?: ReactNode;
  sections: ItemSection<Item>[];
  /** Defaults to the index, for a list that does not change. */
  getKey?: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  onEndReached?: () => void;
};

/** A section title, or an item with its position in its section. */
type Cell<Item> = string | { item: Item; isFirst: boolean; isLast: boolean };

function createCells<Item>({ title, items }: ItemSection<Item>): Cell<Item>[] {
  const rows = items.map((item, index) => ({
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return title && rows.length > 0 ? [title, ...rows] : rows;
}

/** Looks like a `ScrollContent` that ends with `ListSection`s, whose rows it virtualizes. */
export function ListContent<Item>({
  header,
  sections,
  getKey,
  renderRow,
  onEndReached,
}: ListContentProps<Item>): ReactNode {
  function renderCell({ item: cell }: { item: Cell<Item> }): ReactElement {
    if (typeof cell === 'string') {
      return (
        <View style={styles.title}>
          <Section title={cell} />
        </View>
      );
    }
    const { item, isFirst, isLast } = cell;
    return (
      <Card
        isList
        style={[!isFirst && styles.squareTop, isLast ? styles.block : styles.squareBottom]}
      >
        {!isFirst && <Divider />}
        {renderRow(item)}
      </Card>
    );
  }

  return (
    <VirtualList<Cell<Item>>
      data={sections.flatMap(createCells)}
      keyExtractor={
        getKey &&
        ((cell) => (typeof cell === 'string' ? `title:${cell}` : `item:${getKey(cell.item)}`))
      }
      renderItem={renderCell}
      ListHeaderComponent={
        header ? (
          <Column gap="lg" style={styles.block}>
            {header}
          </Column>
        ) : null
      }
      onEndReached={onEndReached}
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  block: { marginBottom: SPACING.lg },
  title: { paddingBottom: SPACING.sm },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
