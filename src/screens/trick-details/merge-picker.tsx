import { type ReactNode, useState } from 'react';

import { Column } from '../../components/flex';
import { ListContent } from '../../components/list-content';
import { QueryContent } from '../../components/query-content';
import { Text } from '../../components/text';
import { TrickRow } from '../../components/trick-row';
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
    <Column grow gap="xs">
      <Text variant="caption" color="secondaryText" style={{ paddingHorizontal: SPACING.lg }}>
        {`Pick the trick to keep. It gets every attempt of ${source.name}.`}
      </Text>
      <TrickSearchField value={searchText} onChangeText={setSearchText} />
      <QueryContent query={useTricks()}>
        {(tricks) => {
          const otherTricks = tricks.filter((trick) => trick.id !== source.id);
          const synonyms = listSynonymousTricks(otherTricks, source.name);
          const matches = searchTricks([...new Set([...synonyms, ...otherTricks])], searchText);
          return (
            <ListContent
              header={
                matches.length === 0 && (
                  <Text color="secondaryText">
                    No other trick found. To change the name, use Edit.
                  </Text>
                )
              }
              sections={[{ items: matches }]}
              getKey={(trick) => trick.id}
              renderRow={(trick) => (
                <TrickRow
                  trick={trick}
                  subtitle={synonyms.includes(trick) ? 'Looks like the same trick' : undefined}
                  onPress={() => onSelect(trick)}
                />
              )}
            />
          );
        }}
      </QueryContent>
    </Column>
  );
}
