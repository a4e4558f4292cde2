import type { DatabaseOpener } from '../src/platform/database/types';

export interface DatabaseFaults {
  /** Statements that contain this text fail with SQLITE_FULL. */
  failingSql?: string;
  /** Statements that contain this text never finish. */
  blockedSql?: string;
}

/** `faults` is read at every statement, so it can be changed while the app runs. */
export function injectDatabaseFaults(opener: DatabaseOpener, faults: DatabaseFaults): DatabaseOpener {
  function runWithFaults<Result>(sql: string, runStatement: () => Promise<Result>): Promise<Result> {
    if (faults.failingSql && sql.includes(faults.failingSql))
      return Promise.reject(new Error('database or disk is full'));
    if (faults.blockedSql && sql.includes(faults.blockedSql)) return new Promise(() => undefined);
    return runStatement();
  }

  return {
    ...opener,
    async openConnection(hexKey) {
      const connection = await opener.openConnection(hexKey);
      return {
        ...connection,
        run: (sql, parameters) => runWithFaults(sql, () => connection.run(sql, parameters)),
        getAll: (sql, parameters) => runWithFaults(sql, () => connection.getAll(sql, parameters)),
      };
    },
  };
}
