/** Operations on everything that the app stores. */
import { AppError } from '../common/app-error';
import type { FileSystem } from '../device/file-system';
import {
  clearCacheDirectory,
  removeOrphanAudio,
  stopAudioWork,
} from './lifecycle';
import type { Services } from './services';

export type StorageUsage = Record<'audio' | 'text' | 'models', number>;

async function sumFileSizes(
  fileSystem: FileSystem,
  directory: string,
): Promise<number> {
  const entries = await fileSystem.listDirectory(directory);
  return entries
    .filter(entry => !entry.isDirectory)
    .reduce((sum, entry) => sum + entry.sizeBytes, 0);
}

export async function measureStorageUsage({
  device,
  audioStorage,
  models,
}: Services): Promise<StorageUsage> {
  const { fileSystem } = device;
  return {
    audio: await sumFileSizes(fileSystem, audioStorage.directory),
    text: await sumFileSizes(fileSystem, fileSystem.dataDirectory),
    models: await sumFileSizes(fileSystem, models.directory),
  };
}

/** Keeps only the model files, which hold nothing of the user's. */
export async function deleteAllData(services: Services): Promise<void> {
  if (services.backup.state.getState().phase !== 'idle') {
    throw new AppError('settings.error.backupRunning');
  }
  try {
    services.ask.stopAnswer();
    await stopAudioWork(services);
    await services.outputService.cancelAllWork();
    await services.database.recreateDatabase();
    await services.models.saveAssets(services.models.getAssets());
    await clearCacheDirectory(services);
    await removeOrphanAudio(services);
    await services.settings.resetSettings();
  } finally {
    services.transcriptionQueue.startQueue();
  }
}
