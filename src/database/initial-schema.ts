/** Schema version 1. Limits are literals, so that a change in `domain` cannot alter a migration. */
export const INITIAL_SCHEMA = [
  `CREATE TABLE preferences (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    riderName TEXT CHECK (length(riderName) BETWEEN 1 AND 40),
    stance TEXT NOT NULL DEFAULT 'regular' CHECK (stance IN ('regular', 'goofy')),
    seasonStartMonth INTEGER NOT NULL DEFAULT 10 CHECK (seasonStartMonth BETWEEN 1 AND 12),
    units TEXT NOT NULL DEFAULT 'metric' CHECK (units IN ('metric', 'imperial')),
    rounding INTEGER NOT NULL DEFAULT 1 CHECK (rounding IN (0, 1)),
    defaultSessionMark INTEGER NOT NULL DEFAULT 7 CHECK (defaultSessionMark BETWEEN 1 AND 10),
    lastBackupAt TEXT
  ) STRICT`,
  'INSERT INTO preferences (id) VALUES (1)',

  `CREATE TABLE spot (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    createdAt TEXT NOT NULL,
    isActive INTEGER NOT NULL CHECK (isActive IN (0, 1))
  ) STRICT`,
  'CREATE UNIQUE INDEX singleActiveSpot ON spot (isActive) WHERE isActive',

  `CREATE TABLE feature (
    id TEXT PRIMARY KEY,
    spotId TEXT NOT NULL REFERENCES spot ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    type TEXT NOT NULL
      CHECK (type IN ('box', 'rail', 'kinkedRail', 'jump', 'pipe', 'wall', 'other')),
    x REAL NOT NULL CHECK (x BETWEEN 0 AND 1000),
    y REAL NOT NULL CHECK (y BETWEEN 0 AND 1000),
    rotation REAL NOT NULL CHECK (rotation >= 0 AND rotation < 360),
    lengthM REAL NOT NULL CHECK (lengthM BETWEEN 0.5 AND 60),
    heightM REAL NOT NULL CHECK (heightM BETWEEN 0 AND 10),
    risk TEXT NOT NULL CHECK (risk IN ('low', 'medium', 'high', 'extreme')),
    addedAt TEXT NOT NULL,
    retiredAt TEXT,
    UNIQUE (spotId, id)
  ) STRICT`,
  'CREATE INDEX featureOnMap ON feature (spotId) WHERE retiredAt IS NULL',

  `CREATE TABLE trick (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    nameKey TEXT NOT NULL UNIQUE,
    difficulty INTEGER NOT NULL CHECK (difficulty BETWEEN 1 AND 5),
    createdAt TEXT NOT NULL
  ) STRICT`,

  // `sequence` is the order of creation. `createdAt` cannot be: the phone's clock can go back.
  `CREATE TABLE session (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    spotId TEXT NOT NULL REFERENCES spot ON DELETE CASCADE,
    date TEXT NOT NULL CHECK (date IS date(date)),
    mark INTEGER NOT NULL CHECK (mark BETWEEN 1 AND 10),
    notes TEXT NOT NULL CHECK (length(notes) <= 500),
    createdAt TEXT NOT NULL,
    UNIQUE (spotId, date, sequence, id)
  ) STRICT`,
  'CREATE INDEX sessionByDate ON session (date)',

  // The foreign key to `session` keeps spotId, sessionDate and sessionSequence equal to the
  // session's. spotId lets the key to `feature` require the same spot; the other two let an index
  // hold a trick's or a feature's attempts in chronological order.
  `CREATE TABLE attempt (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    sessionId TEXT NOT NULL,
    spotId TEXT NOT NULL,
    sessionDate TEXT NOT NULL,
    sessionSequence INTEGER NOT NULL,
    trickId TEXT NOT NULL REFERENCES trick ON DELETE CASCADE,
    featureId TEXT NOT NULL,
    landed INTEGER NOT NULL CHECK (landed IN (0, 1)),
    quality INTEGER CHECK (quality BETWEEN 1 AND 10),
    createdAt TEXT NOT NULL,
    FOREIGN KEY (spotId, sessionDate, sessionSequence, sessionId)
      REFERENCES session (spotId, date, sequence, id) ON UPDATE CASCADE ON DELETE CASCADE,
    FOREIGN KEY (spotId, featureId) REFERENCES feature (spotId, id) ON DELETE CASCADE
  ) STRICT`,
  `CREATE INDEX attemptBySession
    ON attempt (sessionDate, sessionSequence, sequence, landed)`,
  `CREATE INDEX attemptByTrick
    ON attempt (trickId, sessionDate, sessionSequence, sequence, landed, quality)`,
  `CREATE INDEX attemptByTrickAndResult
    ON attempt (trickId, landed, quality)`,
  `CREATE INDEX attemptByFeature
    ON attempt (featureId, sessionDate, sessionSequence, sequence, landed)`,
  `CREATE INDEX attemptByFeatureAndTrick
    ON attempt (featureId, trickId, landed, quality)`,

  `CREATE TABLE milestoneRecord (
    seasonStartYear INTEGER NOT NULL,
    key TEXT NOT NULL,
    achievedAt TEXT NOT NULL CHECK (achievedAt IS date(achievedAt)),
    PRIMARY KEY (seasonStartYear, key)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE quickLogRow (
    sequence INTEGER PRIMARY KEY,
    featureId TEXT NOT NULL REFERENCES feature ON DELETE CASCADE,
    trickId TEXT NOT NULL REFERENCES trick ON DELETE CASCADE,
    UNIQUE (featureId, trickId)
  ) STRICT`,

  // `id` is the id that the session gets when it is saved.
  `CREATE TABLE sessionDraft (
    id TEXT PRIMARY KEY,
    spotId TEXT NOT NULL REFERENCES spot ON DELETE CASCADE,
    formValues TEXT NOT NULL CHECK (json_valid(formValues))
  ) STRICT`,
];
