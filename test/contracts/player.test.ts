import type { Player, PlayerStatus } from '../../src/device/player';
import { createTrack } from '../phone/audio-fixtures';
import { TRACK_DURATION_MS } from '../phone/fake-audio-output';
import { addCleanup } from '../support/cleanup';
import { waitUntil } from '../support/wait-until';
import type { DeviceHarness } from './device-harness';
import { HARNESSES } from './harnesses';

describe.each(HARNESSES)('Player (%s)', (_name, createHarness) => {
  let harness: DeviceHarness;
  let player: Player;
  let status: PlayerStatus;

  beforeEach(async () => {
    harness = createHarness();
    player = harness.device.player;
    const unsubscribe = player.addStatusListener(nextStatus => {
      status = nextStatus;
    });
    addCleanup(unsubscribe);
    await player.loadTrack(createTrack());
  });

  test('loads paused at position 0', () => {
    harness.advancePlayback(1000);
    expect(status).toEqual({ isPlaying: false, positionMs: 0 });
  });

  test('holds the position while paused', async () => {
    await player.startPlayback();
    harness.advancePlayback(1000);
    await player.pausePlayback();
    harness.advancePlayback(1000);
    expect(status).toEqual({ isPlaying: false, positionMs: 1000 });
  });

  test('continues from the paused position', async () => {
    await player.startPlayback();
    harness.advancePlayback(1000);
    await player.pausePlayback();
    await player.startPlayback();
    harness.advancePlayback(1000);
    expect(status).toEqual({ isPlaying: true, positionMs: 2000 });
  });

  test('seeks while playing', async () => {
    await player.startPlayback();
    await player.seekToPosition(30_000);
    harness.advancePlayback(1000);
    expect(status).toEqual({ isPlaying: true, positionMs: 31_000 });
  });

  test('starts from the last of many seeks made before playing', async () => {
    for (let positionMs = 100; positionMs <= 5000; positionMs += 100) {
      await player.seekToPosition(positionMs);
    }
    await player.startPlayback();
    harness.advancePlayback(1000);
    expect(status.positionMs).toBe(6000);
  });

  test('pauses at the end of the track', async () => {
    await player.startPlayback();
    harness.advancePlayback(TRACK_DURATION_MS);
    await waitUntil(() => !status.isPlaying);
    expect(status.positionMs).toBe(TRACK_DURATION_MS);
  });

  test('keeps the rate when replaying an ended track', async () => {
    await player.setPlaybackRate(2);
    await player.startPlayback();
    harness.advancePlayback(TRACK_DURATION_MS);
    await player.seekToPosition(0);
    await player.startPlayback();
    harness.advancePlayback(1000);
    expect(status.positionMs).toBe(2000);
  });

  test('resets the rate and position for the next track', async () => {
    await player.setPlaybackRate(2);
    await player.startPlayback();
    harness.advancePlayback(1000);
    await player.loadTrack(createTrack());
    await player.startPlayback();
    harness.advancePlayback(1000);
    expect(status.positionMs).toBe(1000);
  });

  test('stops when the track is unloaded', async () => {
    await player.startPlayback();
    await player.unloadTrack();
    harness.advancePlayback(1000);
    expect(status).toEqual({ isPlaying: false, positionMs: 0 });
  });
});
