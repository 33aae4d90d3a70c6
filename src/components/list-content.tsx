import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/dimensions';
import { Card } from './card';
import { Divider } from './divider';
import { Column } from './flex';
import { Section } from './section';
import { VirtualList } from './virtual-list';

type ListContentProps<Item> = {
  header: ReactNode;
  /** Hidden when `items` is empty. */
  title: string;
  items: Item[];
  renderRow: (item: Item) => ReactNode;
};

/** Looks like a `ScrollContent` that ends with a `ListSection`, whose rows it virtualizes. */
export function ListContent<Item extends { id: string }>({
  header,
  title,
  items,
  renderRow,
}: ListContentProps<Item>): ReactNode {
  return (
    <VirtualList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <Card
          isList
          style={[index > 0 && styles.squareTop, index < items.length - 1 && styles.squareBottom]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </Card>
      )}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          {header}
          {items.length > 0 && <Section title={title} />}
        </Column>
      }
      nestedScrollEnabled
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  header: { paddingVertical: SPACING.sm },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
