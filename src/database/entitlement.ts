import type { Entitlement } from '../domain/entitlement';
import type { SqlReader, Transaction } from './database';

type EntitlementRow = Omit<Entitlement, 'premium'> & { premium: number };

export async function findEntitlement(reader: SqlReader): Promise<Entitlement | null> {
  const row = await reader.getFirst<EntitlementRow>('SELECT premium, expiresAt, lastCheckedAt FROM entitlement');
  return row && { ...row, premium: row.premium === 1 };
}

export async function saveEntitlement(transaction: Transaction, entitlement: Entitlement): Promise<void> {
  await transaction.run(
    'INSERT OR REPLACE INTO entitlement (id, premium, expiresAt, lastCheckedAt) VALUES (1, ?, ?, ?)',
    [Number(entitlement.premium), entitlement.expiresAt, entitlement.lastCheckedAt],
  );
}
