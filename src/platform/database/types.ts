export type SqlValue = string | number | null;

/** One SQLite connection. Statements use positional `?` parameters. */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript: (sql: string) => Promise<void>;
  /** Runs one statement and resolves to the number of rows that it changed. */
  run: (sql: string, parameters: SqlValue[]) => Promise<number>;
  getAll: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

export interface DatabaseOpener {
  hasDatabaseFile: () => Promise<boolean>;
  /** Opens or creates the database file. `hexKey` is the 256-bit encryption key. */
  openConnection: (hexKey: string) => Promise<SqlConnection>;
  /** Deletes the database file and its journal files. Every connection must be closed. */
  deleteDatabaseFiles: () => Promise<void>;
}
