import type { SqlConnection, SqlValue } from '../device/sql';

/** The database, or a transaction on it. */
export type SqlExecutor = Pick<SqlConnection, 'executeSql'>;

const MAX_ROWS_PER_INSERT = 200;

/**
 * Inserts `rows`, which must share their keys, in few statements. `table` and
 * the keys become SQL, so they must come from code and never from input.
 */
export async function insertRows(
  executor: SqlExecutor,
  table: string,
  rows: readonly Record<string, SqlValue>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const columnList = columns.map(column => `[${column}]`).join(', ');
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  for (let offset = 0; offset < rows.length; offset += MAX_ROWS_PER_INSERT) {
    const batch = rows.slice(offset, offset + MAX_ROWS_PER_INSERT);
    await executor.executeSql(
      `INSERT INTO ${table} (${columnList}) VALUES ${batch.map(() => placeholders).join(', ')}`,
      batch.flatMap(row => columns.map(column => row[column] ?? null)),
    );
  }
}
