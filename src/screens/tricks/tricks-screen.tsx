import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { QueryContent } from '../../components/query-content';
import { ScreenHeader } from '../../components/screen-header';
import { ScrollContent } from '../../components/scroll-content';
import { SegmentedControl } from '../../components/segmented-control';
import { Text } from '../../components/text';
import { VirtualList } from '../../components/virtual-list';
import type { TrickStats } from '../../database/tricks';
import { searchTricks } from '../../domain/trick-search';
import { sortTricks, TRICK_SORT_KEYS, type TrickSortKey } from '../../domain/trick-sort';
import { useTrickStats } from '../../queries/tricks';
import { SPACING } from '../../theme/dimensions';
import { TrickSearchField } from './trick-search-field';
import { TILE_MARGIN, TrickTile } from './trick-tile';

const SORT_LABELS: Record<TrickSortKey, string> = {
  name: 'Name',
  landRate: 'Land rate',
  difficulty: 'Difficulty',
};

/** Above this font scale a name no longer fits in half the screen's width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

function openTrickForm(name?: string): void {
  router.navigate({ pathname: '/trick-form', params: { name } });
}

function TrickGrid({ tricks }: { tricks: TrickStats[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [sortKey, setSortKey] = useState<TrickSortKey>('name');
  const [searchText, setSearchText] = useState('');
  const visibleTricks = searchTricks(sortTricks(tricks, sortKey), searchText);
  return (
    <>
      <TrickSearchField value={searchText} onChangeText={setSearchText} />
      <View style={styles.sort}>
        <SegmentedControl
          label="Sort by"
          values={TRICK_SORT_KEYS}
          selectedValue={sortKey}
          getLabel={(key) => SORT_LABELS[key]}
          onSelect={setSortKey}
        />
      </View>
      {visibleTricks.length === 0 ? (
        // Not an EmptyState, whose centred button the keyboard would cover.
        <ScrollContent>
          <Card gap="md">
            <Text color="secondaryText">None of your tricks goes by that name.</Text>
            <Button label="Add it as a trick" onPress={() => openTrickForm(searchText.trim())} />
          </Card>
        </ScrollContent>
      ) : (
        <VirtualList
          // A new key resets the scroll offset, so that the first tiles of the new order are visible.
          key={`${sortKey} ${searchText}`}
          data={visibleTricks}
          numColumns={fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2}
          keyExtractor={(trick) => trick.id}
          renderItem={({ item }) => <TrickTile trick={item} />}
          contentContainerStyle={styles.grid}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      )}
    </>
  );
}

export function TricksScreen(): ReactNode {
  const query = useTrickStats();
  const subtitle = query.data?.length === 0 ? undefined : 'All-time · tap a tile to flip it';
  return (
    <>
      <ScreenHeader title="Tricks" subtitle={subtitle}>
        <Button label="Add trick" variant="tonal" size="compact" onPress={() => openTrickForm()} />
      </ScreenHeader>
      <QueryContent query={query}>
        {(tricks) =>
          tricks.length === 0 ? (
            <EmptyState
              icon={LayoutGrid}
              title="No tricks yet"
              message="Every trick you log gets a tile with its land rate and best mark."
              action={{ label: 'Add your first trick', onPress: () => openTrickForm() }}
            />
          ) : (
            <TrickGrid tricks={tricks} />
          )
        }
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  sort: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  grid: { paddingHorizontal: SPACING.lg - TILE_MARGIN, paddingBottom: SPACING.md },
});
