import { createNodeStorage } from '../../dev/node/node-storage';
import { createTemporaryDirectory } from '../../test/support/cleanup';
import { createTestNotebook, seedNote } from '../../test/support/test-notebook';
import { buildNote } from '../notes/note-rows';
import { insertIndexedNote } from '../notes/note-store';
import { SearchService } from '../search/search-service';
import { Database, DATABASE_FILE_NAME } from './database';
import { MIGRATIONS } from './migrations';

/** The schema before marks, prompts and compression. */
const EARLIER_SCHEMA_VERSION = 4;

async function createStorageAtVersion(version, fillDatabase = () => {}) {
  const storage = createNodeStorage(createTemporaryDirectory());
  await storage.fileSystem.prepareDirectories();
  const connection = await storage.sqlDriver.openConnection(DATABASE_FILE_NAME);
  for (const statement of [
    ...MIGRATIONS.slice(0, version).flat(),
    `PRAGMA user_version = ${version}`,
  ]) {
    await connection.executeSql(statement);
  }
  await fillDatabase(connection);
  await connection.closeConnection();
  return storage;
}

test('a notebook stored with an earlier schema opens whole', async () => {
  const note = buildNote({
    title: 'Earlier note',
    source: 'record',
    status: 'transcribed',
  });
  const segment = {
    startMs: 0,
    endMs: 900,
    text: 'Budget review Friday',
    language: 'en',
  };
  const storage = await createStorageAtVersion(
    EARLIER_SCHEMA_VERSION,
    connection => insertIndexedNote(connection, note, [segment]),
  );

  const { database, notes, transcripts, marks } =
    await createTestNotebook(storage);

  expect(await notes.getNote(note.id)).toEqual(note);
  expect(await transcripts.listSegments(note.id)).toMatchObject([segment]);
  expect(await new SearchService(database).searchNoteIds('budg')).toEqual([
    note.id,
  ]);
  expect(await marks.listMarks(note.id)).toEqual([]);
});

test('a notebook from a newer version is refused', async () => {
  const storage = await createStorageAtVersion(MIGRATIONS.length + 1);

  await expect(Database.openDatabase(storage)).rejects.toMatchObject({
    textKey: 'error.databaseNewer',
  });
});

test('a failed transaction changes nothing', async () => {
  const { database, notes } = await createTestNotebook();
  await seedNote(notes, ['Kept']);

  const transaction = database.runTransaction([], async executor => {
    await executor.executeSql('DELETE FROM notes');
    throw new Error('Interrupted');
  });

  await expect(transaction).rejects.toThrow('Interrupted');
  expect(await notes.listNotes()).toHaveLength(1);
});

test('foreign keys are enforced', async () => {
  const { marks } = await createTestNotebook();

  await expect(marks.addMark('missing-note', 0)).rejects.toThrow(/FOREIGN KEY/);
});
