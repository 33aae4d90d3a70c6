import type { AttemptCounts, Feature, FeatureType, Risk, Rounding, Stance, Units } from './model';
import { formatCount } from './text';
import type { TrickTrend } from './trick-trend';

export const FEATURE_TYPE_LABELS: Record<FeatureType, string> = {
  box: 'Box',
  rail: 'Rail',
  kinkedRail: 'Kinked rail',
  jump: 'Jump',
  pipe: 'Pipe',
  wall: 'Wall',
  other: 'Other',
};

export const RISK_LABELS: Record<Risk, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  extreme: 'Extreme',
};

export const TRICK_TREND_LABELS: Record<TrickTrend, string> = {
  new: 'New',
  learning: 'Learning',
  holding: 'Holding',
  slipping: 'Slipping',
};

export const STANCE_LABELS: Record<Stance, string> = { regular: 'Regular', goofy: 'Goofy' };

export const UNITS_LABELS: Record<Units, string> = { metric: 'Metric', imperial: 'Imperial' };

export const ROUNDING_LABELS: Record<Rounding, string> = { 0: '0 decimals', 1: '1 decimal' };

export const SAVE_ERROR_MESSAGE = "Couldn't save, try again";
export const READ_ERROR_MESSAGE = "Couldn't read your logbook";

/** "Kinked rail, High risk" */
export function formatTypeAndRisk({ type, risk }: Pick<Feature, 'type' | 'risk'>): string {
  return `${FEATURE_TYPE_LABELS[type]}, ${RISK_LABELS[risk]} risk`;
}

export function formatAttemptResult(landed: boolean): string {
  return landed ? 'Landed' : 'Missed';
}

/** "Delete Indy and its 3 attempts?" */
export function formatDeletionQuestion(subject: string, attemptCount: number): string {
  if (attemptCount === 0) return `Delete ${subject}?`;
  return `Delete ${subject} and its ${formatCount(attemptCount, 'attempt')}?`;
}

/** "3 of 4 landed" */
export function formatLandingCount({ attemptCount, landingCount }: AttemptCounts): string {
  return attemptCount === 0 ? 'No attempts' : `${landingCount} of ${attemptCount} landed`;
}
