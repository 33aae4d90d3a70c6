import { calculateTrickTrend } from './trick-trend';

it.each([
  ['no attempts', 'new', 0, 0, 0],
  ['3 of 3', 'new', 3, 3, 3],
  ['3 of 4', 'holding', 4, 3, 3],
  ['2 of 4', 'learning', 4, 2, 2],
  ['7 of 10 after 0 of 20', 'holding', 30, 7, 7],
  ['6 of 10 after 3 of 4', 'slipping', 14, 9, 6],
  ['6 of 10 after 7 of 10', 'slipping', 20, 13, 6],
  ['6 of 10 after 3 of 3', 'learning', 13, 9, 6],
  ['6 of 10 after 69 of 100', 'learning', 110, 75, 6],
])(
  'rates %s as %s',
  (_description, expectedTrend, attemptCount, landingCount, recentLandingCount) => {
    expect(calculateTrickTrend({ attemptCount, landingCount }, recentLandingCount)).toBe(
      expectedTrend,
    );
  },
);
