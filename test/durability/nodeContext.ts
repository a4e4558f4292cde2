import { randomBytes, randomUUID } from 'node:crypto';

import type { Database } from '../../src/database/database';
import type { ServiceContext } from '../../src/services/context';
import { createNodeDatabaseOpener } from '../support/nodeDatabaseOpener';

/** The key of every database that outlives a process: those of the kill test and the format fixtures. */
const FIXED_HEX_KEY = '0123456789abcdef'.repeat(4);

export function openKeyedConnection(databasePath: string) {
  return createNodeDatabaseOpener(databasePath).openConnection(FIXED_HEX_KEY);
}

/** Uses nothing from Jest, so a child process can call it. */
export function createServiceContext(database: Database): ServiceContext {
  return {
    database,
    clock: { getTime: Date.now },
    locale: { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' },
    random: { generateId: randomUUID, generateBytes: async (byteCount) => randomBytes(byteCount) },
  };
}
