import { readdirSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { waitForTranscription } from '../../dev/node/node-app';
import { createNodeExternalFile } from '../../dev/node/node-external-file';
import { synthesizeTone } from '../../dev/sample-data/synthetic-audio';
import { createWavFile, startTestApp } from '../../test/support/test-app';
import { waitUntil } from '../../test/support/wait-until';
import { findSelectedPair, listTargetAssets } from './model-assets';

const HALF_OF_STT_BYTES = 30_000;
const WIFI_MESSAGE = 'Connect to Wi-Fi to download the model';

function listStates(app) {
  return listTargetAssets(app.models.getAssets()).map(asset => asset.state);
}

function getSpeechAsset(app) {
  return listTargetAssets(app.models.getAssets())[0];
}

function getFailure(app) {
  return app.downloads.state.getState().failure;
}

async function startWithFaultAtHalf(fault) {
  const app = await startTestApp({ hasModels: false });
  app.engines.modelServer.selectFault = ({ firstByte }) =>
    firstByte >= HALF_OF_STT_BYTES ? fault : null;
  return app;
}

async function startStalledDownload() {
  const app = await startWithFaultAtHalf('stall');
  const completion = app.downloads.startDownload();
  await waitUntil(
    () =>
      app.engines.modelServer.requests.at(-1)?.firstByte === HALF_OF_STT_BYTES,
  );
  app.engines.modelServer.selectFault = () => null;
  return { app, completion };
}

describe('network rules', () => {
  test.each(['cellular', 'none'])('makes no request on %s', async type => {
    const app = await startTestApp({ hasModels: false });
    app.device.networkGate.setStatus({ type, isMetered: false });

    await app.downloads.startDownload();

    expect(getFailure(app).message).toBe(WIFI_MESSAGE);
    expect(app.engines.modelServer.requests).toEqual([]);
  });

  test.each([
    [false, 'absent'],
    [true, 'ready'],
  ])(
    'on metered Wi-Fi, allowMetered=%s ends in %s',
    async (allowMetered, expectedState) => {
      const app = await startTestApp({ hasModels: false });
      app.device.networkGate.setStatus({ type: 'wifi', isMetered: true });

      await app.downloads.startDownload({ allowMetered });

      expect(getSpeechAsset(app).state).toBe(expectedState);
    },
  );

  test('stops when Wi-Fi turns to cellular', async () => {
    const { app, completion } = await startStalledDownload();

    app.device.networkGate.setStatus({ type: 'cellular', isMetered: true });
    await completion;

    expect(getFailure(app).message).toBe(WIFI_MESSAGE);
    expect(getSpeechAsset(app)).toMatchObject({
      state: 'paused',
      downloadedBytes: HALF_OF_STT_BYTES,
    });
  });

  test('continues after Wi-Fi drops for an instant', async () => {
    const { app, completion } = await startStalledDownload();

    app.device.networkGate.setStatus({ type: 'none', isMetered: false });
    app.device.networkGate.setStatus({ type: 'wifi', isMetered: false });
    await completion;

    await waitUntil(() => !app.downloads.state.getState().isDownloading);
    expect(listStates(app)).toEqual(['ready', 'ready']);
  });

  test('resumes by itself when Wi-Fi returns', async () => {
    const { app, completion } = await startStalledDownload();
    app.device.networkGate.setStatus({ type: 'none', isMetered: false });
    await completion;

    app.device.networkGate.setStatus({ type: 'wifi', isMetered: false });

    await waitUntil(() => !app.downloads.state.getState().isDownloading);
    expect(listStates(app)).toEqual(['ready', 'ready']);
  });
});

describe('server faults', () => {
  test.each(['disconnect', 'stall'])(
    'a %s pauses with the bytes kept',
    async fault => {
      const app = await startWithFaultAtHalf(fault);
      const { downloadRange } = app.device.rangeDownloader;
      app.device.rangeDownloader.downloadRange = request =>
        downloadRange(
          request.firstByte < HALF_OF_STT_BYTES
            ? request
            : { ...request, stallTimeoutMs: 200 },
        );

      await app.downloads.startDownload();

      expect(getFailure(app).needsRetry).toBe(false);
      expect(getSpeechAsset(app)).toMatchObject({
        state: 'paused',
        downloadedBytes: HALF_OF_STT_BYTES,
      });
    },
  );

  test.each([404, 416, 503, 'loginPage'])(
    '%s offers Retry with the bytes kept',
    async fault => {
      const app = await startWithFaultAtHalf(fault);

      await app.downloads.startDownload();

      expect(getFailure(app).needsRetry).toBe(true);
      expect(getSpeechAsset(app).downloadedBytes).toBe(HALF_OF_STT_BYTES);
    },
  );

  test.each(['ignoreRange', 'redirect'])(
    '%s still passes the checksum',
    async fault => {
      const app = await startWithFaultAtHalf(fault);

      await app.downloads.startDownload();

      expect(listStates(app)).toEqual(['ready', 'ready']);
    },
  );

  test('a checksum mismatch sets corrupt and offers Retry', async () => {
    const app = await startWithFaultAtHalf('corrupt');

    await app.downloads.startDownload();

    expect(getFailure(app).needsRetry).toBe(true);
    expect(getSpeechAsset(app)).toMatchObject({
      state: 'corrupt',
      downloadedBytes: 0,
    });
  });

  test('Retry succeeds after a checksum mismatch', async () => {
    const app = await startWithFaultAtHalf('corrupt');
    await app.downloads.startDownload();
    app.engines.modelServer.selectFault = () => null;

    await app.downloads.startDownload();

    expect(listStates(app)).toEqual(['ready', 'ready']);
  });
});

describe('relaunch', () => {
  test('Resume asks only for the rest', async () => {
    const { app } = await startStalledDownload();
    const restartedApp = await app.restartApp();
    app.engines.modelServer.requests.length = 0;

    await restartedApp.downloads.startDownload();

    expect(app.engines.modelServer.requests[0].firstByte).toBe(
      HALF_OF_STT_BYTES,
    );
    expect(listStates(restartedApp)).toEqual(['ready', 'ready']);
  });

  test('installed models stay ready without a request or a hash', async () => {
    const app = await startTestApp();
    app.engines.modelServer.requests.length = 0;

    // A hash would notice that the content changed.
    const restartedApp = await app.restartApp(() => {
      rmSync(app.device.fileSystem.cacheDirectory, { recursive: true });
      writeFileSync(
        app.models.getModelPath('stt'),
        Buffer.alloc(2 * HALF_OF_STT_BYTES),
      );
    });

    expect(listStates(restartedApp)).toEqual(['ready', 'ready']);
    expect(app.engines.modelServer.requests).toEqual([]);
  });

  test.each([
    ['absent', path => rmSync(path)],
    ['corrupt', path => truncateSync(path, 10)],
  ])('a damaged installation becomes %s', async (expectedState, damageFile) => {
    const app = await startTestApp();

    const restartedApp = await app.restartApp(() =>
      damageFile(app.models.getModelPath('stt')),
    );

    expect(listStates(restartedApp)).toEqual([expectedState, 'ready']);
  });
});

describe('installation', () => {
  test('checks free space before any request', async () => {
    const app = await startTestApp({ hasModels: false });
    app.device.fileSystem.getFreeBytes = async () => 1000;

    await app.downloads.startDownload();

    expect(getFailure(app).message).toMatch(/isn't enough space/);
    expect(app.engines.modelServer.requests).toEqual([]);
  });

  test('a waiting note is transcribed before the language model arrives', async () => {
    const app = await startTestApp({ hasModels: false });
    const note = await app.imports.importFile(
      createNodeExternalFile(createWavFile(synthesizeTone(2))),
    );
    app.engines.modelServer.selectFault = ({ fileName }) =>
      fileName === 'light-llm' ? 503 : null;

    await app.downloads.startDownload();

    expect((await waitForTranscription(app, note.id)).status).toBe(
      'transcribed',
    );
  });

  test('a failed re-download leaves the working model installed', async () => {
    const app = await startTestApp();
    const [lightPair] = app.device.modelCatalog;
    app.engines.modelServer.selectFault = () => 'corrupt';

    await app.downloads.selectPair(lightPair, { forceDownload: true });
    await app.downloads.startDownload();

    expect(
      await app.device.fileSystem.computeSha256(app.models.getModelPath('stt')),
    ).toBe(lightPair.stt.sha256);
  });

  test('switching pairs removes the replaced files', async () => {
    const app = await startTestApp();

    await app.downloads.selectPair(app.device.modelCatalog[1]);
    await app.downloads.startDownload();

    expect(readdirSync(app.models.directory)).toEqual([
      'standard-llm',
      'standard-stt',
    ]);
  });

  test('a model that fails to load and fails its checksum becomes corrupt', async () => {
    const app = await startTestApp();
    writeFileSync(
      app.models.getModelPath('stt'),
      Buffer.alloc(2 * HALF_OF_STT_BYTES),
    );
    app.engines.transcriber.loadModel = () =>
      Promise.reject(new Error('Bad magic'));

    const note = await app.imports.importFile(
      createNodeExternalFile(createWavFile(synthesizeTone(2))),
    );
    await app.transcriptionQueue.waitForIdle();

    expect(getSpeechAsset(app).state).toBe('corrupt');
    expect((await app.notes.getNote(note.id)).status).toBe('saved');
  });

  test.each([
    [8e9, true, 'standard'],
    [8e9, false, 'light'],
    [4e9, true, 'light'],
  ])(
    'memory %d and i8mm %s preselect %s',
    async (totalMemoryBytes, hasInt8MatrixMultiply, expectedId) => {
      const app = await startTestApp({
        hasModels: false,
        systemInfo: { totalMemoryBytes, hasInt8MatrixMultiply },
      });

      expect(
        findSelectedPair(app.device.modelCatalog, app.models.getAssets()).id,
      ).toBe(expectedId);
    },
  );
});
