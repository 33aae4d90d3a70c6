import * as fc from 'fast-check';

import { createTrick, deleteTrick, mergeTricks, updateTrick } from '../../../src/database/tricks';
import { applyRevision } from '../model/milestones';
import { deleteRecord } from '../model/model';
import { hasQuickLogRow, listAttempts } from '../model/selectors';
import { defineCommand, indexArbitrary, selectItem } from './command';

/** Difficulty 5 is more frequent, so that the highest milestones are within reach. */
const difficultyArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.integer({ min: 1, max: 4 }) },
  { weight: 3, arbitrary: fc.constant(5) },
);

export const createTrickCommand = defineCommand('createTrick', {
  inputs: { difficulty: difficultyArbitrary },
  run: async ({ model, write }, { difficulty }) => {
    const name = `Trick ${model.step}`;
    model.tricks.push({ id: await write(createTrick, { name, difficulty }), name, difficulty });
  },
});

const updateTrickCommand = defineCommand('updateTrick', {
  listTargets: (model) => model.tricks,
  inputs: { difficulty: difficultyArbitrary },
  run: async ({ model, write }, { target: trick, difficulty }) => {
    applyRevision(model, () => Object.assign(trick, { name: `Trick ${model.step}`, difficulty }));
    await write(updateTrick, trick);
  },
});

const mergeTricksCommand = defineCommand('mergeTricks', {
  listTargets: (model) => (model.tricks.length > 1 ? model.tricks : []),
  inputs: { destinationIndex: indexArbitrary },
  run: async ({ model, write }, { target: source, destinationIndex }) => {
    const otherTricks = model.tricks.filter((trick) => trick !== source);
    const destination = selectItem(otherTricks, destinationIndex);
    await write(mergeTricks, { sourceId: source.id, destinationId: destination.id });

    const movableRows = model.quickLogRows.filter(
      ({ feature }) => !hasQuickLogRow(model, { feature, trick: destination }),
    );
    applyRevision(model, () => {
      for (const row of [...listAttempts(model.sessions), ...movableRows]) {
        if (row.trick === source) row.trick = destination;
      }
      deleteRecord(model, source);
    });
  },
});

const deleteTrickCommand = defineCommand('deleteTrick', {
  listTargets: (model) => model.tricks,
  run: async ({ model, write }, { target: trick }) => {
    await write(deleteTrick, trick.id);
    applyRevision(model, () => deleteRecord(model, trick));
  },
});

export const TRICK_COMMANDS = [
  { weight: 3, arbitrary: createTrickCommand },
  { weight: 3, arbitrary: updateTrickCommand },
  { weight: 3, arbitrary: mergeTricksCommand },
  { weight: 2, arbitrary: deleteTrickCommand },
];
