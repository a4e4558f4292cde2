// With these columns in an index, a filter or a search skips rows without reading the table.
const FILTER_COLUMNS = 'severityRank, locationName, searchText';

export const LIST_INDEXES_SCHEMA = `
  CREATE INDEX itemsByPosition ON items (sessionId, position, ${FILTER_COLUMNS});
  CREATE INDEX itemsByName ON items (sessionId, nameKey, position, ${FILTER_COLUMNS});
  CREATE INDEX itemsBySku ON items (sessionId, skuKey, position, ${FILTER_COLUMNS});
  CREATE INDEX itemsByLocation ON items (sessionId, locationKey, position, ${FILTER_COLUMNS});
  CREATE INDEX itemsBySeverity ON items (sessionId, severityRank, percentKey, differenceKey, skuKey, position);
  CREATE INDEX pendingItems ON items (sessionId, position) WHERE countedQty IS NULL;
  CREATE INDEX itemsToRecount ON items (sessionId, position, severityRank) WHERE recountRequestedAt IS NOT NULL;

  -- The words that occur, or once occurred, in the item names of a session.
  CREATE TABLE vocabulary (
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    word TEXT NOT NULL,
    PRIMARY KEY (sessionId, word) ON CONFLICT IGNORE
  ) STRICT, WITHOUT ROWID;
`;
