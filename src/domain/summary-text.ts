import { calculateBandProgress } from './bands';
import { formatDate } from './dates';
import { formatLandRate, formatPercentage } from './fraction';
import { STANCE_LABELS } from './labels';
import { MILESTONE_LABELS } from './milestone-labels';
import { MILESTONE_KEYS } from './milestones';
import type { Preferences, Rounding } from './model';
import { formatSeasonDates } from './season';
import type { SeasonReport } from './season-report';
import { calculateStyleScore } from './style-score';
import { sortTricks } from './trick-sort';

const TOP_TRICK_COUNT = 5;
const TOP_TRICK_MIN_ATTEMPT_COUNT = 3;

function formatHeading({ season }: SeasonReport, { riderName, stance }: Preferences): string[] {
  const stanceLabel = `${STANCE_LABELS[stance]} stance`;
  return [
    `Snowboard season ${season.label}`,
    riderName === null ? stanceLabel : `${riderName} · ${stanceLabel}`,
    formatSeasonDates(season),
  ];
}

function formatTotals(report: SeasonReport, rounding: Rounding): string[] {
  const { attemptCount } = report.scoreInputs;
  const landingCount = report.tricks.reduce((sum, trick) => sum + trick.landingCount, 0);
  const score = calculateStyleScore(report.scoreInputs).total;
  const { band, scoreLabel } = calculateBandProgress(score, rounding);
  return [
    `Sessions: ${report.sessions.length}`,
    `Attempts: ${attemptCount}`,
    `Land rate: ${formatLandRate({ attemptCount, landingCount }, rounding)}`,
    `Style: ${band.name}, ${scoreLabel} of 100`,
  ];
}

function formatTopTricks({ tricks }: SeasonReport, rounding: Rounding): string[] {
  const eligibleTricks = tricks.filter(
    (trick) => trick.attemptCount >= TOP_TRICK_MIN_ATTEMPT_COUNT,
  );
  return sortTricks(eligibleTricks, 'landRate')
    .slice(0, TOP_TRICK_COUNT)
    .map((trick, index) => {
      const counts = `${trick.landingCount} of ${trick.attemptCount}`;
      return `${index + 1}. ${trick.name}: ${formatLandRate(trick, rounding)} (${counts})`;
    });
}

function formatSpotCoverage({ spots }: SeasonReport, rounding: Rounding): string[] {
  return spots.map(({ name, features: { coveredCount, totalCount } }) => {
    const line = `• ${name}: ${formatPercentage(coveredCount, totalCount, rounding)}`;
    return coveredCount === 0 ? line : `${line} (${coveredCount} of ${totalCount})`;
  });
}

/** In the order achieved. */
function formatMilestones({ milestoneDates }: SeasonReport): string[] {
  const dates = [...new Set(Object.values(milestoneDates))].sort();
  return dates.flatMap((date) =>
    MILESTONE_KEYS.filter((key) => milestoneDates[key] === date).map(
      (key) => `• ${MILESTONE_LABELS[key]}: ${formatDate(date)}`,
    ),
  );
}

function formatList(title: string, lines: string[], emptyLine = 'None yet'): string[] {
  return [title, ...(lines.length > 0 ? lines : [emptyLine])];
}

/** Plain text with short lines, no markup and no column alignment, so that it suits a chat. */
export function formatSummaryText(report: SeasonReport, preferences: Preferences): string {
  const { rounding } = preferences;
  const paragraphs = [
    formatHeading(report, preferences),
    formatTotals(report, rounding),
    formatList(
      'Top tricks by land rate',
      formatTopTricks(report, rounding),
      `None with ${TOP_TRICK_MIN_ATTEMPT_COUNT} attempts yet`,
    ),
    formatList('Feature coverage', formatSpotCoverage(report, rounding)),
    formatList('Milestones', formatMilestones(report)),
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
