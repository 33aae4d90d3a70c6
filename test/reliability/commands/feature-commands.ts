import * as fc from 'fast-check';

import {
  createFeature,
  deleteFeature,
  restoreFeature,
  retireFeature,
  updateFeature,
} from '../../../src/database/features';
import { FEATURE_TYPES } from '../../../src/domain/model';
import { applyRevision } from '../model/milestones';
import { deleteRecord } from '../model/model';
import { isOnMap } from '../model/selectors';
import { defineCommand } from './command';

const PROPERTIES = { name: 'Feature', risk: 'low', lengthM: 4, heightM: 1 } as const;

const typeArbitrary = fc.constantFrom(...FEATURE_TYPES);

export const createFeatureCommand = defineCommand('createFeature', {
  listTargets: (model) => model.spots,
  inputs: { type: typeArbitrary, y: fc.nat(1000) },
  run: async ({ model, write }, { target: spot, type, y }) => {
    // An increasing x puts features with equal y in order of creation, as the model has them.
    const placement = { x: model.step, y, rotation: 0 };
    const id = await write(createFeature, { ...PROPERTIES, spotId: spot.id, type, placement });
    model.features.push({ id, spot, type, y, addedStep: model.step, retiredStep: Infinity });
  },
});

const updateFeatureCommand = defineCommand('updateFeature', {
  listTargets: (model) => model.features,
  inputs: { type: typeArbitrary },
  run: async ({ model, write }, { target: feature, type }) => {
    await write(updateFeature, { ...PROPERTIES, id: feature.id, type });
    applyRevision(model, () => Object.assign(feature, { type }));
  },
});

const retireFeatureCommand = defineCommand('retireFeature', {
  listTargets: (model) => model.features.filter((feature) => isOnMap(feature, model.step)),
  run: async ({ model, write }, { target: feature }) => {
    await write(retireFeature, feature.id);
    feature.retiredStep = model.step;
    model.quickLogRows = model.quickLogRows.filter((row) => row.feature !== feature);
  },
});

const restoreFeatureCommand = defineCommand('restoreFeature', {
  listTargets: (model) => model.features.filter((feature) => !isOnMap(feature, model.step)),
  run: async ({ model, write }, { target: feature }) => {
    await write(restoreFeature, feature.id);
    Object.assign(feature, { addedStep: model.step, retiredStep: Infinity });
  },
});

const deleteFeatureCommand = defineCommand('deleteFeature', {
  listTargets: (model) => model.features,
  run: async ({ model, write }, { target: feature }) => {
    await write(deleteFeature, feature.id);
    applyRevision(model, () => deleteRecord(model, feature));
  },
});

export const FEATURE_COMMANDS = [
  { weight: 6, arbitrary: createFeatureCommand },
  { weight: 3, arbitrary: updateFeatureCommand },
  { weight: 4, arbitrary: retireFeatureCommand },
  { weight: 4, arbitrary: restoreFeatureCommand },
  { weight: 3, arbitrary: deleteFeatureCommand },
];
