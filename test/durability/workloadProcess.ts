// The entry point of the child process of processKill.test.ts. Its argument is a WorkloadRequest as JSON.
import { appendFileSync, writeSync } from 'node:fs';
import path from 'node:path';

import { initializeDatabase } from '../../src/database/connection';
import { openKeyedConnection } from './nodeContext';
import { WORKLOADS, type WorkloadRequest } from './workloads';

const request = JSON.parse(process.argv[2] ?? '') as WorkloadRequest;
const parentPid = process.ppid;
let nextCallIndex: number | null = null;

/** The process keeps running after it requests the signal, so the signal can arrive inside a statement or a commit. */
function runSqlCall<Result>(callConnection: () => Result) {
  if (process.ppid !== parentPid) throw new Error(`The test process with pid=${parentPid} has exited`);
  if (nextCallIndex === request.killCallIndex) writeSync(process.stdout.fd, 'kill\n');
  if (nextCallIndex !== null) nextCallIndex += 1;
  return callConnection();
}

async function openDatabase(fileIndex: number) {
  const connection = await openKeyedConnection(path.join(request.databaseDirectory, `${fileIndex}.db`));
  return initializeDatabase({
    executeScript: (sql) => runSqlCall(() => connection.executeScript(sql)),
    run: (sql, parameters) => runSqlCall(() => connection.run(sql, parameters)),
    getAll: (sql, parameters) => runSqlCall(() => connection.getAll(sql, parameters)),
    close: () => runSqlCall(connection.close),
  });
}

function acknowledgeOperation() {
  appendFileSync(request.acknowledgementPath, '+');
  nextCallIndex ??= 0;
}

void WORKLOADS[request.workloadName]({ openDatabase, acknowledgeOperation });
