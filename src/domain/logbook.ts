import type { MilestoneRecord } from './milestones';
import type {
  Attempt,
  Feature,
  FeaturePlacement,
  FeatureProperties,
  IsoDate,
  IsoTimestamp,
  Preferences,
  Session,
  Spot,
  Trick,
} from './model';
import type { QuickLogRowKey } from './quick-log';
import type { SessionFormValues } from './session-form';

/** Everything stored. Records are in their order of creation, which a restore reproduces. */
export type Logbook = {
  preferences: Preferences;
  spots: Spot[];
  features: Feature[];
  tricks: Trick[];
  sessions: Session[];
  attempts: Attempt[];
  milestoneRecords: MilestoneRecord[];
  quickLogRows: QuickLogRowKey[];
  sessionDrafts: SessionFormValues[];
};

export type Backup = Logbook & { createdAt: IsoTimestamp };

export type LogbookCounts = Record<'spot' | 'feature' | 'trick' | 'session' | 'attempt', number>;

/** The records that attempts refer to. */
export type ParentRecords = Pick<Logbook, 'spots' | 'features' | 'tricks' | 'sessions'>;

/** The stored state that the rows of an import are matched against. */
export type ImportContext = ParentRecords & {
  preferences: Preferences;
  now: IsoTimestamp;
  today: IsoDate;
};

/** The records that an import adds. Attempts get their ids at insertion, which a preview skips. */
export type LogbookAdditions = ParentRecords & { attempts: Omit<Attempt, 'id'>[] };

/** A spot's map, without ids or history. */
export type SpotLayout = { name: string; features: (FeatureProperties & FeaturePlacement)[] };

export function countRecords(records: LogbookAdditions): LogbookCounts {
  return {
    spot: records.spots.length,
    feature: records.features.length,
    trick: records.tricks.length,
    session: records.sessions.length,
    attempt: records.attempts.length,
  };
}
