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
`;
