import { getSession, updateSession } from '../src/database/sessions';
import type { Item, NewItem } from '../src/domain/item';
import type { Quantity } from '../src/domain/quantity';
import { isFinished, type CountSession } from '../src/domain/session';
import type { ServiceContext } from '../src/services/context';
import { writeCounts, type CountChange } from '../src/services/counting/writeCounts';
import { appendItems } from '../src/services/items/appendItems';
import { addSession, type NewSession } from '../src/services/sessions/addSession';

export type ItemSeed = NewItem & { countedQty?: Quantity | null };

export type SessionSeed = NewSession & Partial<Pick<CountSession, 'status' | 'completedAt'>> & { items: ItemSeed[] };

interface SeededSession {
  session: CountSession;
  items: Item[];
}

/** Stores a session with its items and counts through the app's own write path, and makes it active. */
export function seedSession(context: ServiceContext, seed: SessionSeed): Promise<SeededSession> {
  return context.database.runTransaction(async (transaction) => {
    const { id: sessionId } = await addSession(transaction, context, seed);
    const newItems = seed.items.map(({ countedQty, ...newItem }) => newItem);
    const items = await appendItems(transaction, context, sessionId, newItems);

    const changes = items
      .map((item, index): CountChange => ({ item, newQty: seed.items[index]?.countedQty ?? null, method: 'manual' }))
      .filter(({ newQty }) => newQty !== null);
    for (const { item } of await writeCounts(transaction, context, changes)) items[item.position] = item;

    const session = await getSession(transaction, sessionId);
    session.status = seed.status ?? session.status;
    if (isFinished(session)) session.completedAt = seed.completedAt ?? context.clock.getTime();
    await updateSession(transaction, session);
    return { session, items };
  });
}
