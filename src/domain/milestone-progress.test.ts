import { buildSeasonReport } from '../../test/factories';
import { calculateMilestoneProgress } from './milestone-progress';

function buildSpot(name: string, coveredCount: number, totalCount: number) {
  return {
    id: name,
    name,
    features: { coveredCount, totalCount },
    types: { coveredCount: 1, totalCount: 2 },
  };
}

it.each([
  ['firstLap', 0, 1],
  ['fiveTricks', 3, 5],
  ['everyType', 1, 2],
  ['fullCoverage', 4, 9],
  ['parkRegular', 10.3, 20],
  ['signature', 10.3, 80],
  ['signatureBag', 2, 5],
] as const)('measures %s as %d of %d', (key, value, target) => {
  const report = buildSeasonReport({
    scoreInputs: { landedTrickCount: 3, landedTypeCount: 1, difficultySum: 9, attemptCount: 9 },
    signatureTrickCount: 2,
    spots: [buildSpot('North Park', 4, 9)],
  });

  expect(calculateMilestoneProgress(key, report, 1)).toMatchObject({ value, target });
});

it('does not round a score of 19.6 up to its target', () => {
  const scoreInputs = {
    landedTrickCount: 4,
    landedTypeCount: 2,
    difficultySum: 7,
    attemptCount: 5,
  };

  const progress = calculateMilestoneProgress('parkRegular', buildSeasonReport({ scoreInputs }), 0);

  expect(progress).toMatchObject({ value: 19, target: 20 });
});

it('measures coverage at the spot with the highest covered share', () => {
  const spots = [
    buildSpot('Empty', 0, 0),
    buildSpot('North Park', 5, 9),
    buildSpot('South Park', 3, 4),
  ];

  expect(calculateMilestoneProgress('fullCoverage', buildSeasonReport({ spots }), 1)).toEqual({
    value: 3,
    target: 4,
    description: 'Features ridden at South Park',
  });
});

it('asks for another attempt when retiring a feature completed the coverage', () => {
  const report = buildSeasonReport({ spots: [buildSpot('North Park', 4, 4)] });

  expect(calculateMilestoneProgress('fullCoverage', report, 1).description).toBe(
    'Log one more attempt at North Park',
  );
});

it('asks for features when no spot has any', () => {
  const report = buildSeasonReport({ spots: [buildSpot('North Park', 0, 0)] });

  expect(calculateMilestoneProgress('fullCoverage', report, 1).description).toBe(
    'Add features to a spot first',
  );
});
