import { activateSpot, createSpot, deleteSpot, renameSpot } from '../../../src/database/spots';
import { applyRevision } from '../model/milestones';
import { deleteRecord } from '../model/model';
import { listSessions } from '../model/selectors';
import { defineCommand } from './command';

export const createSpotCommand = defineCommand('createSpot', {
  run: async ({ model, write }) => {
    const name = `Spot ${model.step}`;
    const spot = { id: await write(createSpot, { name }), name };
    model.spots.push(spot);
    model.activeSpot ??= spot;
  },
});

const renameSpotCommand = defineCommand('renameSpot', {
  listTargets: (model) => model.spots,
  run: async ({ model, write }, { target: spot }) => {
    spot.name = `Spot ${model.step}`;
    await write(renameSpot, spot);
  },
});

const activateSpotCommand = defineCommand('activateSpot', {
  listTargets: (model) => model.spots,
  run: async ({ model, write }, { target: spot }) => {
    await write(activateSpot, spot.id);
    model.activeSpot = spot;
  },
});

const deleteSpotCommand = defineCommand('deleteSpot', {
  listTargets: (model) => model.spots,
  run: async ({ model, write }, { target: spot }) => {
    await write(deleteSpot, spot.id);
    applyRevision(model, () => deleteRecord(model, spot));
    if (model.activeSpot === spot) {
      model.activeSpot = listSessions(model).at(-1)?.spot ?? model.spots.at(-1);
    }
  },
});

export const SPOT_COMMANDS = [
  { weight: 2, arbitrary: createSpotCommand },
  { weight: 1, arbitrary: renameSpotCommand },
  { weight: 1, arbitrary: activateSpotCommand },
  { weight: 1, arbitrary: deleteSpotCommand },
];
