import { Mutex } from 'async-mutex';

import type { DatabaseOpener } from '../../src/platform/database/types';
import { unencryptedDatabaseOpener } from '../unencryptedDatabaseOpener';

// The browser's SQLite has no file locks, so this keeps a new connection from opening before the last has closed.
const connectionMutex = new Mutex();

/**
 * The browser's SQLite has no shared memory, so it accepts `journal_mode = WAL` only in exclusive locking mode.
 * Otherwise every transaction creates, flushes and deletes a rollback journal.
 */
export const browserDatabaseOpener: DatabaseOpener = {
  ...unencryptedDatabaseOpener,
  async openConnection(hexKey) {
    const releaseMutex = await connectionMutex.acquire();
    try {
      const connection = await unencryptedDatabaseOpener.openConnection(hexKey);
      await connection.executeScript('PRAGMA locking_mode = EXCLUSIVE');
      return { ...connection, close: () => connection.close().finally(releaseMutex) };
    } catch (error) {
      releaseMutex();
      throw error;
    }
  },
};
