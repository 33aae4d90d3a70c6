import type { FeatureType, TrickProperties } from '../model';
import { createSpellingKey } from '../trick-name';
import { GRABS, STRAIGHT_AIRS } from './airs';
import { FLIPS } from './flips';
import { PRESSES, SLIDES, TAPS } from './jibs';
import { SPINS } from './spins';
import { PIPE_TRICKS, WALL_TRICKS } from './transitions';

export type CatalogueTrick = TrickProperties & {
  featureTypes: FeatureType[];
  /** Names of other catalogue tricks. */
  prerequisites: string[];
  shortNames: string[];
  family: (typeof FAMILIES)[number][0];
};

const FAMILIES = [
  ['slide', SLIDES],
  ['grab', GRABS],
  ['spin', SPINS],
  ['press', PRESSES],
  ['straightAir', STRAIGHT_AIRS],
  ['tap', TAPS],
  ['pipe', PIPE_TRICKS],
  ['wall', WALL_TRICKS],
  ['flip', FLIPS],
] as const;

/** Easiest first. Tricks of equal difficulty keep the order of `FAMILIES` and of their rows. */
export const CATALOGUE: CatalogueTrick[] = FAMILIES.flatMap(([family, rows]) =>
  rows.map(([name, difficulty, featureTypes, prerequisites, shortNames = []]) => ({
    name,
    difficulty,
    featureTypes,
    prerequisites,
    shortNames,
    family,
  })),
).sort((first, second) => first.difficulty - second.difficulty);

const TRICKS_BY_NAME = new Map(CATALOGUE.map((trick) => [trick.name, trick]));

const TRICKS_BY_SPELLING_KEY = new Map(
  CATALOGUE.flatMap((trick) =>
    [trick.name, ...trick.shortNames].map((name) => [createSpellingKey(name), trick]),
  ),
);

/** The catalogue trick that `name` means: "FS 180" and "front 1" give Frontside 180. */
export function findCatalogueTrick(name: string): CatalogueTrick | undefined {
  // Most names were picked from the catalogue, and need no normalization.
  return TRICKS_BY_NAME.get(name) ?? TRICKS_BY_SPELLING_KEY.get(createSpellingKey(name));
}

/** Names with equal keys mean the same trick, whether or not the catalogue has it. */
export function createSynonymKey(name: string): string {
  return findCatalogueTrick(name)?.name ?? createSpellingKey(name);
}

/** The catalogue tricks that none of `tricks` means. */
export function listUnusedCatalogueTricks(tricks: { name: string }[]): CatalogueTrick[] {
  const usedTricks = new Set(tricks.map(({ name }) => findCatalogueTrick(name)));
  return CATALOGUE.filter((trick) => !usedTricks.has(trick));
}
