import * as fc from 'fast-check';

import {
  logAttempts,
  undoLoggedBatch,
  updateAttemptQuality,
} from '../../../src/database/log-attempts';
import { addQuickLogRow, removeQuickLogRow } from '../../../src/database/quick-log-rows';
import { applyRevision, recordAddition } from '../model/milestones';
import { deleteRecord, type Model, type ModelRow } from '../model/model';
import {
  hasQuickLogRow,
  isOnMap,
  listAttempts,
  listQuickLogRows,
  listTodaysSessions,
} from '../model/selectors';
import { type CommandContext, defineCommand, landedArbitrary, markArbitrary } from './command';

function getRowKey({ feature, trick }: ModelRow) {
  return { featureId: feature.id, trickId: trick.id };
}

async function logRows({ model, write }: CommandContext, rows: ModelRow[], landed: boolean) {
  const { spot } = rows[0].feature;
  const batch = await write(logAttempts, { spotId: spot.id, rows: rows.map(getRowKey), landed });

  const defaults = { date: model.today, mark: model.preferences.defaultSessionMark };
  const storedSession = listTodaysSessions(model, spot).at(-1);
  const session = storedSession ?? { id: batch.session.id, spot, ...defaults, attempts: [] };
  if (!storedSession) model.sessions.push(session);

  const attempts = rows.map((row, index) => ({
    ...row,
    id: batch.attemptIds[index],
    landed,
    quality: null,
    step: model.step,
  }));
  session.attempts.push(...attempts);
  recordAddition(model, model.today);
  model.taps.push({ batch, attempts, session, createdValues: storedSession ? null : defaults });
}

/** The last tap that still has an attempt, if there is one. */
function listUndoTargets(model: Model) {
  const storedAttempts = listAttempts(model.sessions);
  return model.taps
    .filter((tap) => tap.attempts.some((attempt) => storedAttempts.includes(attempt)))
    .slice(-1);
}

export const addRowCommand = defineCommand('addRow', {
  listTargets: (model) =>
    model.features
      .filter((feature) => isOnMap(feature, model.step))
      .flatMap((feature) => model.tricks.map((trick) => ({ feature, trick }))),
  run: async ({ model, write }, { target: row }) => {
    await write(addQuickLogRow, { featureId: row.feature.id, trick: row.trick });
    if (!hasQuickLogRow(model, row)) model.quickLogRows.push(row);
  },
});

const removeRowCommand = defineCommand('removeRow', {
  listTargets: (model) => model.quickLogRows,
  run: async ({ model, write }, { target: row }) => {
    await write(removeQuickLogRow, getRowKey(row));
    deleteRecord(model, row);
  },
});

const logAttemptCommand = defineCommand('logAttempt', {
  listTargets: (model) => model.quickLogRows,
  inputs: { landed: landedArbitrary },
  run: (context, { target: row, landed }) => logRows(context, [row], landed),
});

const logLandingForEachRowCommand = defineCommand('logLandingForEachRow', {
  listTargets: (model) =>
    model.spots.map((spot) => listQuickLogRows(model, spot)).filter((rows) => rows.length > 0),
  run: (context, { target: rows }) => logRows(context, rows, true),
});

const updateQualityCommand = defineCommand('updateQuality', {
  listTargets: listUndoTargets,
  inputs: { quality: fc.option(markArbitrary) },
  run: async ({ write }, { target: tap, quality }) => {
    await write(updateAttemptQuality, { attemptIds: tap.batch.attemptIds, quality });
    for (const attempt of tap.attempts) attempt.quality = quality;
  },
});

const undoCommand = defineCommand('undo', {
  listTargets: listUndoTargets,
  run: async ({ model, write }, { target: { batch, attempts, session, createdValues } }) => {
    await write(undoLoggedBatch, batch);
    const isAsCreated = session.date === createdValues?.date && session.mark === createdValues.mark;
    applyRevision(model, () => {
      for (const attempt of attempts) deleteRecord(model, attempt);
      if (isAsCreated && session.attempts.length === 0) deleteRecord(model, session);
    });
  },
});

export const QUICK_LOG_COMMANDS = [
  { weight: 4, arbitrary: addRowCommand },
  { weight: 1, arbitrary: removeRowCommand },
  { weight: 10, arbitrary: logAttemptCommand },
  { weight: 4, arbitrary: logLandingForEachRowCommand },
  { weight: 2, arbitrary: updateQualityCommand },
  { weight: 6, arbitrary: undoCommand },
];
