import type { ModelAttempt } from '../model/model';
import { countAttempts, listLandings } from '../model/selectors';

/** For comparing lists whose order no rule defines. */
export function sortById<Item extends { id: string }>(items: Item[]) {
  return items.toSorted((first, second) => first.id.localeCompare(second.id));
}

export function calculateStats(attempts: ModelAttempt[]) {
  const marks = listLandings(attempts).flatMap((attempt) => attempt.quality ?? []);
  return { ...countAttempts(attempts), bestMark: marks.length > 0 ? Math.max(...marks) : null };
}

/** Newest first. */
export function listLastAttempts(attempts: ModelAttempt[], count: number) {
  return attempts
    .slice(-count)
    .reverse()
    .map(({ id, landed, quality }) => ({ id, landed, quality }));
}

/** The counts of each trick or feature that has one of `attempts`, ordered by id. */
export function countByRecord(attempts: ModelAttempt[], field: 'trick' | 'feature') {
  const groups = Map.groupBy(attempts, (attempt) => attempt[field].id);
  return sortById([...groups].map(([id, group]) => ({ id, ...countAttempts(group) })));
}
