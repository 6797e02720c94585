/** Mirrors the recorder in system notifications and runs their actions. */
import type { ErrorHandler } from '../common/app-error';
import { SerialQueue } from '../common/serial-queue';
import type {
  RecordingAction,
  RecordingNotificationContent,
  RecordingNotifications,
} from '../device/microphone';
import { getText, type TextKey } from '../i18n/text';
import { getOutcomeTextKey, selectRecordingAlert } from './recording-alerts';
import type { RecordingService } from './recording-service';
import type { RecordingState } from './types';

export interface RecordingNotifierConfig {
  recorder: RecordingService;
  notifications: RecordingNotifications;
  onError: ErrorHandler;
}

export async function runRecordingAction(
  recorder: RecordingService,
  action: RecordingAction,
): Promise<void> {
  const commands: Record<RecordingAction, () => Promise<unknown>> = {
    pause: () => recorder.pauseRecording(),
    resume: () => recorder.resumeRecording(),
    stop: () => recorder.stopRecording(),
    continueAsMeeting: () => recorder.changeMode('meeting'),
  };
  await commands[action]();
}

function buildContent(
  textKey: TextKey,
  actions: RecordingAction[],
): RecordingNotificationContent {
  return {
    title: getText('app.name'),
    text: getText(textKey),
    actions: actions.map(id => ({
      id,
      label: getText(`recorder.action.${id}`),
    })),
  };
}

async function updateStatus(
  notifications: RecordingNotifications,
  phase: RecordingState['phase'],
): Promise<void> {
  if (phase === 'recording') {
    await notifications.showStatus(
      buildContent('recorder.status.recording', ['pause', 'stop']),
    );
  } else if (phase === 'paused') {
    await notifications.showStatus(
      buildContent('recorder.status.paused', ['resume', 'stop']),
    );
  } else if (phase === 'idle') {
    await notifications.hideStatus();
  }
}

export function connectRecordingNotifications({
  recorder,
  notifications,
  onError,
}: RecordingNotifierConfig): void {
  const queue = new SerialQueue();
  function enqueueUpdate(update: () => Promise<void>): void {
    queue.runTask(update).catch(onError);
  }

  notifications.addActionListener(action => {
    runRecordingAction(recorder, action).catch(onError);
  });

  recorder.state.subscribe((state, previousState) => {
    if (state.phase !== previousState.phase) {
      enqueueUpdate(() => updateStatus(notifications, state.phase));
    }
    const alert = selectRecordingAlert(state);
    if (alert !== selectRecordingAlert(previousState)) {
      enqueueUpdate(() =>
        alert
          ? notifications.showAlert(
              buildContent(alert.textKey, alert.action ? [alert.action] : []),
            )
          : notifications.hideAlert(),
      );
    }
  });

  recorder.outcomes.addListener(outcome => {
    const textKey = getOutcomeTextKey(outcome);
    if (textKey && outcome.reason !== 'user') {
      enqueueUpdate(() => notifications.showAlert(buildContent(textKey, [])));
    }
  });
}
