import { recordBackup } from '../../src/database/backup-status';
import {
  createFeature,
  deleteFeature,
  restoreFeature,
  retireFeature,
  updateFeature,
  updateFeaturePlacement,
} from '../../src/database/features';
import {
  logAttempts,
  undoLoggedBatch,
  updateAttemptQuality,
} from '../../src/database/log-attempts';
import { addQuickLogRow, removeQuickLogRow } from '../../src/database/quick-log-rows';
import { saveSession } from '../../src/database/save-session';
import { deleteSessionDraft, saveSessionDraft } from '../../src/database/session-drafts';
import { saveSessionReview } from '../../src/database/session-review';
import { deleteSession } from '../../src/database/sessions';
import { createSpotFromLayout } from '../../src/database/spot-layout';
import { activateSpot, createSpot, deleteSpot, renameSpot } from '../../src/database/spots';
import type { Transaction } from '../../src/database/transaction';
import { createTrick, deleteTrick, mergeTricks, updateTrick } from '../../src/database/tricks';
import { updatePreferences } from '../../src/database/update-preferences';
import { restoreBackup } from '../../src/database/write-logbook';
import { parseBackup } from '../../src/formats/backup';
import { parseCsvTable } from '../../src/formats/csv/table';
import { parseSpotFile } from '../../src/formats/spot-file';
import { importCsv } from '../../src/queries/file-transfers';
import {
  buildAttemptRow,
  insertFeature,
  insertQuickLogRow,
  insertSession,
  insertSessionDraft,
  insertSpot,
  insertTrick,
} from '../factories';
import { readFixture } from '../read-fixture';
import { createTestDatabase } from '../test-database';

/** Two seasons, with a record for each of `WRITES` to change. */
export async function createLogbook() {
  const database = await createTestDatabase();
  const spotId = await insertSpot(database);
  const inactiveSpotId = await insertSpot(database, 'South Park');
  const { featureId, trickId } = await insertQuickLogRow(database, 'Indy');
  const unusedTrickId = await insertTrick(database, { name: 'Melon', difficulty: 5 });
  const retiredFeatureId = await insertFeature(database);
  await database.write((transaction) => retireFeature(transaction, retiredFeatureId));
  const session = await insertSession(database, {
    date: '2026-03-01',
    attempts: [{ featureId }, { featureId }],
  });
  const batch = await database.write((transaction) =>
    logAttempts(transaction, { spotId, rows: [{ featureId, trickId }], landed: true }),
  );
  const draft = await insertSessionDraft(database, {
    spotId,
    attempts: [buildAttemptRow({ featureId }), buildAttemptRow({ featureId, trick: 'Method' })],
  });
  // The next Quick log tap creates a session.
  database.clock.setTime('2027-01-08T12:00:00');
  return {
    database,
    spotId,
    inactiveSpotId,
    featureId,
    retiredFeatureId,
    trickId,
    unusedTrickId,
    session,
    batch,
    draft,
  };
}

type Logbook = Awaited<ReturnType<typeof createLogbook>>;

function defineWrite<Input>(
  operation: (transaction: Transaction, input: Input) => Promise<unknown>,
  buildInput: (logbook: Logbook) => Input | Promise<Input>,
  title = operation.name,
) {
  return { operation, buildInput, title };
}

export type Write = ReturnType<typeof defineWrite>;

const RAIL = { name: 'Down rail', type: 'rail', risk: 'high', lengthM: 6, heightM: 1 } as const;
const METHOD = { name: 'Method', difficulty: 5 };

export const WRITES: Write[] = [
  defineWrite(createSpot, () => ({ name: 'East Park' })),
  defineWrite(renameSpot, ({ spotId }) => ({ id: spotId, name: 'East Park' })),
  defineWrite(activateSpot, ({ inactiveSpotId }) => inactiveSpotId),
  defineWrite(deleteSpot, ({ spotId }) => spotId),

  defineWrite(createFeature, ({ spotId }) => ({ ...RAIL, spotId })),
  defineWrite(updateFeature, ({ featureId }) => ({ ...RAIL, id: featureId })),
  defineWrite(updateFeaturePlacement, ({ featureId: id }) => ({ id, getChange: () => ({ x: 1 }) })),
  defineWrite(retireFeature, ({ featureId }) => featureId),
  defineWrite(restoreFeature, ({ retiredFeatureId }) => retiredFeatureId),
  defineWrite(deleteFeature, ({ featureId }) => featureId),

  defineWrite(createTrick, () => METHOD),
  defineWrite(updateTrick, ({ trickId }) => ({ ...METHOD, id: trickId })),
  defineWrite(mergeTricks, ({ trickId, unusedTrickId }) => ({
    sourceId: trickId,
    destinationId: unusedTrickId,
  })),
  defineWrite(deleteTrick, ({ trickId }) => trickId),

  defineWrite(saveSession, ({ draft }) => draft, 'saveSession of a draft with a new trick'),
  defineWrite(
    saveSession,
    ({ session, featureId }) => ({
      ...session,
      date: '2027-01-02',
      attempts: [{ ...session.attempts[0], landed: false }, buildAttemptRow({ featureId })],
    }),
    'saveSession into another season, with an edited, a deleted and a new attempt',
  ),
  defineWrite(saveSessionReview, ({ session }) => ({ id: session.id, mark: 3, notes: 'Icy' })),
  defineWrite(deleteSession, ({ session }) => session.id),
  defineWrite(saveSessionDraft, ({ draft }) => ({ ...draft, notes: 'Icy' })),
  defineWrite(deleteSessionDraft, ({ draft }) => draft.id),

  defineWrite(addQuickLogRow, ({ featureId }) => ({ featureId, trick: { ...METHOD, id: null } })),
  defineWrite(removeQuickLogRow, ({ featureId, trickId }) => ({ featureId, trickId })),
  defineWrite(logAttempts, ({ spotId, featureId, trickId }) => ({
    spotId,
    rows: [{ featureId, trickId }],
    landed: true,
  })),
  defineWrite(updateAttemptQuality, ({ batch }) => ({ attemptIds: batch.attemptIds, quality: 8 })),
  defineWrite(undoLoggedBatch, ({ batch }) => batch),

  defineWrite(updatePreferences, () => ({ seasonStartMonth: 1 })),
  defineWrite(recordBackup, () => '2027-01-08T12:00:00.000Z'),
  defineWrite(restoreBackup, () => parseBackup(readFixture('backup-v1.json'))),
  defineWrite(importCsv, () => parseCsvTable(readFixture('csv/clean.csv'))),
  defineWrite(createSpotFromLayout, () => parseSpotFile(readFixture('spot-v1.json'))),
];
