// A comparison is 1 or 0, so multiplying by it selects the shortages or the surpluses. The value key is never positive.
function buildTotalsUpdate(row: 'NEW' | 'OLD', operator: '+' | '-'): string {
  const isShortage = `ifnull(${row}.countedQty < ${row}.expectedQty, 0)`;
  const isSurplus = `ifnull(${row}.countedQty > ${row}.expectedQty, 0)`;
  return `
    UPDATE valueTotals SET
      costedItemCount = costedItemCount ${operator} (${row}.unitCost IS NOT NULL),
      uncostedItemCount = uncostedItemCount ${operator} (${row}.unitCost IS NULL),
      countedHigh = countedHigh ${operator} ${row}.countedValueHigh,
      countedLow = countedLow ${operator} ${row}.countedValueLow,
      shortageHigh = shortageHigh ${operator} ${isShortage} * ${row}.valueKeyHigh,
      shortageLow = shortageLow ${operator} ${isShortage} * ${row}.valueKeyLow,
      surplusHigh = surplusHigh ${operator} ${isSurplus} * -${row}.valueKeyHigh,
      surplusLow = surplusLow ${operator} ${isSurplus} * -${row}.valueKeyLow
    WHERE sessionId = ${row}.sessionId;
  `;
}

const ADD_NEW_ITEM = buildTotalsUpdate('NEW', '+');
const SUBTRACT_OLD_ITEM = buildTotalsUpdate('OLD', '-');

// Triggers maintain the totals, so reading them does not depend on the number of items.
export const VALUES_SCHEMA = `
  CREATE INDEX itemsByValue ON items (sessionId, valueKeyHigh, valueKeyLow, severityRank, position);

  CREATE TABLE valueTotals (
    sessionId TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
    costedItemCount INTEGER NOT NULL DEFAULT 0,
    uncostedItemCount INTEGER NOT NULL DEFAULT 0,
    countedHigh INTEGER NOT NULL DEFAULT 0,
    countedLow INTEGER NOT NULL DEFAULT 0,
    shortageHigh INTEGER NOT NULL DEFAULT 0,
    shortageLow INTEGER NOT NULL DEFAULT 0,
    surplusHigh INTEGER NOT NULL DEFAULT 0,
    surplusLow INTEGER NOT NULL DEFAULT 0
  ) STRICT, WITHOUT ROWID;

  CREATE TRIGGER createValueTotals AFTER INSERT ON sessions
  BEGIN INSERT INTO valueTotals (sessionId) VALUES (NEW.id); END;

  CREATE TRIGGER updateValueTotalsAfterInsert AFTER INSERT ON items BEGIN ${ADD_NEW_ITEM} END;

  CREATE TRIGGER updateValueTotalsAfterDelete AFTER DELETE ON items BEGIN ${SUBTRACT_OLD_ITEM} END;

  CREATE TRIGGER updateValueTotalsAfterUpdate AFTER UPDATE OF expectedQty, countedQty, unitCost ON items
  BEGIN ${SUBTRACT_OLD_ITEM} ${ADD_NEW_ITEM} END;
`;
