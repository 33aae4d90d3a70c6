import { formatScoreChange } from './score-change';

it.each([
  [44, 7, 1, '+6.3'],
  [44, 7, 0, '+6'],
  [2, 1, 1, '+2'],
  [-1, 4, 1, '−0.3'],
  [-1, 4, 0, '±0'],
  [0, 14, 1, '±0'],
] as const)(
  'formats %i/%i at rounding %i as %s',
  (numerator, denominator, rounding, expectedLabel) => {
    expect(formatScoreChange({ numerator, denominator }, rounding)).toBe(expectedLabel);
  },
);
