export const SESSIONS_SCHEMA = `
  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    status TEXT NOT NULL,
    source TEXT NOT NULL,
    erpLocationIds TEXT NOT NULL, -- JSON array of integers
    erpUrl TEXT,
    erpDatabase TEXT,
    erpLastSyncAt INTEGER,
    countMode TEXT NOT NULL,
    currencyCode TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    completedAt INTEGER
  ) STRICT;

  CREATE TABLE activeSession (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    sessionId TEXT NOT NULL UNIQUE REFERENCES sessions (id) ON DELETE CASCADE
  ) STRICT;
`;
