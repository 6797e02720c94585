import type { RecordingNotificationContent } from '../../src/device/microphone';
import { HARNESSES } from './harnesses';

const STATUS: RecordingNotificationContent = {
  title: 'Sayleaf',
  text: 'Recording',
  actions: [{ id: 'stop', label: 'Stop' }],
};
const ALERT: RecordingNotificationContent = {
  title: 'Sayleaf',
  text: 'Paused for a call',
  actions: [{ id: 'resume', label: 'Resume' }],
};

describe.each(HARNESSES)(
  'RecordingNotifications (%s)',
  (_name, createHarness) => {
    test.each([
      ['hideStatus', { status: null, alert: ALERT }],
      ['hideAlert', { status: STATUS, alert: null }],
    ])('%s leaves the other notification', async (method, expected) => {
      const { device, getNotifications } = createHarness();
      await device.recordingNotifications.showStatus(STATUS);
      await device.recordingNotifications.showAlert(ALERT);
      await device.recordingNotifications[method]();
      expect(getNotifications()).toEqual(expected);
    });

    test('reports actions until the listener unsubscribes', () => {
      const { device, pressAction } = createHarness();
      const listener = jest.fn();
      const unsubscribe =
        device.recordingNotifications.addActionListener(listener);
      pressAction('continueAsMeeting');
      unsubscribe();
      pressAction('stop');
      expect(listener.mock.calls).toEqual([['continueAsMeeting']]);
    });
  },
);
