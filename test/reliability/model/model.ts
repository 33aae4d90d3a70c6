import type { LoggedBatch } from '../../../src/database/log-attempts';
import type { FeatureType, IsoDate, Rounding } from '../../../src/domain/model';

// A logbook as plain arrays. The model imports only types from `src`, so it shares no logic with
// the app. It has no timestamps: an instant is the `step` of the command that ran at it.

export type ModelSpot = { id: string; name: string };

export type ModelTrick = { id: string; name: string; difficulty: number };

export type ModelFeature = {
  id: string;
  spot: ModelSpot;
  type: FeatureType;
  y: number;
  addedStep: number;
  /** Infinity while the feature is on the map. */
  retiredStep: number;
};

export type ModelRow = { feature: ModelFeature; trick: ModelTrick };

export type ModelAttempt = ModelRow & {
  id: string;
  landed: boolean;
  quality: number | null;
  step: number;
};

export type ModelSession = {
  id: string;
  spot: ModelSpot;
  date: IsoDate;
  mark: number;
  attempts: ModelAttempt[];
};

/** One tap of Landed, Missed or Clean lap. */
type ModelTap = {
  /** The app's handle for the undo. */
  batch: LoggedBatch;
  attempts: ModelAttempt[];
  session: ModelSession;
  /** The session's initial values, if the tap created it. */
  createdValues: Pick<ModelSession, 'date' | 'mark'> | null;
};

/** Every array is in order of creation. */
export type Model = {
  step: number;
  today: IsoDate;
  preferences: { seasonStartMonth: number; rounding: Rounding; defaultSessionMark: number };
  spots: ModelSpot[];
  activeSpot: ModelSpot | undefined;
  features: ModelFeature[];
  tricks: ModelTrick[];
  sessions: ModelSession[];
  quickLogRows: ModelRow[];
  taps: ModelTap[];
  /** By the season's start year, then by the milestone's key. */
  milestoneDates: Record<number, Record<string, IsoDate>>;
};

export function createModel(today: IsoDate): Model {
  return {
    step: 0,
    today,
    preferences: { seasonStartMonth: 10, rounding: 1, defaultSessionMark: 7 },
    spots: [],
    activeSpot: undefined,
    features: [],
    tricks: [],
    sessions: [],
    quickLogRows: [],
    taps: [],
    milestoneDates: {},
  };
}

export function addDays(date: IsoDate, dayCount: number) {
  const result = new Date(date);
  result.setUTCDate(result.getUTCDate() + dayCount);
  return result.toISOString().slice(0, 10);
}

/** Deletes `record` and everything that refers to it. */
export function deleteRecord(model: Model, record: object) {
  model.spots = model.spots.filter((spot) => spot !== record);
  model.tricks = model.tricks.filter((trick) => trick !== record);
  model.features = model.features.filter((item) => item !== record && item.spot !== record);
  model.sessions = model.sessions.filter((item) => item !== record && item.spot !== record);

  const isRetained = (row: ModelRow) =>
    row !== record && model.tricks.includes(row.trick) && model.features.includes(row.feature);
  model.quickLogRows = model.quickLogRows.filter(isRetained);
  for (const session of model.sessions) session.attempts = session.attempts.filter(isRetained);
}
