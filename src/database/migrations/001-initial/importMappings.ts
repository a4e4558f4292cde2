export const IMPORT_MAPPINGS_SCHEMA = `
  CREATE TABLE importMappings (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL UNIQUE COLLATE NOCASE,
    columns TEXT NOT NULL -- JSON object from field to header
  ) STRICT;
`;
