import { createNameKey } from './text';

const ABBREVIATIONS = {
  frontside: ['fs', 'front'],
  backside: ['bs', 'back'],
  switch: ['sw'],
  180: ['1', 'one'],
  270: ['2', 'two'],
  360: ['3', 'three'],
  540: ['5', 'five'],
  720: ['7', 'seven'],
  900: ['9', 'nine'],
  1080: ['10', 'ten'],
};

const WORDS_BY_ABBREVIATION = new Map(
  Object.entries(ABBREVIATIONS).flatMap(([word, abbreviations]) =>
    abbreviations.map((abbreviation) => [abbreviation, word]),
  ),
);

/** Lower-case words without punctuation. A number is its own word: "F/S-3" gives "fs" and "3". */
export function splitTrickName(name: string): string[] {
  return createNameKey(name)
    .replace(/[/.°]/g, '')
    .replace(/\d+/g, ' $& ')
    .split(/[\s,_–—-]+/)
    .filter((word) => word !== '');
}

export function expandAbbreviation(word: string): string {
  return WORDS_BY_ABBREVIATION.get(word) ?? word;
}

/**
 * Equal for names that differ only in case, spacing, punctuation and abbreviations. A `name` that
 * is all punctuation keeps its name key.
 */
export function createSpellingKey(name: string): string {
  return splitTrickName(name).map(expandAbbreviation).join('') || createNameKey(name);
}
