import { type ReactNode, useState } from 'react';

import { Divider } from '../../components/divider';
import { Column } from '../../components/flex';
import { ListRow } from '../../components/list-row';
import { QueryContent } from '../../components/query-content';
import { Text } from '../../components/text';
import { VirtualList } from '../../components/virtual-list';
import type { Trick } from '../../domain/model';
import { listSynonymousTricks, searchTricks } from '../../domain/trick-search';
import { useTricks } from '../../queries/tricks';
import { SPACING } from '../../theme/dimensions';
import { TrickSearchField } from '../tricks/trick-search-field';

type MergePickerProps = { source: Trick; onSelect: (destination: Trick) => void };

/** The rider's other tricks, synonyms of `source` first. Render it inside a `PickerModal`. */
export function MergePicker({ source, onSelect }: MergePickerProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  return (
    <Column grow gap="sm" style={{ paddingHorizontal: SPACING.lg }}>
      <Text variant="caption" color="secondaryText">
        {`Pick the trick to keep. It gets every attempt of ${source.name}.`}
      </Text>
      <TrickSearchField value={searchText} onChangeText={setSearchText} />
      <QueryContent query={useTricks()}>
        {(tricks) => {
          const otherTricks = tricks.filter((trick) => trick.id !== source.id);
          const synonyms = listSynonymousTricks(otherTricks, source.name);
          const matches = searchTricks([...new Set([...synonyms, ...otherTricks])], searchText);
          if (matches.length === 0) {
            return (
              <Text color="secondaryText">No other trick found. To change the name, use Edit.</Text>
            );
          }
          return (
            <VirtualList
              data={matches}
              keyExtractor={(trick) => trick.id}
              renderItem={({ item }) => (
                <ListRow
                  title={item.name}
                  subtitle={synonyms.includes(item) ? 'Looks like the same trick' : undefined}
                  detail={`Difficulty ${item.difficulty}`}
                  trailing={null}
                  onPress={() => onSelect(item)}
                />
              )}
              ItemSeparatorComponent={Divider}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
            />
          );
        }}
      </QueryContent>
    </Column>
  );
}
