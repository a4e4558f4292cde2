export const CONTRIBUTIONS_SCHEMA = `
  CREATE TABLE contributions (
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    sourceSessionId TEXT NOT NULL,
    exportedAt INTEGER NOT NULL,
    reportedQty INTEGER,
    includedInQty INTEGER,
    PRIMARY KEY (itemId, sourceSessionId) ON CONFLICT REPLACE
  ) STRICT, WITHOUT ROWID;
`;
