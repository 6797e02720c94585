/** Recording behaviour that only the phone adapters have. */
import { setImmediate as flushPromises } from 'node:timers/promises';
import type { CaptureListener } from '../../src/device/microphone';
import { createTrack } from './audio-fixtures';
import { createFakePhone, PHONE_PLATFORMS } from './fake-phone';

const STATUS = { title: 'Sayleaf', text: 'Recording', actions: [] };

describe.each(PHONE_PLATFORMS)('capture on %s', platform => {
  let phone: ReturnType<typeof createFakePhone>;
  let listener: CaptureListener;

  beforeEach(async () => {
    phone = createFakePhone(platform);
    listener = { onSamples: jest.fn(), onInterruption: jest.fn() };
    await phone.device.microphone.startCapture(listener);
  });

  test('requests 100 ms buffers of 16 kHz mono', () => {
    expect(phone.recorder.format).toEqual({
      sampleRate: 16_000,
      bufferLength: 1600,
      channelCount: 1,
    });
  });

  test('delivers the partial buffer that stopping flushes', async () => {
    phone.recorder.partialBuffer = Float32Array.of(0.5);
    await phone.device.microphone.stopCapture();
    expect(listener.onSamples).toHaveBeenCalledWith(Float32Array.of(0.5));
  });

  test('releases the audio session after stopping', async () => {
    await phone.device.microphone.stopCapture();
    expect(phone.audioManager).toMatchObject({
      isActive: false,
      isObservingInterruptions: false,
    });
  });

  test("turns the recorder's error status into a rejection", async () => {
    await phone.device.microphone.pauseCapture();
    phone.recorder.isInputAvailable = false;
    await expect(phone.device.microphone.resumeCapture()).rejects.toThrow(
      'AudioRecorder.start failed',
    );
  });

  test('reports a lost input as an interruption', async () => {
    phone.recorder.isInputAvailable = false;
    phone.recorder.emitError();
    await flushPromises();
    expect(listener.onInterruption).toHaveBeenCalledTimes(1);
  });

  test('continues after an error that leaves the input running', async () => {
    phone.recorder.emitError();
    await flushPromises();
    expect(phone.recorder.isRecording()).toBe(true);
  });

  describe('after the input stalls', () => {
    beforeEach(() => {
      jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
      phone.recorder.deliverSamples(Float32Array.of(0.5));
    });

    afterEach(() => {
      jest.useRealTimers();
    });

    async function runStallTimer(): Promise<void> {
      jest.runOnlyPendingTimers();
      await flushPromises();
    }

    test('restarts the recorder', async () => {
      const start = jest.spyOn(phone.recorder, 'start');
      await runStallTimer();
      expect(start).toHaveBeenCalledTimes(1);
    });

    test('reports a failed restart as an interruption', async () => {
      phone.recorder.isInputAvailable = false;
      await runStallTimer();
      expect(listener.onInterruption).toHaveBeenCalledTimes(1);
    });

    test('does not restart a paused recorder', async () => {
      await phone.device.microphone.pauseCapture();
      await runStallTimer();
      expect(phone.recorder.isRecording()).toBe(false);
    });
  });

  test('continues when headphones disconnect', async () => {
    phone.system.events.emit('headphonesDisconnect');
    await flushPromises();
    expect(phone.recorder.isRecording()).toBe(true);
  });

  test('keeps the audio session when playback asks for it', async () => {
    await phone.device.player.loadTrack(createTrack());
    await expect(phone.device.player.startPlayback()).rejects.toThrow(
      'during use=capture',
    );
    expect(phone.audioManager).toMatchObject({
      isActive: true,
      category: 'playAndRecord',
    });
  });
});

describe('the notification permission', () => {
  test('is requested once', async () => {
    const { device, permissions } = createFakePhone('android');
    await device.recordingNotifications.showStatus(STATUS);
    await device.recordingNotifications.showStatus(STATUS);
    expect(permissions.notificationPrompts).toHaveLength(1);
  });

  test('is not requested by capture alone', async () => {
    const { device, permissions } = createFakePhone('android');
    await device.microphone.startCapture({
      onSamples: jest.fn(),
      onInterruption: jest.fn(),
    });
    expect(permissions.notificationPrompts).toEqual([]);
  });

  test('posts the status again once granted', async () => {
    const { device, permissions, system } = createFakePhone('android');
    await device.recordingNotifications.showStatus(STATUS);
    const showRecordingStatus = jest.spyOn(system, 'showRecordingStatus');
    permissions.notificationPrompts[0]({ status: 'granted' });
    await flushPromises();
    expect(showRecordingStatus).toHaveBeenCalledTimes(1);
  });

  test('does not restore a status hidden during the prompt', async () => {
    const { device, permissions, system } = createFakePhone('android');
    await device.recordingNotifications.showStatus(STATUS);
    await device.recordingNotifications.hideStatus();
    permissions.notificationPrompts[0]({ status: 'granted' });
    await flushPromises();
    expect(system.status).toBeNull();
  });
});
