import type { Schema } from 'yup';

import { findCatalogueTrick } from './catalogue/catalogue';
import { trickNameSchema, trickSchema } from './schemas';
import { createNameKey } from './text';

export function createTrickFormSchema(otherTrickNames: string[]): Schema {
  const usedNameKeys = new Set(otherTrickNames.map(createNameKey));
  return trickSchema.shape({
    name: trickNameSchema.test(
      'unique',
      'You already have a trick with this name',
      (name = '') => !usedNameKeys.has(createNameKey(name)),
    ),
  });
}

/** The difficulty of a new trick called `name`, until the rider selects one. */
export function getDefaultDifficulty(name: string): number {
  return findCatalogueTrick(name)?.difficulty ?? 1;
}
