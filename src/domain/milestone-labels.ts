import { MILESTONE_KEYS, type MilestoneKey, type MilestoneRecord } from './milestones';
import { listSeasonsOfDates } from './season';
import { formatCount } from './text';

export const MILESTONE_LABELS: Record<MilestoneKey, string> = {
  firstLap: 'First lap',
  firstTurns: 'Reached First Turns',
  firstLanding: 'First landing',
  fiveTricks: '5 tricks landed',
  parkRegular: 'Reached Park Regular',
  everyType: 'Every type attempted',
  fullCoverage: 'Full coverage',
  styledRider: 'Reached Styled Rider',
  ripper: 'Reached Ripper',
  signature: 'Reached Signature',
  signatureBag: 'Signature bag',
};

/** `records` can span seasons, as after a merge. The message names each milestone once. */
export function formatMilestoneAnnouncement(
  records: MilestoneRecord[],
  seasonStartMonth: number,
): { title: string; message: string } {
  const dates = records.map((record) => record.achievedAt);
  const seasonLabels = listSeasonsOfDates(dates, seasonStartMonth).map((season) => season.label);
  const scope =
    seasonLabels.length === 1 ? seasonLabels[0] : formatCount(seasonLabels.length, 'season');
  const keys = MILESTONE_KEYS.filter((key) => records.some((record) => record.key === key));
  return {
    title: `${keys.length === 1 ? 'New milestone' : 'New milestones'} in ${scope}`,
    message: keys.map((key) => MILESTONE_LABELS[key]).join(', '),
  };
}
