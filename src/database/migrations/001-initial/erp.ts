export const ERP_SCHEMA = `
  -- The API key is in secure storage.
  CREATE TABLE erpConnection (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    url TEXT NOT NULL,
    database TEXT NOT NULL,
    login TEXT NOT NULL,
    uid INTEGER NOT NULL,
    majorVersion INTEGER NOT NULL,
    canApply INTEGER NOT NULL,
    lastTestAt INTEGER NOT NULL
  ) STRICT;

  -- The columns after position let the sync summary run without reading the table.
  CREATE INDEX itemsBySyncState ON items (
    sessionId, syncState, position,
    syncMode, syncFailureReason, uploadRestriction, countedQty, movementOffsetQty, baselineQty
  ) WHERE baselineQty IS NOT NULL;
`;
