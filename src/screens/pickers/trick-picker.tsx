import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';

import { Divider } from '../../components/divider';
import { Column } from '../../components/flex';
import { TextInput } from '../../components/form/text-input';
import { ListRow } from '../../components/list-row';
import { QueryContent } from '../../components/query-content';
import { Text } from '../../components/text';
import type { TrickSelection } from '../../domain/model';
import { createNameKey } from '../../domain/text';
import { useTricks } from '../../queries/tricks';
import { SPACING } from '../../theme/dimensions';
import { NewTrickCard } from './new-trick-card';

type TrickPickerProps = {
  /** The feature that the trick is for, or null while none is picked. */
  featureId: string | null;
  /** The tricks created in the surrounding form, which are not stored yet. */
  unsavedTricks?: TrickSelection[];
  onSelect: (trick: TrickSelection) => void;
};

/** Render it inside a `PickerModal`. It stores nothing: the caller's save creates a new trick. */
export function TrickPicker({ unsavedTricks = [], onSelect }: TrickPickerProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const searchKey = createNameKey(searchText);
  return (
    <Column grow gap="sm" style={{ paddingHorizontal: SPACING.lg }}>
      <TextInput
        label="Search tricks"
        placeholder="Search tricks"
        icon={Search}
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryContent query={useTricks()}>
        {(storedTricks) => {
          const tricks = [...unsavedTricks, ...storedTricks].filter((trick) =>
            createNameKey(trick.name).includes(searchKey),
          );
          const isNewName =
            searchKey !== '' && !tricks.some((trick) => createNameKey(trick.name) === searchKey);
          return (
            <FlashList
              data={tricks}
              keyExtractor={(trick) => trick.name}
              keyboardShouldPersistTaps="handled"
              renderItem={({ item: { id, name, difficulty } }) => (
                <ListRow
                  title={name}
                  detail={`Difficulty ${difficulty}`}
                  trailing={null}
                  onPress={() => onSelect({ id, name, difficulty })}
                />
              )}
              ItemSeparatorComponent={Divider}
              ListEmptyComponent={
                isNewName ? null : (
                  <Text color="secondaryText">Type a name to create your first trick.</Text>
                )
              }
              ListFooterComponent={
                isNewName ? <NewTrickCard name={searchText} onCreate={onSelect} /> : null
              }
            />
          );
        }}
      </QueryContent>
    </Column>
  );
}
