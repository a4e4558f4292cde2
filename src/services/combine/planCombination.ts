import { listContributions } from '../../database/contributions';
import type { SqlReader } from '../../database/database';
import { getSession } from '../../database/sessions';
import { getCombineAction, type CombineAction, type CountPair } from '../../domain/combining';
import type { Contribution } from '../../domain/contribution';
import { AppError } from '../../domain/errors';
import { groupBy } from '../../domain/groupBy';
import type { Item } from '../../domain/item';
import type { CountSession } from '../../domain/session';
import type { Backup, BackupItem, BackupSession } from '../backup/backup';
import { matchItems, STOCK_KEY_FUNCTIONS, type GetMatchKey } from '../import/matchItems';
import { listSessionItems } from '../items/listSessionItems';

export interface CombineEntry extends CountPair {
  item: Item;
  incomingItem: BackupItem;
  action: Exclude<CombineAction, 'skip'>;
}

export interface CombinePlan {
  entries: CombineEntry[];
  /** Counted on the other phone, but not in this session. */
  newItems: BackupItem[];
}

export async function planCombination(reader: SqlReader, sessionId: string, backup: Backup): Promise<CombinePlan> {
  const { sourceSessionId, exportedAt } = backup.session;
  if (sourceSessionId === sessionId) {
    throw new AppError('combine_same_session', `Cannot combine sessionId=${sessionId} with its own export`);
  }

  const storedItems = await listSessionItems(reader, sessionId);
  const storedContributions = await listContributions(
    reader,
    storedItems.map(({ id }) => id),
  );
  assertNotOutdated(backup.session, storedContributions);

  const keyFunctions = listKeyFunctions(await getSession(reader, sessionId), backup.session);
  const matches = matchItems(storedItems, backup.items, keyFunctions);
  const contributionsByItemId = groupBy(storedContributions, ({ itemId }) => itemId);
  const plan: CombinePlan = { entries: [], newItems: [] };
  for (const incomingItem of backup.items) {
    const item = matches.get(incomingItem);
    if (item) {
      const contributions = contributionsByItemId.get(item.id) ?? [];
      const pair = { item, incomingItem, contributions, sourceSessionId, exportedAt };
      const action = getCombineAction(pair);
      if (action !== 'skip') plan.entries.push({ ...pair, action });
    } else if (incomingItem.countedQty !== null) {
      plan.newItems.push(incomingItem);
    }
  }
  return plan;
}

function assertNotOutdated({ sourceSessionId, exportedAt }: BackupSession, contributions: Contribution[]): void {
  if (contributions.some((stored) => stored.sourceSessionId === sourceSessionId && stored.exportedAt > exportedAt)) {
    throw new AppError('combine_file_outdated', `A file after exportedAt=${exportedAt} has been combined`);
  }
}

/** ERP ids identify an item only when both sessions come from the same ERP database. */
function listKeyFunctions(session: CountSession, source: BackupSession): readonly GetMatchKey[] {
  if (session.erpUrl !== source.erpUrl || session.erpDatabase !== source.erpDatabase) return STOCK_KEY_FUNCTIONS;
  return STOCK_KEY_FUNCTIONS.map(
    (getKey) => (item) => (item.erpProductId ? `erp:${item.erpProductId}:${item.erpLocationId}` : getKey(item)),
  );
}
