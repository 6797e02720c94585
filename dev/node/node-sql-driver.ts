import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { SqlDriver, SqlValue } from '../../src/device/sql';

export function createNodeSqlDriver(dataDirectory: string): SqlDriver {
  return {
    async openConnection(fileName) {
      const database = new Sqlite(join(dataDirectory, fileName), {
        // `npm run check:native` points this at the phone's SQLite build.
        nativeBinding: process.env.SAYLEAF_SQLITE_BINDING,
      });
      return {
        async executeSql<Row>(sql: string, params: readonly SqlValue[] = []) {
          try {
            const statement = database.prepare<SqlValue[], Row>(sql);
            if (statement.reader) {
              return statement.all(...params);
            }
            statement.run(...params);
            return [];
          } catch (error) {
            // The addon's error class belongs to the first Jest realm only.
            throw new Error((error as Error).message);
          }
        },
        async closeConnection() {
          database.close();
        },
      };
    },
  };
}
