import { formatLandRate, formatPercentage } from './fraction';

it.each([0, 1] as const)('drops a trailing ".0" at rounding %i', (rounding) => {
  expect(formatPercentage(3, 4, rounding)).toBe('75%');
});

it.each([
  [23, 40, 0, '58%'],
  [23, 80, 1, '28.8%'],
  [1, 3, 1, '33.3%'],
] as const)('rounds %i/%i half-up at rounding %i to %s', (count, total, rounding, expected) => {
  expect(formatPercentage(count, total, rounding)).toBe(expected);
});

it.each([
  [199, 200, 0, '99%'],
  [1, 201, 0, '1%'],
  [1999, 2000, 1, '99.9%'],
  [1, 2001, 1, '0.1%'],
  [200, 200, 0, '100%'],
  [0, 200, 0, '0%'],
] as const)(
  'reserves the extremes for exact values: %i/%i at rounding %i is %s',
  (count, total, rounding, expected) => {
    expect(formatPercentage(count, total, rounding)).toBe(expected);
  },
);

it('shows a dash for the land rate without attempts', () => {
  expect(formatLandRate({ attemptCount: 0, landingCount: 0 }, 1)).toBe('—');
});
