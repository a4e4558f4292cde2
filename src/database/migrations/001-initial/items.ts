export const ITEMS_SCHEMA = `
  CREATE TABLE items (
    id TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    origin TEXT NOT NULL,
    sku TEXT NOT NULL,
    name TEXT NOT NULL,
    barcode TEXT,
    unit TEXT NOT NULL,
    locationName TEXT CHECK (locationName <> ''),
    unitCost INTEGER CHECK (unitCost >= 0),
    expectedQty INTEGER NOT NULL CHECK (expectedQty >= 0),
    countedQty INTEGER CHECK (countedQty >= 0),
    countedAt INTEGER,
    note TEXT NOT NULL,
    varianceReason TEXT,
    recountRequestedAt INTEGER,

    erpProductId INTEGER,
    erpLocationId INTEGER,
    baselineQty INTEGER,
    movementOffsetQty INTEGER NOT NULL,
    uploadRestriction TEXT,
    syncState TEXT NOT NULL,
    syncMode TEXT,
    syncFailureReason TEXT,
    syncError TEXT,
    conflictQty INTEGER,
    draftQty INTEGER,
    lastMoveId INTEGER,
    unconfirmedQty INTEGER,
    idempotencyKey TEXT,

    -- Derived from the columns above by every write.
    searchText TEXT NOT NULL,
    skuKey TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    locationKey TEXT NOT NULL,
    severityRank INTEGER NOT NULL,
    percentKey INTEGER NOT NULL,
    differenceKey INTEGER NOT NULL,
    countedValueHigh INTEGER NOT NULL,
    countedValueLow INTEGER NOT NULL,
    valueKeyHigh INTEGER NOT NULL,
    valueKeyLow INTEGER NOT NULL
  ) STRICT;

  -- sequence orders the events of an item even if the device clock is set back.
  CREATE TABLE countEvents (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    oldQty INTEGER,
    newQty INTEGER,
    at INTEGER NOT NULL,
    method TEXT NOT NULL
  ) STRICT;

  CREATE INDEX countEventsByItem ON countEvents (itemId);
`;
