/** The app's one SQLite connection: ordering, transactions, change events. */
import { AppError } from '../common/app-error';
import { Emitter } from '../common/emitter';
import { SerialQueue } from '../common/serial-queue';
import type { Device } from '../device/device';
import type { SqlConnection, SqlValue } from '../device/sql';
import { MIGRATIONS } from './migrations';
import type { SqlExecutor } from './sql-executor';

export const DATABASE_FILE_NAME = 'notebook.sqlite';

const PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  'PRAGMA synchronous = FULL',
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
  'PRAGMA temp_store = MEMORY',
];

export type ChangeTopic =
  | 'notes'
  | 'segments'
  | 'marks'
  | 'outputs'
  | 'customPrompts'
  | 'conversations'
  | 'messages'
  | 'dictionary';

/** A topic, optionally narrowed to the id of the note or conversation. */
export type ChangeKey = readonly [topic: ChangeTopic, parentId?: string];

type StorageDevice = Pick<Device, 'sqlDriver' | 'fileSystem'>;

async function wrapInTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.executeSql('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.executeSql('COMMIT');
    return result;
  } catch (error) {
    // SQLite may have rolled back already, as on a full disk.
    await connection.executeSql('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function openMigratedConnection(
  device: StorageDevice,
): Promise<SqlConnection> {
  const connection = await device.sqlDriver.openConnection(DATABASE_FILE_NAME);
  try {
    for (const pragma of PRAGMAS) {
      await connection.executeSql(pragma);
    }
    await applyMigrations(connection);
    return connection;
  } catch (error) {
    await connection.closeConnection();
    throw error;
  }
}

async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [row] = await connection.executeSql<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const appliedCount = row?.user_version ?? 0;
  if (appliedCount > MIGRATIONS.length) {
    throw new AppError('error.databaseNewer');
  }
  if (appliedCount < MIGRATIONS.length) {
    await wrapInTransaction(connection, async () => {
      for (const statement of MIGRATIONS.slice(appliedCount).flat()) {
        await connection.executeSql(statement);
      }
      await connection.executeSql(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
}

export class Database implements SqlExecutor {
  /** Emits after each commit. `null` means that everything changed. */
  readonly changes = new Emitter<ChangeKey | null>();
  private readonly queue = new SerialQueue();

  private constructor(
    private readonly device: StorageDevice,
    private connection: SqlConnection,
  ) {}

  static async openDatabase(device: StorageDevice): Promise<Database> {
    return new Database(device, await openMigratedConnection(device));
  }

  executeSql<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]> {
    return this.queue.runTask(() =>
      this.connection.executeSql<Row>(sql, params),
    );
  }

  /** `work` must use only `transaction`: a call on the database deadlocks. */
  async runTransaction<Result>(
    changeKeys: readonly ChangeKey[],
    work: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    const result = await this.queue.runTask(() =>
      wrapInTransaction(this.connection, () => work(this.connection)),
    );
    changeKeys.forEach(changeKey => this.changes.emitEvent(changeKey));
    return result;
  }

  /** Like `runTransaction`, for work that deletes or overwrites the user's text. */
  async runErasingTransaction<Result>(
    changeKeys: readonly ChangeKey[],
    work: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    const result = await this.runTransaction(changeKeys, work);
    await this.purgeDeletedData();
    return result;
  }

  /** Empties the write-ahead log, which still holds deleted text. */
  async purgeDeletedData(): Promise<void> {
    await this.executeSql('PRAGMA wal_checkpoint(TRUNCATE)');
  }

  /** Replaces the database file with an empty one. */
  async recreateDatabase(): Promise<void> {
    const { fileSystem } = this.device;
    await this.queue.runTask(async () => {
      await this.connection.closeConnection();
      for (const suffix of ['-wal', '-shm', '']) {
        await fileSystem.removePath(
          `${fileSystem.dataDirectory}/${DATABASE_FILE_NAME}${suffix}`,
        );
      }
      this.connection = await openMigratedConnection(this.device);
    });
    this.changes.emitEvent(null);
  }

  closeDatabase(): Promise<void> {
    return this.queue.runTask(() => this.connection.closeConnection());
  }
}
