import { indexById } from '../domain/collections';
import type { Backup } from '../domain/logbook';
import { createNameKey } from '../domain/text';
import { createDamageError } from './record-checks';

/** Names the first invalid record by its position: "attempt 12 " and then `problem`. */
function checkEach<Item>(
  records: Item[],
  noun: string,
  problem: string,
  isValid: (record: Item) => boolean,
): void {
  const index = records.findIndex((record) => !isValid(record));
  if (index >= 0) throw createDamageError(`${noun} ${index + 1} ${problem}`);
}

function checkUnique<Item>(records: Item[], noun: string, getKey: (record: Item) => string): void {
  const keys = new Set<string>();
  for (const [index, record] of records.entries()) {
    const key = getKey(record);
    if (keys.has(key)) throw createDamageError(`${noun} ${index + 1} repeats an earlier one`);
    keys.add(key);
  }
}

function checkUniqueIds(records: { id: string }[], noun: string): void {
  checkUnique(records, noun, (record) => record.id);
}

/** Checks the rules between records that the database's constraints would reject a restore for. */
export function checkBackupConsistency(backup: Backup): void {
  const { attempts, quickLogRows, sessionDrafts } = backup;
  const recordsById = {
    spot: indexById(backup.spots),
    feature: indexById(backup.features),
    trick: indexById(backup.tricks),
    session: indexById(backup.sessions),
  };

  function checkReferences<Target extends keyof typeof recordsById>(
    records: Record<`${NoInfer<Target>}Id`, string>[],
    noun: string,
    targets: Target[],
  ): void {
    for (const target of targets) {
      const key = `${target}Id` as const;
      checkEach(records, noun, `refers to a ${target} that isn't in the file`, (record) =>
        recordsById[target].has(record[key]),
      );
    }
  }

  checkUniqueIds(backup.spots, 'spot');
  checkUniqueIds(backup.features, 'feature');
  checkUniqueIds(backup.tricks, 'trick');
  checkUniqueIds(backup.sessions, 'session');
  checkUniqueIds(attempts, 'attempt');
  checkUniqueIds(sessionDrafts, 'session draft');
  checkUnique(backup.tricks, 'trick', (trick) => createNameKey(trick.name));
  checkUnique(backup.milestoneRecords, 'milestone', (row) => `${row.seasonStartYear} ${row.key}`);
  checkUnique(quickLogRows, 'Quick log row', (row) => `${row.featureId} ${row.trickId}`);
  if (backup.spots.filter((spot) => spot.isActive).length > 1) {
    throw createDamageError('more than one spot is active');
  }

  checkReferences(backup.features, 'feature', ['spot']);
  checkReferences(backup.sessions, 'session', ['spot']);
  checkReferences(attempts, 'attempt', ['session', 'trick', 'feature']);
  checkReferences(quickLogRows, 'Quick log row', ['trick', 'feature']);
  checkReferences(sessionDrafts, 'session draft', ['spot']);
  checkEach(
    attempts,
    'attempt',
    'is on a feature at another spot than its session',
    ({ featureId, sessionId }) =>
      recordsById.feature.get(featureId)?.spotId === recordsById.session.get(sessionId)?.spotId,
  );
}
