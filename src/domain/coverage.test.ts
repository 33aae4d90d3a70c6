import { calculateSeasonCoverage, type CoverageFeature, isCoverageComplete } from './coverage';

const EARLIER = '2027-01-01T12:00:00.000Z';
const INSTANT = '2027-01-07T12:00:00.000Z';
const LATER = '2027-01-14T12:00:00.000Z';

function buildFeature(id: string, overrides: Partial<CoverageFeature> = {}): CoverageFeature {
  return { id, type: 'box', addedAt: EARLIER, retiredAt: null, ...overrides };
}

it('counts an attempted feature as covered after it is retired', () => {
  const features = [buildFeature('box', { retiredAt: EARLIER })];

  const coverage = calculateSeasonCoverage(features, new Set(['box']), INSTANT);

  expect(coverage.features).toEqual({ coveredCount: 1, totalCount: 1 });
});

it.each([
  ['added at the instant', 1, { addedAt: INSTANT }],
  ['added later', 0, { addedAt: LATER }],
  ['retired at the instant', 0, { retiredAt: INSTANT }],
  ['retired later', 1, { retiredAt: LATER }],
])('counts an unattempted feature %s as %i', (_, expectedCount, overrides) => {
  const coverage = calculateSeasonCoverage([buildFeature('box', overrides)], new Set(), INSTANT);

  expect(coverage.features).toEqual({ coveredCount: 0, totalCount: expectedCount });
});

it('covers a type with any one feature of that type', () => {
  const features = [
    buildFeature('box1'),
    buildFeature('box2'),
    buildFeature('rail', { type: 'rail' }),
  ];

  const coverage = calculateSeasonCoverage(features, new Set(['box1']), INSTANT);

  expect(coverage.types).toEqual({ coveredCount: 1, totalCount: 2 });
});

it.each([
  [4, 4, true],
  [4, 5, false],
  [0, 0, false],
])('reports %i of %i as complete: %s', (coveredCount, totalCount, expectedResult) => {
  expect(isCoverageComplete({ coveredCount, totalCount })).toBe(expectedResult);
});
