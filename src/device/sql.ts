/** SQLite with FTS5. Transactions and pragmas are the caller's responsibility. */

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows, or `[]` if it yields none. */
  executeSql<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  closeConnection(): Promise<void>;
}

export interface SqlDriver {
  /** Opens or creates `fileName` directly inside `FileSystem.dataDirectory`. */
  openConnection(fileName: string): Promise<SqlConnection>;
}
