/** Playback behaviour that only the phone adapters have. */
import { setImmediate as flushPromises } from 'node:timers/promises';
import { waitUntil } from '../support/wait-until';
import { createTrack } from './audio-fixtures';
import { TRACK_DURATION_MS } from './fake-audio-output';
import { createFakePhone, PHONE_PLATFORMS } from './fake-phone';

describe.each(PHONE_PLATFORMS)('playback on %s', platform => {
  let phone: ReturnType<typeof createFakePhone>;
  let onStatus: jest.Mock;

  async function pressControl(name: string, value?: number): Promise<void> {
    phone.mediaNotification.events.emit(`playbackNotification${name}`, {
      value,
    });
    await flushPromises();
  }

  beforeEach(async () => {
    phone = createFakePhone(platform);
    onStatus = jest.fn();
    const { player } = phone.device;
    player.addStatusListener(onStatus);
    await player.loadTrack(createTrack());
    await player.seekToPosition(10_000);
    await player.startPlayback();
  });

  test('enables exactly the controls that it handles', () => {
    expect(phone.mediaNotification.enabledControls).toEqual(
      new Set(['play', 'pause', 'seekTo', 'skipForward', 'skipBackward']),
    );
  });

  test.each([
    ['SeekTo', 42, 42_000],
    ['SkipForward', 15, 25_000],
    ['SkipBackward', 15, 0],
  ])(
    'moves the position for the %s control',
    async (name, seconds, positionMs) => {
      await pressControl(name, seconds);
      expect(onStatus).toHaveBeenLastCalledWith({
        isPlaying: true,
        positionMs,
      });
    },
  );

  test('shows the paused state on the lock screen', async () => {
    await pressControl('Pause');
    expect(phone.mediaNotification.info).toEqual({
      title: 'Budget review',
      duration: 60,
      elapsedTime: 10,
      state: 'paused',
      speed: 0,
    });
  });

  test('restarts an ended track from the Play control', async () => {
    phone.audioOutput.advanceClock(TRACK_DURATION_MS);
    await pressControl('Play');
    expect(onStatus).toHaveBeenLastCalledWith({
      isPlaying: true,
      positionMs: 0,
    });
  });

  test('pauses for a call', async () => {
    phone.audioManager.startCall();
    await flushPromises();
    expect(onStatus).toHaveBeenLastCalledWith({
      isPlaying: false,
      positionMs: 10_000,
    });
  });

  test('pauses when headphones disconnect', async () => {
    phone.system.events.emit('headphonesDisconnect');
    await flushPromises();
    expect(onStatus).toHaveBeenLastCalledWith({
      isPlaying: false,
      positionMs: 10_000,
    });
  });

  test('releases the audio hardware while paused', async () => {
    await phone.device.player.pausePlayback();
    expect(phone.audioOutput.contexts[0].state).toBe('suspended');
    expect(phone.audioManager.isActive).toBe(false);
  });

  test('shares one audio context among tracks', async () => {
    await phone.device.player.loadTrack(createTrack());
    expect(phone.audioOutput.contexts).toHaveLength(1);
  });

  test('rejects when the element reports an error', async () => {
    const track = createTrack();
    await expect(
      phone.device.player.loadTrack({ ...track, path: `${track.path}.absent` }),
    ).rejects.toThrow('Cannot open');
  });

  test('removes the controls when the track is unloaded', async () => {
    await phone.device.player.unloadTrack();
    expect(phone.mediaNotification.info).toBeNull();
  });

  test('pauses when PlayerHost unmounts', async () => {
    phone.playerHost.unmount();
    await waitUntil(() => phone.mediaNotification.info === null);
    expect(onStatus).toHaveBeenLastCalledWith({
      isPlaying: false,
      positionMs: 10_000,
    });
  });
});
