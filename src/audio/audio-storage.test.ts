import { writeFileSync } from 'node:fs';
import { startTestApp, listAudioFiles } from '../../test/support/test-app';
import { seedNote } from '../../test/support/test-notebook';

test('a launch removes a file that no note references', async () => {
  const app = await startTestApp({ hasModels: false });

  const restartedApp = await app.restartApp(() =>
    writeFileSync(`${app.audioStorage.directory}/orphan.wav`, ''),
  );
  await restartedApp.audioStorage.waitForIdle();

  expect(listAudioFiles(restartedApp)).toEqual([]);
});

test('a file whose note is saved during the cleanup is kept', async () => {
  const app = await startTestApp({ hasModels: false });
  await app.audioStorage.waitForIdle();
  writeFileSync(`${app.audioStorage.directory}/new.wav`, '');

  await app.audioStorage.removeOrphanAudio(() =>
    seedNote(app.notes, [], { audioPath: 'audio/new.wav' }),
  );

  expect(listAudioFiles(app)).toEqual(['new.wav']);
});
