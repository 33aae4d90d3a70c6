import {
  createFeatureFormSchema,
  createFeatureFormValues,
  parseFeatureFormValues,
} from './feature-form';
import { findValidationError } from './schemas';

const RAIL = { name: 'Rail', type: 'rail', risk: 'low', lengthM: 6, heightM: 0.5 } as const;

function validateChange(change, units, feature = RAIL) {
  return findValidationError(createFeatureFormSchema(feature, units), {
    ...createFeatureFormValues(feature, units),
    ...change,
  });
}

it.each([0.5, 6, 60])('keeps an unchanged length of exactly %d m in imperial', (lengthM) => {
  const feature = { ...RAIL, lengthM };
  const values = { ...createFeatureFormValues(feature, 'imperial'), name: 'Renamed' };

  expect(parseFeatureFormValues(values, feature, 'imperial').lengthM).toBe(lengthM);
});

it.each([0.5, 60])('accepts the unchanged limit of %d m in imperial', (lengthM) => {
  expect(validateChange({ name: 'Renamed' }, 'imperial', { ...RAIL, lengthM })).toBeUndefined();
});

it.each([{ length: '1.64' }, { length: '196.86' }, { height: '0' }, { height: '32.81' }])(
  'accepts the stated imperial limit %j',
  (change) => {
    expect(validateChange(change, 'imperial')).toBeUndefined();
  },
);

it.each([
  [{ length: '0.4' }, 'metric', 'Enter a number from 0.5 to 60 m'],
  [{ length: '60.1' }, 'metric', 'Enter a number from 0.5 to 60 m'],
  [{ length: '' }, 'metric', 'Enter a number from 0.5 to 60 m'],
  [{ height: '6m' }, 'metric', 'Enter a number from 0 to 10 m'],
  [{ length: '197' }, 'imperial', 'Enter a number from 1.64 to 196.86 ft'],
  [{ height: '33' }, 'imperial', 'Enter a number from 0 to 32.81 ft'],
  [{ name: '  ' }, 'metric', 'Enter a name'],
  [{ name: 'x'.repeat(31) }, 'metric', 'Use 30 characters or fewer'],
])('rejects %j in %s units with %j', (change, units, expectedMessage) => {
  expect(validateChange(change, units)).toBe(expectedMessage);
});
