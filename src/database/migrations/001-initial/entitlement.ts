export const ENTITLEMENT_SCHEMA = `
  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    premium INTEGER NOT NULL,
    expiresAt INTEGER,
    lastCheckedAt INTEGER NOT NULL
  ) STRICT;
`;
