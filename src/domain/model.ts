/** A local calendar date, `YYYY-MM-DD`. String order is chronological order. */
export type IsoDate = string;

/** A UTC instant as `Date.toISOString` writes it. String order is chronological order. */
export type IsoTimestamp = string;

export const FEATURE_TYPES = [
  'box',
  'rail',
  'kinkedRail',
  'jump',
  'pipe',
  'wall',
  'other',
] as const;
export type FeatureType = (typeof FEATURE_TYPES)[number];

/** In ascending order. */
export const RISKS = ['low', 'medium', 'high', 'extreme'] as const;
export type Risk = (typeof RISKS)[number];

export const STANCES = ['regular', 'goofy'] as const;
export type Stance = (typeof STANCES)[number];

export const UNITS = ['metric', 'imperial'] as const;
export type Units = (typeof UNITS)[number];

/** Decimal places of percentages and scores. */
export const ROUNDINGS = [0, 1] as const;
export type Rounding = (typeof ROUNDINGS)[number];

export const DIFFICULTIES = [1, 2, 3, 4, 5];

/** The scale of `Session.mark` and `Attempt.quality`. */
export const MARKS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

/** Side length of the square map canvas, in the units of `Feature.x` and `Feature.y`. */
export const CANVAS_SIZE = 1000;

/** The number of attempts that the feature sheet lists. */
export const RECENT_FEATURE_ATTEMPT_COUNT = 5;

export type Point = { x: number; y: number };

export type Spot = {
  id: string;
  name: string;
  createdAt: IsoTimestamp;
  isActive: boolean;
};

export type Feature = {
  id: string;
  spotId: string;
  name: string;
  type: FeatureType;
  x: number;
  y: number;
  /** Clockwise degrees in [0, 360). */
  rotation: number;
  lengthM: number;
  heightM: number;
  risk: Risk;
  addedAt: IsoTimestamp;
  retiredAt: IsoTimestamp | null;
};

export type FeatureProperties = Pick<Feature, 'name' | 'type' | 'lengthM' | 'heightM' | 'risk'>;
export type FeaturePlacement = Pick<Feature, 'x' | 'y' | 'rotation'>;

export type Trick = {
  id: string;
  name: string;
  difficulty: number;
  createdAt: IsoTimestamp;
};

export type TrickProperties = Pick<Trick, 'name' | 'difficulty'>;

/** A trick chosen in a form. `id` is null for a trick that the save has to create. */
export type TrickSelection = TrickProperties & { id: string | null };

export type Session = {
  id: string;
  spotId: string;
  date: IsoDate;
  mark: number;
  notes: string;
  createdAt: IsoTimestamp;
};

export type Attempt = {
  id: string;
  sessionId: string;
  trickId: string;
  featureId: string;
  landed: boolean;
  quality: number | null;
  createdAt: IsoTimestamp;
};

export type AttemptCounts = { attemptCount: number; landingCount: number };

/** `bestMark` is the maximum quality of the landed attempts. */
export type AttemptStats = AttemptCounts & { bestMark: number | null };

/** The rider's profile and settings. */
export type Preferences = {
  riderName: string | null;
  stance: Stance;
  seasonStartMonth: number;
  units: Units;
  rounding: Rounding;
  defaultSessionMark: number;
};
