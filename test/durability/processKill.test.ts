import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { initializeDatabase } from '../../src/database/connection';
import { createDatabase } from '../../src/database/database';
import { getSchemaVersion, MIGRATIONS } from '../../src/database/migrate';
import { listSessionSummaries } from '../../src/database/sessionSummaries';
import { ONE_UNIT } from '../../src/domain/quantity';
import { registerCleanup } from '../support/cleanup';
import { createTemporaryDirectory } from '../support/testDependencies';
import { createTestContext } from '../support/testSession';
import { expectConsistentDatabase, listSchemaObjects, selectNumber } from './databaseChecks';
import { openKeyedConnection } from './nodeContext';
import { COUNTED_ITEM_COUNT, IMPORTED_ITEM_COUNT, WORKLOADS, type WorkloadRequest } from './workloads';

const KILL_POINT_COUNT = Number(process.env.KILL_POINT_COUNT ?? 8);

function listKillCallIndexes(maxCallIndex: number) {
  return fc.sample(fc.noBias(fc.nat(maxCallIndex)), Math.ceil(KILL_POINT_COUNT / Object.keys(WORKLOADS).length));
}

/** Runs a workload in a child process, and sends SIGKILL to it when it reaches `killCallIndex`. */
async function killWorkload(workloadName: WorkloadRequest['workloadName'], killCallIndex: number) {
  const databaseDirectory = createTemporaryDirectory();
  const acknowledgementPath = path.join(databaseDirectory, 'acknowledgements');
  const request: WorkloadRequest = { workloadName, databaseDirectory, acknowledgementPath, killCallIndex };
  const nodeArguments = ['--require', 'tsx/cjs', path.join(__dirname, 'workloadProcess.ts'), JSON.stringify(request)];

  const child = spawn(process.execPath, nodeArguments, { stdio: ['ignore', 'pipe', 'inherit'] });
  registerCleanup(() => child.kill('SIGKILL'));
  child.stdout.once('data', () => child.kill('SIGKILL'));
  await once(child, 'exit');
  expect(child.signalCode).toBe('SIGKILL');

  const getDatabasePath = (fileIndex = 0) => path.join(databaseDirectory, `${fileIndex}.db`);
  return { acknowledgedCount: statSync(acknowledgementPath).size, getDatabasePath };
}

async function openAndCheckDatabase(databasePath: string) {
  const database = createDatabase(await openKeyedConnection(databasePath));
  registerCleanup(database.close);
  await expectConsistentDatabase(database);
  return database;
}

/** The process can die between a commit and its acknowledgement, so one more operation can be stored. */
function expectAcknowledgedOperations(storedCount: number, acknowledgedCount: number) {
  expect([acknowledgedCount, acknowledgedCount + 1]).toContain(storedCount);
}

describe('a process that is killed', () => {
  // 2,000 calls include several checkpoints of the write-ahead log.
  it.each(listKillCallIndexes(2000))('at call %i of saving keeps every acknowledged count', async (callIndex) => {
    const { acknowledgedCount, getDatabasePath } = await killWorkload('saveCounts', callIndex);

    const database = await openAndCheckDatabase(getDatabasePath());

    const countedQty = await selectNumber(database, 'SELECT sum(countedQty) FROM items');
    expectAcknowledgedOperations(countedQty / ONE_UNIT, acknowledgedCount);
  });

  it.each(listKillCallIndexes(50))('at call %i of importing leaves only whole imports', async (callIndex) => {
    const { acknowledgedCount, getDatabasePath } = await killWorkload('importSessions', callIndex);

    const summaries = await listSessionSummaries(await openAndCheckDatabase(getDatabasePath()));

    expectAcknowledgedOperations(summaries.length, acknowledgedCount);
    expect(summaries.map(({ totals }) => totals.pending)).toEqual(summaries.map(() => IMPORTED_ITEM_COUNT));
  });

  it.each(listKillCallIndexes(200))('at call %i of first starts gets the whole schema', async (callIndex) => {
    const { acknowledgedCount, getDatabasePath } = await killWorkload('createDatabases', callIndex);
    const { database: uninterruptedDatabase } = await createTestContext();

    const database = await initializeDatabase(await openKeyedConnection(getDatabasePath(acknowledgedCount)));
    registerCleanup(database.close);

    expect(await listSchemaObjects(database)).toEqual(await listSchemaObjects(uninterruptedDatabase));
    await expectConsistentDatabase(database);
  });

  it.each(listKillCallIndexes(500))('at call %i of migrating has the data of its user_version', async (callIndex) => {
    const { acknowledgedCount, getDatabasePath } = await killWorkload('migrateCounts', callIndex);

    const database = await openAndCheckDatabase(getDatabasePath());

    const migrationCount = (await getSchemaVersion(database)) - MIGRATIONS.length;
    expectAcknowledgedOperations(migrationCount, acknowledgedCount);
    expect(await database.getAll('SELECT countedQty, note FROM items')).toEqual(
      Array(COUNTED_ITEM_COUNT).fill({ countedQty: ONE_UNIT, note: '+'.repeat(migrationCount) }),
    );
  });
});
