import type { Attempt, AttemptCounts, Feature, Trick } from './model';

export type QuickLogRowKey = Pick<Attempt, 'featureId' | 'trickId'>;

export type QuickLogRow = QuickLogRowKey &
  Pick<Feature, 'type' | 'risk'> &
  Pick<Trick, 'difficulty'> & {
    featureName: string;
    trickName: string;
    /** The `landed` values of today's attempts of the trick on the feature, oldest first. */
    results: boolean[];
  };

export function countResults(results: boolean[]): AttemptCounts {
  return { attemptCount: results.length, landingCount: results.filter(Boolean).length };
}

/** One lap passes each feature once, so it cannot land two rows that share a feature. */
export function canLogLandingForEachRow(rows: QuickLogRowKey[]): boolean {
  return new Set(rows.map((row) => row.featureId)).size === rows.length;
}
