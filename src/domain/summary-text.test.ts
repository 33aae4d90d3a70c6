import { buildSeasonReport } from '../../test/factories';
import type { Preferences } from './model';
import type { SeasonReport } from './season-report';
import { formatSummaryText } from './summary-text';

const PREFERENCES: Preferences = {
  riderName: null,
  stance: 'regular',
  seasonStartMonth: 10,
  units: 'metric',
  rounding: 1,
  defaultSessionMark: 7,
};

function buildTrick(name: string, landingCount: number, attemptCount: number) {
  return { name, difficulty: 5, landingCount, attemptCount };
}

/** The lines of each paragraph of the summary. */
function formatParagraphs(report: Partial<SeasonReport>, preferences: Partial<Preferences> = {}) {
  const text = formatSummaryText(buildSeasonReport(report), { ...PREFERENCES, ...preferences });
  const [heading, totals, topTricks, coverage, milestones] = text
    .split('\n\n')
    .map((paragraph) => paragraph.split('\n'));
  return { heading, totals, topTricks, coverage, milestones };
}

it('has every part in an empty season without a rider name', () => {
  expect(formatParagraphs({})).toEqual({
    heading: ['Snowboard season 2026–27', 'Regular stance', '1 Oct 2026 – 30 Sep 2027'],
    totals: ['Sessions: 0', 'Attempts: 0', 'Land rate: —', 'Style: First Turns, 0 of 100'],
    topTricks: ['Top tricks by land rate', 'None with 3 attempts yet'],
    coverage: ['Feature coverage', 'None yet'],
    milestones: ['Milestones', 'None yet'],
  });
});

it("gives the rider's name and stance", () => {
  const { heading } = formatParagraphs({}, { riderName: 'Sam', stance: 'goofy' });

  expect(heading).toContain('Sam · Goofy stance');
});

it.each([
  [1, ['Land rate: 66.7%', 'Style: Park Regular, 36.3 of 100']],
  [0, ['Land rate: 67%', 'Style: Park Regular, 36 of 100']],
] as const)('gives the totals at rounding %i', (rounding, expectedLines) => {
  const report = {
    sessions: [{ date: '2027-01-07', mark: 7 }],
    tricks: [buildTrick('Pretzel', 2, 3)],
    scoreInputs: { landedTrickCount: 1, landedTypeCount: 1, difficultySum: 15, attemptCount: 3 },
  };

  const { totals } = formatParagraphs(report, { rounding });

  expect(totals).toEqual(['Sessions: 1', 'Attempts: 3', ...expectedLines]);
});

it.each([
  [5, '• North Park: 55.6% (5 of 9)'],
  [0, '• North Park: 0%'],
])('gives the coverage of a spot with %i features ridden', (coveredCount, expectedLine) => {
  const features = { coveredCount, totalCount: 9 };
  const spots = [{ id: 'north', name: 'North Park', features, types: features }];

  expect(formatParagraphs({ spots }).coverage).toEqual(['Feature coverage', expectedLine]);
});

it('lists the milestones in the order achieved', () => {
  const milestoneDates = {
    fiveTricks: '2027-01-07',
    parkRegular: '2026-12-20',
    firstLap: '2026-12-20',
  };

  expect(formatParagraphs({ milestoneDates }).milestones).toEqual([
    'Milestones',
    '• First lap: 20 Dec 2026',
    '• Reached Park Regular: 20 Dec 2026',
    '• 5 tricks landed: 7 Jan 2027',
  ]);
});

describe('top tricks', () => {
  function formatTopTricks(tricks: SeasonReport['tricks']) {
    return formatParagraphs({ tricks }, { rounding: 0 }).topTricks.slice(1);
  }

  it('excludes a trick with fewer than 3 attempts', () => {
    expect(formatTopTricks([buildTrick('Indy', 2, 2), buildTrick('Melon', 1, 3)])).toEqual([
      '1. Melon: 33% (1 of 3)',
    ]);
  });

  it('orders by the exact land rate where the displayed rates are equal', () => {
    expect(formatTopTricks([buildTrick('Indy', 133, 200), buildTrick('Melon', 2, 3)])).toEqual([
      '1. Melon: 67% (2 of 3)',
      '2. Indy: 67% (133 of 200)',
    ]);
  });

  it('orders equal rates by more attempts', () => {
    expect(formatTopTricks([buildTrick('Indy', 2, 4), buildTrick('Melon', 4, 8)])).toEqual([
      '1. Melon: 50% (4 of 8)',
      '2. Indy: 50% (2 of 4)',
    ]);
  });

  it('orders equal counts by name', () => {
    expect(formatTopTricks([buildTrick('Melon', 2, 4), buildTrick('Indy', 2, 4)])).toEqual([
      '1. Indy: 50% (2 of 4)',
      '2. Melon: 50% (2 of 4)',
    ]);
  });

  it('ends with the fifth best trick', () => {
    const tricks = [1, 2, 3, 4, 5, 6].map((count) => buildTrick(`Trick ${count}`, count, 10));

    expect(formatTopTricks(tricks).at(-1)).toBe('5. Trick 2: 20% (2 of 10)');
  });
});
