import type { ColumnMapping, ImportMapping } from '../domain/importMapping';
import type { SqlReader, Transaction } from './database';

/** Returns the most recently saved mapping first. */
export async function listImportMappings(reader: SqlReader): Promise<ImportMapping[]> {
  const rows = await reader.getAll<Record<keyof ImportMapping, string>>(
    'SELECT id, name, columns FROM importMappings ORDER BY rowid DESC',
  );
  // Only saveImportMapping writes this JSON.
  return rows.map((row) => ({ ...row, columns: JSON.parse(row.columns) as ColumnMapping }));
}

/** Replaces a stored mapping with the same name. */
export async function saveImportMapping(transaction: Transaction, { id, name, columns }: ImportMapping): Promise<void> {
  await transaction.run('INSERT OR REPLACE INTO importMappings (id, name, columns) VALUES (?, ?, ?)', [
    id,
    name,
    JSON.stringify(columns),
  ]);
}

export async function deleteImportMapping(transaction: Transaction, mappingId: string): Promise<void> {
  await transaction.run('DELETE FROM importMappings WHERE id = ?', [mappingId]);
}
