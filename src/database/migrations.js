/**
 * MIGRATIONS[n] takes the schema from version n to n + 1. Append only: a released entry has
 * already run on phones. Column names equal the JavaScript property names, so rows need no mapping.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE goals (
    id TEXT PRIMARY KEY NOT NULL,
    distanceKm REAL NOT NULL,
    targetSeconds INTEGER NOT NULL,
    paceSecPerKm REAL NOT NULL,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE runs (
    -- Recording order. startedAt cannot order runs, because the phone's clock can be wrong.
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'finished')),
    goalDistanceKm REAL NOT NULL,
    goalPaceSecPerKm REAL NOT NULL,
    distanceM REAL NOT NULL,
    movingSeconds INTEGER NOT NULL,
    avgPaceSecPerKm REAL,
    goalCrossingSeconds REAL,
    shareCount INTEGER NOT NULL DEFAULT 0,
    checkpoint TEXT
  );

  -- Every active run has the same key in this index, so at most one can exist.
  CREATE UNIQUE INDEX singleActiveRun ON runs (state <> 'finished') WHERE state <> 'finished';

  CREATE TABLE trackPoints (
    runId TEXT NOT NULL REFERENCES runs (id) ON DELETE CASCADE,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracyM REAL NOT NULL,
    speedMps REAL,
    paused INTEGER NOT NULL,
    PRIMARY KEY (runId, t)
  ) WITHOUT ROWID;

  CREATE TABLE splits (
    runId TEXT NOT NULL REFERENCES runs (id) ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    seconds INTEGER NOT NULL,
    paceSecPerKm REAL,
    PRIMARY KEY (runId, "index")
  ) WITHOUT ROWID;

  CREATE TABLE paceEvents (
    runId TEXT NOT NULL REFERENCES runs (id) ON DELETE CASCADE,
    t INTEGER NOT NULL,
    kind TEXT NOT NULL,
    paceSecPerKm REAL
  );
  CREATE INDEX paceEventsByRun ON paceEvents (runId);

  CREATE TABLE recaps (
    runId TEXT PRIMARY KEY NOT NULL REFERENCES runs (id) ON DELETE CASCADE,
    createdAt TEXT NOT NULL,
    decisiveKm INTEGER NOT NULL,
    comparison TEXT NOT NULL,
    advice TEXT NOT NULL,
    model TEXT NOT NULL
  );
  `,
];
