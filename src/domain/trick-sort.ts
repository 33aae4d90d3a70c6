import type { AttemptCounts, TrickProperties } from './model';
import { compareByName } from './text';

export const TRICK_SORT_KEYS = ['name', 'landRate', 'difficulty'] as const;
export type TrickSortKey = (typeof TRICK_SORT_KEYS)[number];

type SortableTrick = TrickProperties & AttemptCounts;

/**
 * Highest exact rate first, then most attempts. A trick without attempts ties on the
 * cross-multiplied rate, so the attempt count sorts it last.
 */
function compareByLandRate(first: SortableTrick, second: SortableTrick): number {
  return (
    second.landingCount * first.attemptCount - first.landingCount * second.attemptCount ||
    second.attemptCount - first.attemptCount ||
    compareByName(first, second)
  );
}

function compareByDifficulty(first: SortableTrick, second: SortableTrick): number {
  return second.difficulty - first.difficulty || compareByName(first, second);
}

const COMPARATORS = {
  name: compareByName,
  landRate: compareByLandRate,
  difficulty: compareByDifficulty,
};

export function sortTricks<Item extends SortableTrick>(
  tricks: Item[],
  sortKey: TrickSortKey,
): Item[] {
  return [...tricks].sort(COMPARATORS[sortKey]);
}
