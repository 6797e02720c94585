/** SqlDriver over react-native-nitro-sqlite. */
import type * as NitroSqlite from 'react-native-nitro-sqlite';
import type { SqlDriver, SqlValue } from '../../device/sql';
import { DATA_DIRECTORY_NAME } from './PhoneFileSystem';

export type SqliteLibrary = Pick<typeof NitroSqlite, 'open'>;

export function createPhoneSqlDriver(sqlite: SqliteLibrary): SqlDriver {
  return {
    async openConnection(fileName) {
      // The library resolves `location` against the data directory's parent.
      const database = sqlite.open({
        name: fileName,
        location: DATA_DIRECTORY_NAME,
      });
      return {
        async executeSql<Row>(sql: string, params: readonly SqlValue[] = []) {
          const { rows } = await database.executeAsync(sql, [...params]);
          return rows._array as Row[];
        },
        async closeConnection() {
          // `close` throws while statements are queued, so drain the queue.
          await database.executeAsync('SELECT 1');
          database.close();
        },
      };
    },
  };
}
