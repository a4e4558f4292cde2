// One index per list order. The columns after position let a filter or search skip rows without reading the table.
export const LIST_INDEXES_SCHEMA = `
  CREATE INDEX itemsByPosition ON items (sessionId, position, severityRank, locationName, searchText);
  CREATE INDEX itemsByName ON items (sessionId, nameKey, position, severityRank);
  CREATE INDEX itemsBySku ON items (sessionId, skuKey, position, severityRank);
  CREATE INDEX itemsByLocation ON items (sessionId, locationKey, position, severityRank);
  CREATE INDEX itemsBySeverity ON items (sessionId, severityRank, percentKey, differenceKey, skuKey, position);
`;
