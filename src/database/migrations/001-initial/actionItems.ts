// These partial indexes give the Dashboard the first items of a status without scanning the other statuses.
export const ACTION_ITEMS_SCHEMA = `
  CREATE INDEX orangeItemsByDifference ON items (sessionId, differenceKey, position) WHERE severityRank = 1;
  CREATE INDEX pendingItemsByPosition ON items (sessionId, position) WHERE severityRank = 4;
`;
