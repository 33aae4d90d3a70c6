import { findValidationError, spotSchema } from './schemas';
import { createNameKey } from './text';

it.each([
  ['Épaule', 'épaule'],
  ['Метод', 'метод'],
  ['INDY', 'indy '],
  ['Nose  press', 'nose press'],
  ['ＦＳ １８０', 'fs 180'],
])('gives %j and %j the same name key', (first, second) => {
  expect(createNameKey(first)).toBe(createNameKey(second));
});

it('trims a name and composes its accents', () => {
  expect(spotSchema.validateSync({ name: ' Me\u0301ribel ' })).toEqual({ name: 'M\u00E9ribel' });
});

it.each([
  [40, undefined],
  [41, 'Use 40 characters or fewer'],
])('counts a name of %i emoji by code points', (emojiCount, expectedMessage) => {
  expect(findValidationError(spotSchema, { name: '🏂'.repeat(emojiCount) })).toBe(expectedMessage);
});
