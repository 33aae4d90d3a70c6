import type { SpotSeasonCoverage } from './coverage';
import type { MilestoneKey } from './milestones';
import type { AttemptCounts, IsoDate, Session, TrickProperties } from './model';
import type { Season } from './season';
import type { ScoreInputs } from './style-score';

export type SessionMark = Pick<Session, 'date' | 'mark'>;

/** One season's figures, which the progress board and the summary are both made from. */
export type SeasonReport = {
  season: Season;
  /** In chronological order. */
  sessions: SessionMark[];
  scoreInputs: ScoreInputs;
  /** The number of tricks that qualify for the signature bag. */
  signatureTrickCount: number;
  /** The tricks attempted in the season. */
  tricks: (TrickProperties & AttemptCounts)[];
  /** Every spot, ordered by name. */
  spots: SpotSeasonCoverage[];
  milestoneDates: Partial<Record<MilestoneKey, IsoDate>>;
};
