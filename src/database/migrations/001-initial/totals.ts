const ADD_NEW_ITEM = `
  INSERT INTO sessionTotals VALUES (NEW.sessionId, NEW.severityRank, 1)
    ON CONFLICT DO UPDATE SET itemCount = itemCount + 1;
  INSERT INTO locationTotals VALUES (NEW.sessionId, NEW.locationKey, ifnull(NEW.locationName, ''), NEW.severityRank, 1)
    ON CONFLICT DO UPDATE SET itemCount = itemCount + 1;
`;

const SUBTRACT_OLD_ITEM = `
  UPDATE sessionTotals SET itemCount = itemCount - 1
    WHERE sessionId = OLD.sessionId AND severityRank = OLD.severityRank;
  UPDATE locationTotals SET itemCount = itemCount - 1
    WHERE sessionId = OLD.sessionId AND locationKey = OLD.locationKey
      AND locationName = ifnull(OLD.locationName, '') AND severityRank = OLD.severityRank;
`;

// Triggers maintain the totals, so reading them does not depend on the number of items.
export const TOTALS_SCHEMA = `
  CREATE TABLE sessionTotals (
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    severityRank INTEGER NOT NULL,
    itemCount INTEGER NOT NULL,
    PRIMARY KEY (sessionId, severityRank)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE locationTotals (
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    locationKey TEXT NOT NULL,
    locationName TEXT NOT NULL, -- Empty for items without a location
    severityRank INTEGER NOT NULL,
    itemCount INTEGER NOT NULL,
    PRIMARY KEY (sessionId, locationKey, locationName, severityRank)
  ) STRICT, WITHOUT ROWID;

  CREATE TRIGGER updateTotalsAfterInsert AFTER INSERT ON items BEGIN ${ADD_NEW_ITEM} END;

  CREATE TRIGGER updateTotalsAfterDelete AFTER DELETE ON items BEGIN ${SUBTRACT_OLD_ITEM} END;

  CREATE TRIGGER updateTotalsAfterUpdate AFTER UPDATE OF severityRank, locationName, locationKey ON items
  BEGIN ${SUBTRACT_OLD_ITEM} ${ADD_NEW_ITEM} END;
`;
