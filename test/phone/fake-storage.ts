/** react-native-nitro-sqlite over better-sqlite3, and async-storage in memory. */
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import type { SqlValue } from '../../src/device/sql';

/** The library binds a whole number as INTEGER. */
function convertParameter(value: SqlValue): SqlValue | bigint {
  return Number.isInteger(value) ? BigInt(value) : value;
}

export function createFakeSqlite(documentDirectory: string) {
  return {
    open({ name, location = '' }: { name: string; location?: string }) {
      const database = new Sqlite(`${documentDirectory}/${location}/${name}`, {
        nativeBinding: process.env.SAYLEAF_SQLITE_BINDING,
      });
      let queuedCount = 0;
      return {
        async executeAsync(sql: string, params: SqlValue[] = []) {
          queuedCount += 1;
          await waitForImmediate();
          queuedCount -= 1;
          try {
            const statement = database
              .prepare(sql)
              .bind(params.map(convertParameter));
            if (statement.reader) {
              return { rows: { _array: statement.all() } };
            }
            statement.run();
            return { rows: { _array: [] } };
          } catch (error) {
            throw new Error(error.message);
          }
        },
        close() {
          if (queuedCount > 0) {
            throw new Error(`Database ${name} is busy with another operation.`);
          }
          database.close();
        },
      };
    },
  };
}

export function createFakeAsyncStorage() {
  const items = new Map<string, string>();
  return {
    getItem: async (key: string) => items.get(key) ?? null,
    async setItem(key: string, value: string) {
      items.set(key, value);
    },
    async removeItem(key: string) {
      items.delete(key);
    },
  };
}
