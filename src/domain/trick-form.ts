import type { Schema } from 'yup';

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
