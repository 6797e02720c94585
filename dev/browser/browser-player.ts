import { Emitter } from '../../src/common/emitter';
import { SECOND_MS } from '../../src/common/units';
import type { Player, PlayerStatus } from '../../src/device/player';
import { getFileUrl } from './remote-parts';

export function createBrowserPlayer(): Player {
  const audio = new Audio();
  const statusChanges = new Emitter<PlayerStatus>();
  for (const eventName of ['play', 'pause', 'seeking', 'timeupdate', 'ended']) {
    audio.addEventListener(eventName, () =>
      statusChanges.emitEvent({
        isPlaying: !audio.paused,
        positionMs: audio.currentTime * SECOND_MS,
      }),
    );
  }

  return {
    loadTrack: track =>
      new Promise((resolve, reject) => {
        audio.onloadedmetadata = () => resolve();
        audio.onerror = () =>
          reject(
            new Error(`The track failed to load: ${audio.error?.message}`),
          );
        audio.src = getFileUrl(track.path);
      }),
    async unloadTrack() {
      audio.removeAttribute('src');
      audio.load();
    },
    startPlayback: () => audio.play(),
    pausePlayback: async () => audio.pause(),
    async seekToPosition(positionMs) {
      audio.currentTime = positionMs / SECOND_MS;
    },
    async setPlaybackRate(rate) {
      audio.playbackRate = rate;
    },
    addStatusListener: listener => statusChanges.addListener(listener),
  };
}
