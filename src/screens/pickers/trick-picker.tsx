import { type ReactNode, useState } from 'react';

import { Column } from '../../components/flex';
import { QueryContent } from '../../components/query-content';
import type { TrickSelection } from '../../domain/model';
import { createNameKey } from '../../domain/text';
import { listTrickOptionSections } from '../../domain/trick-options';
import { useTrickOptionsData } from '../../queries/tricks';
import { TrickSearchField } from '../tricks/trick-search-field';
import { NewTrickCard } from './new-trick-card';
import { TrickOptionList } from './trick-option-list';

type TrickPickerProps = {
  /** The feature that the trick is for, or null while none is picked. */
  featureId: string | null;
  /** The tricks created in the surrounding form, which are not stored yet. */
  unsavedTricks?: TrickSelection[];
  onSelect: (trick: TrickSelection) => void;
};

function isNewName(name: string, tricks: TrickSelection[]): boolean {
  const nameKey = createNameKey(name);
  return nameKey !== '' && !tricks.some((trick) => createNameKey(trick.name) === nameKey);
}

/** Render it inside a `PickerModal`. It stores nothing: the caller's save creates a new trick. */
export function TrickPicker({
  featureId,
  unsavedTricks = [],
  onSelect,
}: TrickPickerProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  return (
    <Column grow>
      <TrickSearchField
        placeholder="Search or name a trick"
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryContent query={useTrickOptionsData(featureId)}>
        {(data) => (
          <>
            <TrickOptionList
              sections={listTrickOptionSections(data, unsavedTricks)}
              searchText={searchText.trim()}
              onSelect={onSelect}
            />
            {isNewName(searchText, [...unsavedTricks, ...data.storedTricks]) && (
              <NewTrickCard name={searchText} onCreate={onSelect} />
            )}
          </>
        )}
      </QueryContent>
    </Column>
  );
}
