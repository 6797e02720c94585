/**
 * RecordingNotifications over the system module. The notification of
 * react-native-audio-api has fixed buttons that bypass the app's recorder.
 */
import type { SystemModule } from '@sayleaf/system';
import type * as Permissions from 'react-native-permissions';
import type {
  RecordingAction,
  RecordingNotificationContent,
  RecordingNotifications,
} from '../../device/microphone';

export function createPhoneRecordingNotifications(
  system: SystemModule,
  permissions: Pick<typeof Permissions, 'requestNotifications'>,
): RecordingNotifications {
  let status: RecordingNotificationContent | null = null;
  let hasRequestedPermission = false;

  async function postStatus(): Promise<void> {
    if (status) {
      await system.showRecordingStatus(
        status.title,
        status.text,
        status.actions,
      );
    }
  }

  return {
    async showStatus(content) {
      status = content;
      // The service starts first, because the prompt hides the app.
      await postStatus();
      if (!hasRequestedPermission) {
        hasRequestedPermission = true;
        // Recording does not wait for the answer. Android shows a notification
        // from before the grant only when it is posted again.
        permissions.requestNotifications(['alert', 'sound']).then(postStatus);
      }
    },
    async hideStatus() {
      status = null;
      system.hideRecordingStatus();
    },
    async showAlert({ title, text, actions }) {
      system.showRecordingAlert(title, text, actions);
    },
    async hideAlert() {
      system.hideRecordingAlert();
    },
    addActionListener(listener) {
      const subscription = system.onRecordingAction(actionId =>
        listener(actionId as RecordingAction),
      );
      return () => subscription.remove();
    },
  };
}
