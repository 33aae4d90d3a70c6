import scoreCases from '../../test/fixtures/style-score.json';
import { calculateBandProgress } from './bands';
import { calculateStyleScore } from './style-score';

describe.each(scoreCases)(
  '$landedTrickCount tricks, $landedTypeCount types, difficulty $difficultySum / $attemptCount',
  (scoreCase) => {
    const { total } = calculateStyleScore(scoreCase);

    it(`is in the band ${scoreCase.expectedBand}`, () => {
      expect(calculateBandProgress(total, 1).band.name).toBe(scoreCase.expectedBand);
    });

    it.each([
      [0, scoreCase.expectedLabelsAtRounding0],
      [1, scoreCase.expectedLabelsAtRounding1],
    ] as const)('has at rounding %i the labels %j', (rounding, expectedLabels) => {
      const { scoreLabel, gaugeLabel } = calculateBandProgress(total, rounding);

      expect([scoreLabel, gaugeLabel]).toEqual(expectedLabels);
    });
  },
);

it('splits one difficulty 5 landing into 2 + 4.29 + 30 points', () => {
  const inputs = { landedTrickCount: 1, landedTypeCount: 1, difficultySum: 5, attemptCount: 1 };

  expect(calculateStyleScore(inputs)).toMatchObject({
    spread: { numerator: 28, denominator: 14 },
    typeRange: { numerator: 60, denominator: 14 },
    difficulty: { numerator: 420, denominator: 14 },
  });
});

it.each([
  [0, 0],
  [25, 0.25],
  [40, 0],
  [80, 1],
  [100, 1],
])('fills the gauge at a score of %i to %d', (score, expectedFill) => {
  const { gaugeFill } = calculateBandProgress({ numerator: score, denominator: 1 }, 1);

  expect(gaugeFill).toBe(expectedFill);
});
