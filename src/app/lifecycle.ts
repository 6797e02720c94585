/** Starts the services after a launch or a crash, and stops them. */
import { createForegroundAudioCodec } from '../audio/foreground-audio-codec';
import type { ErrorHandler } from '../common/app-error';
import type { Device } from '../device/device';
import { applyInterfaceLanguage } from '../i18n/text';
import { recommendPair } from '../models/model-assets';
import { removeOrphanFiles } from '../storage/orphan-files';
import { connectServiceEvents } from './service-events';
import { createServices, type Services } from './services';
import { openStores } from './stores';

export function clearCacheDirectory({
  device: { fileSystem },
}: Services): Promise<void> {
  return removeOrphanFiles(fileSystem, fileSystem.cacheDirectory, []);
}

/** Call it once after launch. It takes longer as the notebook grows. */
export async function removeOrphanAudio(services: Services): Promise<void> {
  if (services.backup.state.getState().phase !== 'idle') {
    // A restore moves audio into place ahead of its note.
    return;
  }
  await services.audioStorage.removeOrphanAudio(async () => {
    await services.recorder.waitForCommands();
    await services.imports.waitForIdle();
    await services.compression.waitForIdle();
  });
}

export async function startServices(
  hostDevice: Device,
  onError: ErrorHandler,
): Promise<Services> {
  const { audioCodec, systemMonitor } = hostDevice;
  const systemInfo = await systemMonitor.getSystemInfo();
  const device =
    systemInfo.platform === 'ios'
      ? {
          ...hostDevice,
          audioCodec: createForegroundAudioCodec(audioCodec, systemMonitor),
        }
      : hostDevice;
  // Until the settings are read, a startup error uses the system's language.
  applyInterfaceLanguage('system', systemInfo.locale);
  const stores = await openStores(device);
  applyInterfaceLanguage(
    stores.settings.getSettings().interfaceLanguage,
    systemInfo.locale,
  );

  const services = createServices({ ...stores, device, systemInfo, onError });
  connectServiceEvents(services);
  const recoverySteps = [
    () => clearCacheDirectory(services),
    () => device.fileSystem.createDirectory(services.audioStorage.directory),
    () => services.recorder.recoverRecordings(),
    () =>
      services.models.loadAssets(
        recommendPair(device.modelCatalog, systemInfo),
      ),
    () => services.downloads.restoreDownload(),
    () => services.transcriptionQueue.recoverQueue(),
    () => services.outputService.resumePendingOutputs(),
  ];
  for (const runStep of recoverySteps) {
    // The notebook must open even on a full disk, where these steps can fail.
    await runStep().catch(onError);
  }
  services.transcriptionQueue.startQueue();
  services.compression.requestCompression();
  device.shareInbox.addFilesListener(files => {
    services.imports.importFiles(files).catch(onError);
  });
  return services;
}

/** Saves a running recording and resolves once no audio work is in progress. */
export async function stopAudioWork(services: Services): Promise<void> {
  services.dictation.cancelDictation();
  await services.transcriptionQueue.stopQueue();
  await services.recorder.stopRecording();
  await Promise.all([
    services.readAloud.stopReadAloud(),
    services.playback.closeNote(),
    services.imports.waitForIdle(),
    services.liveTranscription.waitForIdle(),
  ]);
  await services.compression.waitForIdle();
  await services.audioStorage.waitForIdle();
}
