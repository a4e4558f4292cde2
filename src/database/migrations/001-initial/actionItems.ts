// itemsBySeverity orders the orange items by percentage, whereas the Dashboard orders them by absolute difference.
export const ACTION_ITEMS_SCHEMA = `
  CREATE INDEX orangeItemsByDifference ON items (sessionId, differenceKey, position) WHERE severityRank = 1;
`;
