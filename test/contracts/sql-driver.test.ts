import type { SqlConnection } from '../../src/device/sql';
import { addCleanup } from '../support/cleanup';
import type { DeviceHarness } from './device-harness';
import { HARNESSES } from './harnesses';

describe.each(HARNESSES)('SqlDriver (%s)', (_name, createHarness) => {
  let device: DeviceHarness['device'];
  let connection: SqlConnection;

  beforeEach(async () => {
    device = createHarness().device;
    await device.fileSystem.prepareDirectories();
    connection = await device.sqlDriver.openConnection('test.db');
    addCleanup(() => connection.closeConnection());
    await connection.executeSql('CREATE TABLE items (id INTEGER PRIMARY KEY)');
  });

  test('stores the file directly inside the data directory', async () => {
    const { fileSystem } = device;
    expect(
      await fileSystem.getFileSize(`${fileSystem.dataDirectory}/test.db`),
    ).toBeGreaterThan(0);
  });

  test.each(['Zoë 预算', 1.5, 2 ** 40, null])('round-trips %p', async value => {
    expect(await connection.executeSql('SELECT ? AS value', [value])).toEqual([
      { value },
    ]);
  });

  test('returns no rows for a plain write', async () => {
    expect(await connection.executeSql('INSERT INTO items VALUES (1)')).toEqual(
      [],
    );
  });

  test('returns the rows of RETURNING', async () => {
    expect(
      await connection.executeSql(
        'INSERT INTO items VALUES (?) RETURNING id',
        [7],
      ),
    ).toEqual([{ id: 7 }]);
  });

  test('returns the row of a pragma', async () => {
    expect(await connection.executeSql('PRAGMA journal_mode = WAL')).toEqual([
      { journal_mode: 'wal' },
    ]);
  });

  test('binds numbers to LIMIT and OFFSET', async () => {
    await connection.executeSql('INSERT INTO items VALUES (1), (2), (3)');
    expect(
      await connection.executeSql(
        'SELECT id FROM items LIMIT ? OFFSET ?',
        [1, 1],
      ),
    ).toEqual([{ id: 2 }]);
  });

  test('binds a number to an FTS5 rowid', async () => {
    await connection.executeSql('CREATE VIRTUAL TABLE texts USING fts5(body)');
    await connection.executeSql(
      'INSERT INTO texts (rowid, body) VALUES (?, ?)',
      [42, 'budget review'],
    );
    expect(
      await connection.executeSql(
        'SELECT rowid FROM texts WHERE texts MATCH ?',
        ['budg*'],
      ),
    ).toEqual([{ rowid: 42 }]);
  });

  test.each([
    ['COMMIT', [{ id: 1 }]],
    ['ROLLBACK', []],
  ])('ends a transaction with %s', async (statement, expectedRows) => {
    await connection.executeSql('BEGIN IMMEDIATE');
    await connection.executeSql('INSERT INTO items VALUES (1)');
    await connection.executeSql(statement);
    expect(await connection.executeSql('SELECT id FROM items')).toEqual(
      expectedRows,
    );
  });

  test("rejects with SQLite's message", async () => {
    await expect(connection.executeSql('SELECT * FROM absent')).rejects.toThrow(
      'no such table',
    );
  });

  test('completes a pending statement before closing', async () => {
    const otherConnection = await device.sqlDriver.openConnection('other.db');
    const pendingRows = otherConnection.executeSql('SELECT 2 AS value');
    await otherConnection.closeConnection();
    expect(await pendingRows).toEqual([{ value: 2 }]);
  });
});
