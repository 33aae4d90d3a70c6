import type { AttemptCounts } from './model';

export type TrickTrend = 'new' | 'learning' | 'holding' | 'slipping';

/** The number of a trick's last attempts that count as recent. */
export const TREND_WINDOW_SIZE = 10;

export const MIN_TREND_ATTEMPT_COUNT = 4;
export const HOLDING_PERCENTAGE = 70;

function isHolding({ attemptCount, landingCount }: AttemptCounts): boolean {
  return (
    attemptCount >= MIN_TREND_ATTEMPT_COUNT &&
    100 * landingCount >= HOLDING_PERCENTAGE * attemptCount
  );
}

/** `recentLandingCount` counts the landings among the last `TREND_WINDOW_SIZE` attempts. */
export function calculateTrickTrend(
  allTime: AttemptCounts,
  recentLandingCount: number,
): TrickTrend {
  if (allTime.attemptCount < MIN_TREND_ATTEMPT_COUNT) return 'new';
  const recent = {
    attemptCount: Math.min(allTime.attemptCount, TREND_WINDOW_SIZE),
    landingCount: recentLandingCount,
  };
  if (isHolding(recent)) return 'holding';
  const earlier = {
    attemptCount: allTime.attemptCount - recent.attemptCount,
    landingCount: allTime.landingCount - recent.landingCount,
  };
  return isHolding(earlier) ? 'slipping' : 'learning';
}
