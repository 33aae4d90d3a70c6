import type { ReactNode } from 'react';

import { ListSection } from '../../components/list-section';
import { TrickRow } from '../../components/trick-row';
import { listUnusedCatalogueTricks } from '../../domain/catalogue/catalogue';
import type { Trick, TrickProperties } from '../../domain/model';
import { searchTricks } from '../../domain/trick-search';

const MAX_SUGGESTION_COUNT = 5;

type CatalogueSuggestionsProps = {
  searchText: string;
  storedTricks: Trick[];
  onSelect: (trick: TrickProperties) => void;
};

export function CatalogueSuggestions({
  searchText,
  storedTricks,
  onSelect,
}: CatalogueSuggestionsProps): ReactNode {
  const matches = searchTricks(listUnusedCatalogueTricks(storedTricks), searchText);
  if (matches.length === 0) return null;
  return (
    <ListSection title="From the catalogue">
      {matches.slice(0, MAX_SUGGESTION_COUNT).map(({ name, difficulty }) => (
        <TrickRow
          key={name}
          trick={{ name, difficulty }}
          onPress={() => onSelect({ name, difficulty })}
        />
      ))}
    </ListSection>
  );
}
