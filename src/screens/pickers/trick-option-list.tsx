import type { ReactNode } from 'react';

import { type ItemSection, ListContent } from '../../components/list-content';
import { Text } from '../../components/text';
import { TrickRow } from '../../components/trick-row';
import { createSynonymKey } from '../../domain/catalogue/catalogue';
import type { TrickSelection } from '../../domain/model';
import { createNameKey } from '../../domain/text';
import type { TrickOption, TrickOptionSection } from '../../domain/trick-options';
import { searchTricks } from '../../domain/trick-search';

/** Search results have no section titles, because the keyboard leaves room for only a few rows. */
function filterSections(
  sections: TrickOptionSection[],
  searchText: string,
): ItemSection<TrickOption>[] {
  if (searchText === '') return sections.map(({ title, options }) => ({ title, items: options }));
  const allOptions = sections.flatMap(({ options }) => options);
  return [{ items: searchTricks(allOptions, searchText) }];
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
  const visibleSections = filterSections(sections, searchText);

  function renderOption(option: TrickOption): ReactNode {
    const { id, name, difficulty } = option;
    return (
      <TrickRow
        trick={option}
        subtitle={searchText === '' ? undefined : describeSearchResult(option, searchText)}
        onPress={() => onSelect({ id, name, difficulty })}
      />
    );
  }

  return (
    <ListContent
      // A new key resets the scroll offset, so that the best match is visible.
      key={searchText}
      header={
        visibleSections.every(({ items }) => items.length === 0) && (
          <Text color="secondaryText">No match. Create it as your own trick.</Text>
        )
      }
      sections={visibleSections}
      getKey={(option) => option.name}
      renderRow={renderOption}
    />
  );
}
