import { formatScoreComparison } from './score-comparison';

it.each([
  [4560, 4140, 1, 'Up 4.2 from 41.4 in 2025–26'],
  [1830, 3630, 1, 'Down 18 from 36.3 in 2025–26'],
  [4540, 4460, 0, 'Level with 45 in 2025–26'],
  [0, 2950, 1, 'Score to beat: 29.5 in 2025–26'],
  // 39.98 is displayed as 39.9, because it has not reached the band at 40.
  [4000, 3998, 1, 'Up 0.1 from 39.9 in 2025–26'],
] as const)(
  'compares %i with %i hundredths at rounding %i',
  (numerator, previousNumerator, rounding, expectedText) => {
    const previous = {
      score: { numerator: previousNumerator, denominator: 100 },
      seasonLabel: '2025–26',
    };

    expect(formatScoreComparison({ numerator, denominator: 100 }, previous, rounding)).toBe(
      expectedText,
    );
  },
);
