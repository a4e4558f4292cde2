import { deleteSession } from '../../database/sessions';
import type { AppContext } from '../context';

/** The report files are unencrypted. They are deleted first, so that an interruption never leaves them orphaned. */
export async function removeSession(
  { database, fileStorage }: Pick<AppContext, 'database' | 'fileStorage'>,
  sessionId: string,
): Promise<void> {
  await fileStorage.deleteDirectory(sessionId);
  await database.runTransaction((transaction) => deleteSession(transaction, sessionId));
}
