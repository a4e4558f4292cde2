export const REPORTS_SCHEMA = `
  CREATE TABLE reports (
    id TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    filter TEXT NOT NULL,
    format TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    filePath TEXT NOT NULL -- Relative; FileStorage resolves it to the file URI
  ) STRICT;

  CREATE INDEX reportsBySession ON reports (sessionId, createdAt);
`;
