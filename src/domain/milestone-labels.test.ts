import { formatMilestoneAnnouncement } from './milestone-labels';
import type { MilestoneRecord } from './milestones';

it('names the season of the milestone', () => {
  const record: MilestoneRecord = {
    seasonStartYear: 2025,
    key: 'ripper',
    achievedAt: '2026-02-01',
  };

  expect(formatMilestoneAnnouncement([record], 10)).toEqual({
    title: 'New milestone in 2025–26',
    message: 'Reached Ripper',
  });
});

it('names each milestone of several seasons once, in display order', () => {
  const records: MilestoneRecord[] = [
    { seasonStartYear: 2025, key: 'firstLanding', achievedAt: '2026-02-01' },
    { seasonStartYear: 2025, key: 'firstLap', achievedAt: '2026-02-01' },
    { seasonStartYear: 2026, key: 'firstLap', achievedAt: '2027-01-07' },
  ];

  expect(formatMilestoneAnnouncement(records, 10)).toEqual({
    title: 'New milestones in 2 seasons',
    message: 'First lap, First landing',
  });
});
