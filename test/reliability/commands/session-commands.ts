import * as fc from 'fast-check';

import { saveSession } from '../../../src/database/save-session';
import { saveSessionReview } from '../../../src/database/session-review';
import { deleteSession } from '../../../src/database/sessions';
import { createId } from '../../../src/domain/id';
import type { SessionFormValues } from '../../../src/domain/session-form';
import { applyRevision, recordAddition } from '../model/milestones';
import {
  addDays,
  deleteRecord,
  type Model,
  type ModelSession,
  type ModelSpot,
} from '../model/model';
import { listSpotFeatures } from '../model/selectors';
import {
  defineCommand,
  indexArbitrary,
  landedArbitrary,
  markArbitrary,
  selectItem,
} from './command';

type AttemptInput = {
  trickIndex: number;
  featureIndex: number;
  landed: boolean;
  quality: number | null;
};

const attemptArbitrary = fc.record<AttemptInput>({
  trickIndex: indexArbitrary,
  featureIndex: indexArbitrary,
  landed: landedArbitrary,
  quality: fc.option(markArbitrary),
});

/** Either recent, so that sessions share dates, or back-filled into up to two earlier seasons. */
const ageInDaysArbitrary = fc.oneof(fc.nat(2), fc.nat(500));

/** Empty when there is no trick, or no feature at `spot`, to select. */
function buildAttempts(model: Model, spot: ModelSpot, inputs: AttemptInput[]) {
  const features = listSpotFeatures(model, spot);
  if (features.length === 0 || model.tricks.length === 0) return [];
  return inputs.map(({ trickIndex, featureIndex, landed, quality }) => ({
    id: createId(),
    trick: selectItem(model.tricks, trickIndex),
    feature: selectItem(features, featureIndex),
    landed,
    quality,
    step: model.step,
  }));
}

function buildFormValues({ id, spot, date, mark, attempts }: ModelSession): SessionFormValues {
  const rows = attempts.map(({ feature, step, ...row }) => ({ ...row, featureId: feature.id }));
  return { id, spotId: spot.id, date, mark, notes: '', attempts: rows };
}

function listSessionsWithAttempts(model: Model) {
  return model.sessions.filter((session) => session.attempts.length > 0);
}

const createSessionCommand = defineCommand('createSession', {
  listTargets: (model) => model.spots,
  inputs: {
    ageInDays: ageInDaysArbitrary,
    mark: markArbitrary,
    rows: fc.oneof(
      fc.array(attemptArbitrary, { maxLength: 4 }),
      fc.array(attemptArbitrary, { maxLength: 50, size: 'max' }),
    ),
  },
  run: async ({ model, write }, { target: spot, ageInDays, mark, rows }) => {
    const date = addDays(model.today, -ageInDays);
    const attempts = buildAttempts(model, spot, rows);
    const session = { id: createId(), spot, date, mark, attempts };
    model.sessions.push(session);
    recordAddition(model, date);
    await write(saveSession, buildFormValues(session));
  },
});

const appendAttemptCommand = defineCommand('appendAttempt', {
  listTargets: listSessionsWithAttempts,
  inputs: { row: attemptArbitrary },
  run: async ({ model, write }, { target: session, row }) => {
    session.attempts.push(...buildAttempts(model, session.spot, [row]));
    recordAddition(model, session.date);
    await write(saveSession, buildFormValues(session));
  },
});

const updateAttemptCommand = defineCommand('updateAttempt', {
  listTargets: listSessionsWithAttempts,
  inputs: {
    attemptIndex: indexArbitrary,
    field: fc.constantFrom('trick', 'feature', 'landed', 'quality'),
    row: attemptArbitrary,
  },
  run: async ({ model, write }, { target: session, attemptIndex, field, row }) => {
    const attempt = selectItem(session.attempts, attemptIndex);
    const [newValues] = buildAttempts(model, session.spot, [row]);
    applyRevision(model, () => Object.assign(attempt, { [field]: newValues[field] }));
    await write(saveSession, buildFormValues(session));
  },
});

const deleteAttemptCommand = defineCommand('deleteAttempt', {
  listTargets: listSessionsWithAttempts,
  inputs: { attemptIndex: indexArbitrary },
  run: async ({ model, write }, { target: session, attemptIndex }) => {
    applyRevision(model, () => deleteRecord(model, selectItem(session.attempts, attemptIndex)));
    await write(saveSession, buildFormValues(session));
  },
});

const updateDateCommand = defineCommand('updateDate', {
  listTargets: (model) => model.sessions,
  inputs: { ageInDays: ageInDaysArbitrary },
  run: async ({ model, write }, { target: session, ageInDays }) => {
    applyRevision(model, () => Object.assign(session, { date: addDays(model.today, -ageInDays) }));
    await write(saveSession, buildFormValues(session));
  },
});

const updateMarkCommand = defineCommand('updateMark', {
  listTargets: (model) => model.sessions,
  inputs: { mark: markArbitrary, isReview: fc.boolean() },
  run: async ({ write }, { target: session, mark, isReview }) => {
    session.mark = mark;
    await write(isReview ? saveSessionReview : saveSession, buildFormValues(session));
  },
});

const deleteSessionCommand = defineCommand('deleteSession', {
  listTargets: (model) => model.sessions,
  run: async ({ model, write }, { target: session }) => {
    await write(deleteSession, session.id);
    applyRevision(model, () => deleteRecord(model, session));
  },
});

export const SESSION_COMMANDS = [
  { weight: 18, arbitrary: createSessionCommand },
  { weight: 4, arbitrary: appendAttemptCommand },
  { weight: 6, arbitrary: updateAttemptCommand },
  { weight: 3, arbitrary: deleteAttemptCommand },
  { weight: 3, arbitrary: updateDateCommand },
  { weight: 2, arbitrary: updateMarkCommand },
  { weight: 2, arbitrary: deleteSessionCommand },
];
