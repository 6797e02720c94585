/** What each service's events trigger in the others. */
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

  services.backup.state.subscribe(({ phase }, previousState) => {
    if (phase === previousState.phase) {
      return;
    }
    if (phase === 'restoring') {
      // The queue must not claim a note that is about to be replaced.
      transcriptionQueue.stopQueue().catch(onError);
    } else if (phase === 'idle') {
      transcriptionQueue.startQueue();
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
      recorder
        .recoverRecordings()
        .then(() => transcriptionQueue.requestWork())
        .catch(onError);
    } else if (services.dictation.state.getState().phase === 'listening') {
      // Dictation has no notification, so it must not listen unseen.
      services.dictation.cancelDictation();
    }
  });
}
