/** The app's own services on a Node device, for headless, tests and benchmarks. */
import { availableParallelism, totalmem } from 'node:os';
import {
  removeOrphanAudio,
  startServices,
  stopAudioWork,
} from '../../src/app/lifecycle';
import type { Services } from '../../src/app/services';
import type { ErrorHandler } from '../../src/common/app-error';
import type { Device } from '../../src/device/device';
import type { SystemInfo } from '../../src/device/system';
import { listPendingAssets } from '../../src/models/model-assets';
import type { Note } from '../../src/notes/types';
import type { EngineSet } from '../engines/types';
import {
  createSimulatedPhone,
  type SimulatedPhone,
} from '../stand-ins/simulated-phone';
import { createNodeStorage } from './node-storage';

export interface NodeApp extends Services {
  device: Device & SimulatedPhone;
}

export interface NodeAppOptions {
  rootDirectory: string;
  engines: EngineSet;
  onError: ErrorHandler;
  systemInfo?: Partial<SystemInfo>;
}

export async function startNodeApp({
  rootDirectory,
  engines,
  onError,
  systemInfo,
}: NodeAppOptions): Promise<NodeApp> {
  const device = {
    ...createNodeStorage(rootDirectory),
    ...createSimulatedPhone({
      performanceCoreCount: availableParallelism(),
      totalMemoryBytes: totalmem(),
      ...systemInfo,
    }),
    ...(await engines.loadParts()),
    modelCatalog: engines.modelCatalog,
  };
  const services = await startServices(device, onError);
  removeOrphanAudio(services).catch(onError);
  return { ...services, device };
}

export async function installModels({
  models,
  downloads,
}: Services): Promise<void> {
  if (listPendingAssets(models.getAssets()).length > 0) {
    await downloads.startDownload();
  }
  const { failure } = downloads.state.getState();
  if (failure) {
    throw new Error(`The model download failed: ${failure.message}`);
  }
}

/** Resolves once the note is transcribed or has failed. */
export async function waitForTranscription(
  { database, notes }: Services,
  noteId: string,
): Promise<Note> {
  while (true) {
    const nextChange = database.changes.waitForEvent();
    const note = await notes.getNote(noteId);
    if (note.status === 'transcribed' || note.status === 'failed') {
      return note;
    }
    await nextChange;
  }
}

/** Resolves once transcription, titles and compression have all finished. */
export async function waitForBackgroundWork(app: Services): Promise<void> {
  await app.transcriptionQueue.waitForIdle();
  await app.outputService.waitForIdle();
  await app.compression.waitForIdle();
  await app.audioStorage.waitForIdle();
}

/** A phone ends the process instead, so this exists for Node only. */
export async function stopNodeApp(app: Services): Promise<void> {
  await app.downloads.pauseDownload();
  await stopAudioWork(app);
  await app.outputService.waitForIdle();
  await app.scheduler.releaseEngines();
  await app.database.closeDatabase();
}
