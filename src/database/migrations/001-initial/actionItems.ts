export const ACTION_ITEMS_SCHEMA = `
  CREATE INDEX orangeItemsByDifference ON items (sessionId, differenceKey, position) WHERE severityRank = 1;
`;
