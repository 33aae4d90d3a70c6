import type { ReactElement, ReactNode } from 'react';

import { Divider } from '../../components/divider';
import { Column } from '../../components/flex';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import { VirtualList } from '../../components/virtual-list';
import { createSynonymKey } from '../../domain/catalogue/catalogue';
import type { TrickSelection } from '../../domain/model';
import { createNameKey } from '../../domain/text';
import type { TrickOption, TrickOptionSection } from '../../domain/trick-options';
import { searchTricks } from '../../domain/trick-search';
import { SPACING } from '../../theme/dimensions';

/** A section title or a trick. */
type ListItem = string | TrickOption;

/** Search results have no section titles, because the keyboard leaves room for only a few rows. */
function createListItems(sections: TrickOptionSection[], searchText: string): ListItem[] {
  if (searchText === '') return sections.flatMap(({ title, options }) => [title, ...options]);
  const allOptions = sections.flatMap(({ options }) => options);
  const matches = searchTricks(allOptions, searchText);
  return matches.length > 0 ? matches : ['No match. Create it as your own trick.'];
}

function describeSearchResult(option: TrickOption, searchText: string): string {
  const isSynonym =
    createSynonymKey(option.name) === createSynonymKey(searchText) &&
    createNameKey(option.name) !== createNameKey(searchText);
  const source = option.isFromCatalogue ? 'Catalogue' : 'Your trick';
  return isSynonym ? `${source} · same as "${searchText}"` : source;
}

type TrickOptionListProps = {
  sections: TrickOptionSection[];
  /** Trimmed. */
  searchText: string;
  onSelect: (trick: TrickSelection) => void;
};

export function TrickOptionList({
  sections,
  searchText,
  onSelect,
}: TrickOptionListProps): ReactNode {
  function renderListItem({ item }: { item: ListItem }): ReactElement {
    if (typeof item === 'string') {
      return (
        <Column style={{ paddingTop: SPACING.lg, paddingBottom: SPACING.sm }}>
          <Section title={item} />
        </Column>
      );
    }
    const { id, name, difficulty } = item;
    return (
      <ListRow
        title={name}
        subtitle={searchText === '' ? undefined : describeSearchResult(item, searchText)}
        detail={`Difficulty ${difficulty}`}
        trailing={null}
        onPress={() => onSelect({ id, name, difficulty })}
      />
    );
  }

  return (
    <VirtualList
      // A new key resets the scroll offset, so that the best match is visible.
      key={searchText}
      data={createListItems(sections, searchText)}
      keyExtractor={(item) => (typeof item === 'string' ? `title:${item}` : `trick:${item.name}`)}
      renderItem={renderListItem}
      ItemSeparatorComponent={Divider}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
