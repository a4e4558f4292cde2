import { registerCleanup } from '../../../test/support/cleanup';
import { buildSerialCode, EAN_13 } from '../../../test/support/testScanController';
import { createTestSession } from '../../../test/support/testSession';
import { createDatabase } from '../../database/database';
import { parseScannedCode } from '../../domain/barcode';
import { countScan } from './countScan';
import { findScanMatches } from './findScanMatches';

// A step that reads a whole table, or all rows of a session.
// A virtual table and the `batch` of a bulk write hold only the statement's parameters.
const UNBOUNDED_STEP_PATTERN = /^SCAN (?!batch$|.*VIRTUAL TABLE)|\(sessionId=\?\)|AUTOMATIC/;

it('looks up and saves a scan through indexes only', async () => {
  const { context, sessionId } = await createTestSession([{ sku: EAN_13 }, { sku: '', barcode: 'A100' }]);
  const connection = await context.databaseOpener.openConnection(
    (await context.secureStorage.getSecret('databaseKey')) ?? '',
  );
  const statementSpies = [jest.spyOn(connection, 'getAll'), jest.spyOn(connection, 'run')];
  const database = createDatabase(connection);
  registerCleanup(database.close);

  for (const barcode of [buildSerialCode('A1'), 'A100'].map(parseScannedCode)) {
    for (const match of await findScanMatches(database, sessionId, barcode)) {
      await countScan({ ...context, database }, { barcode, match });
    }
  }

  const plans = await Promise.all(
    statementSpies
      .flatMap((spy) => spy.mock.calls)
      .map(([sql, parameters]) => context.database.getAll<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters)),
  );
  const steps = plans.flat().map(({ detail }) => detail);
  expect(steps).toContainEqual(expect.stringMatching(/^SEARCH countedSerials/));
  expect(steps.filter((step) => UNBOUNDED_STEP_PATTERN.test(step))).toEqual([]);
});
