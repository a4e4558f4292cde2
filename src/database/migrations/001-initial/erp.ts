export const ERP_SCHEMA = `
  -- The API key is in secure storage.
  CREATE TABLE erpConnection (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    url TEXT NOT NULL,
    database TEXT NOT NULL,
    login TEXT NOT NULL,
    uid INTEGER,
    lastTestAt INTEGER
  ) STRICT;
`;
