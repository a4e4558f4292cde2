import { listContributions } from '../../database/contributions';
import type { SqlReader } from '../../database/database';
import { getSession } from '../../database/sessions';
import { getCombineAction, type CombineAction, type CountPair } from '../../domain/combining';
import type { Contribution } from '../../domain/contribution';
import { AppError } from '../../domain/errors';
import { groupBy } from '../../domain/groupBy';
import type { Item } from '../../domain/item';
import type { CountSession } from '../../domain/session';
import { DEFAULT_ERP_FIELDS } from '../../domain/syncState';
import type { Backup, BackupItem, BackupSession } from '../backup/backup';
import { matchItems, SKU_LOCATION_KEY_FUNCTIONS } from '../import/matchItems';
import { listSessionItems } from '../items/listSessionItems';
import { matchErpItems, matchRemovedItems } from './matchBackupItems';

export interface CombineEntry extends CountPair {
  item: Item;
  /** It has ERP fields only if they belong to the session's ERP database. */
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

  const isSameErp = isSameErpDatabase(await getSession(reader, sessionId), backup.session);
  const fileItems = isSameErp ? backup.items : backup.items.map((item) => ({ ...item, ...DEFAULT_ERP_FIELDS }));
  const matches = isSameErp
    ? matchErpItems(storedItems, fileItems)
    : matchItems(storedItems, fileItems, SKU_LOCATION_KEY_FUNCTIONS);
  const removedMatches = backup.session.filter === 'all' ? matchRemovedItems(storedItems, matches) : [];

  const contributionsByItemId = groupBy(storedContributions, ({ itemId }) => itemId);
  const entries: CombineEntry[] = [];
  for (const [incomingItem, item] of [...matches, ...removedMatches]) {
    const contributions = contributionsByItemId.get(item.id) ?? [];
    const pair = { item, incomingItem, contributions, sourceSessionId, exportedAt };
    const action = getCombineAction(pair);
    if (action !== 'skip') entries.push({ ...pair, action });
  }
  return {
    entries: entries.sort((first, second) => first.item.position - second.item.position),
    newItems: fileItems.filter((item) => !matches.has(item) && item.countedQty !== null),
  };
}

function assertNotOutdated({ sourceSessionId, exportedAt }: BackupSession, contributions: Contribution[]): void {
  if (contributions.some((stored) => stored.sourceSessionId === sourceSessionId && stored.exportedAt > exportedAt)) {
    throw new AppError('combine_file_outdated', `A file after exportedAt=${exportedAt} has been combined`);
  }
}

/** ERP ids identify an item only when both sessions come from the same ERP database. */
function isSameErpDatabase(session: CountSession, source: BackupSession): boolean {
  return session.erpUrl === source.erpUrl && session.erpDatabase === source.erpDatabase;
}
