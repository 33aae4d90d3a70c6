import { getRequired, groupBy } from '../../domain/collections';
import { createId } from '../../domain/id';
import type { ImportContext } from '../../domain/logbook';
import type { Trick } from '../../domain/model';
import { createNameKey } from '../../domain/text';
import { getDefaultDifficulty } from '../../domain/trick-form';
import type { PlannedAttempt } from './plan-sessions';

type TrickPlan = {
  tricks: Trick[];
  notices: string[];
  getTrickId: (planned: PlannedAttempt) => string;
};

/** One notice that lists `tricks` as "Indy (2)", or none without tricks. */
function describeDifficulties(introduction: string, tricks: Trick[]): string[] {
  const entries = tricks.map(({ name, difficulty }) => `${name} (${difficulty})`);
  return entries.length === 0 ? [] : [`${introduction}: ${entries.join(', ')}.`];
}

/** Matches each attempt's trick by name, and plans the tricks that are not stored. */
export function planTricks(attempts: PlannedAttempt[], context: ImportContext): TrickPlan {
  const tricksByKey = new Map(context.tricks.map((trick) => [createNameKey(trick.name), trick]));
  const newTricks: Trick[] = [];
  const defaultedTricks: Trick[] = [];
  const contradictedTricks: Trick[] = [];

  for (const [key, group] of groupBy(attempts, ({ attempt }) => attempt.trick.key)) {
    const difficulties = group.flatMap(({ attempt }) => attempt.difficulty ?? []);
    const stored = tricksByKey.get(key);
    if (stored) {
      if (difficulties.some((value) => value !== stored.difficulty)) {
        contradictedTricks.push(stored);
      }
      continue;
    }
    const name = group[0].attempt.trick.text;
    const difficulty = difficulties[0] ?? getDefaultDifficulty(name);
    const trick = { id: createId(), name, difficulty, createdAt: context.now };
    tricksByKey.set(key, trick);
    newTricks.push(trick);
    if (difficulties.length === 0) defaultedTricks.push(trick);
  }

  return {
    tricks: newTricks,
    notices: [
      ...describeDifficulties('New tricks without a difficulty get one', defaultedTricks),
      ...describeDifficulties(
        "Your tricks keep their difficulty, not the file's",
        contradictedTricks,
      ),
    ],
    getTrickId: ({ attempt }) => getRequired(tricksByKey, attempt.trick.key).id,
  };
}
