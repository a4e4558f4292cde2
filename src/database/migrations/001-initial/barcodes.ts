export const BARCODES_SCHEMA = `
  CREATE INDEX itemsByBarcode ON items (sessionId, barcode) WHERE barcode IS NOT NULL;

  CREATE TABLE linkedBarcodes (
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    barcode TEXT NOT NULL,
    sessionId TEXT NOT NULL,
    packQty INTEGER NOT NULL CHECK (packQty > 0),
    PRIMARY KEY (itemId, barcode) ON CONFLICT REPLACE
  ) STRICT, WITHOUT ROWID;

  CREATE INDEX linkedBarcodesByBarcode ON linkedBarcodes (sessionId, barcode);

  -- The serialized packs that have been counted, each with the event that counted it.
  -- A pack with a releaseEventId can be counted again. Its row is kept, so that undoing that event restores it.
  CREATE TABLE countedSerials (
    sessionId TEXT NOT NULL,
    serialKey TEXT NOT NULL,
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    eventId TEXT NOT NULL,
    releaseEventId TEXT,
    PRIMARY KEY (sessionId, serialKey, eventId) ON CONFLICT IGNORE
  ) STRICT, WITHOUT ROWID;

  CREATE INDEX countedSerialsByEvent ON countedSerials (itemId, eventId);

  CREATE TRIGGER releaseSerialsAfterReset AFTER INSERT ON countEvents WHEN ifnull(NEW.newQty, 0) = 0
  BEGIN UPDATE countedSerials SET releaseEventId = NEW.id WHERE itemId = NEW.itemId AND releaseEventId IS NULL; END;
`;
