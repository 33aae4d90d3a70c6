import { createSynonymKey, findCatalogueTrick } from './catalogue/catalogue';
import { createSpellingKey, expandAbbreviation, splitTrickName } from './trick-name';

type NamedTrick = { name: string };

/** The members of `tricks` that mean the same trick as `name`. */
export function listSynonymousTricks<Item extends NamedTrick>(
  tricks: Item[],
  name: string,
): Item[] {
  const synonymKey = createSynonymKey(name);
  return tricks.filter((trick) => createSynonymKey(trick.name) === synonymKey);
}

/** A word also matches as typed, because it may be unfinished: "5" starts both 540 and 50-50. */
function containsEveryWord(name: string, words: string[]): boolean {
  const text = `${splitTrickName(name).join('')} ${createSpellingKey(name)}`;
  return words.every((word) => text.includes(word) || text.includes(expandAbbreviation(word)));
}

function listSearchableNames({ name }: NamedTrick): string[] {
  const catalogueTrick = findCatalogueTrick(name);
  return catalogueTrick ? [name, catalogueTrick.name, ...catalogueTrick.shortNames] : [name];
}

/** The tricks that `searchText` means, then those that contain its words, each in input order. */
export function searchTricks<Item extends NamedTrick>(tricks: Item[], searchText: string): Item[] {
  if (searchText.trim() === '') return tricks;
  const words = splitTrickName(searchText);
  const partialMatches = tricks.filter((trick) =>
    listSearchableNames(trick).some((name) => containsEveryWord(name, words)),
  );
  return [...new Set([...listSynonymousTricks(tricks, searchText), ...partialMatches])];
}
