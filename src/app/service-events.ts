/** What each service's events set off in the others. */
import { applyInterfaceLanguage } from '../i18n/text';
import { connectRecordingNotifications } from '../recording/recording-notifier';
import type { Services } from './services';

export function connectServiceEvents(services: Services): void {
  const {
    device,
    recorder,
    transcriptionQueue,
    outputService,
    compression,
    onError,
  } = services;

  services.settings.state.subscribe(({ interfaceLanguage }) =>
    applyInterfaceLanguage(interfaceLanguage, services.systemInfo.locale),
  );

  connectRecordingNotifications({
    recorder,
    notifications: device.recordingNotifications,
    onError,
  });
  recorder.outcomes.addListener(({ noteId, isSaved }) => {
    if (isSaved) {
      transcriptionQueue.prioritizeNote(noteId);
    }
  });

  services.imports.importedNotes.addListener(() =>
    transcriptionQueue.requestWork(),
  );

  services.models.installations.addListener(kind => {
    if (kind === 'stt') {
      transcriptionQueue.requestWork();
    } else {
      outputService.resumePendingOutputs().catch(onError);
    }
  });

  transcriptionQueue.transcribedNotes.addListener(noteId => {
    outputService.generateAutoTitle(noteId).catch(onError);
    services.livePolicy.markModelProven().catch(onError);
    compression.requestCompression();
  });

  services.backup.state.subscribe(({ phase }) => {
    if (phase === 'idle') {
      transcriptionQueue.requestWork();
      compression.requestCompression();
    }
  });

  services.playback.state.subscribe((state, previousState) => {
    if (state.noteId !== previousState.noteId) {
      compression.requestCompression();
    }
  });

  device.systemMonitor.addForegroundListener(isForeground => {
    if (isForeground) {
      compression.requestCompression();
    } else if (services.dictation.state.getState().phase === 'listening') {
      // Dictation has no notification, so it must not listen unseen.
      services.dictation.cancelDictation();
    }
  });
}
