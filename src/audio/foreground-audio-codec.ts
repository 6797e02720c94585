/**
 * Confines long codec work to the foreground. iOS kills a busy background app,
 * which would also end a running recording.
 */
import type { AudioCodec } from '../device/audio-codec';
import type { SystemMonitor } from '../device/system';
import { Emitter } from '../common/emitter';

export function createForegroundAudioCodec(
  codec: AudioCodec,
  systemMonitor: SystemMonitor,
): AudioCodec {
  const foregroundChanges = new Emitter();
  systemMonitor.addForegroundListener(() => foregroundChanges.emitEvent());

  /** Aborts `call` when the app leaves the foreground, and repeats it on return. */
  async function runInForeground<Result>(
    call: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    while (!systemMonitor.isForeground()) {
      await foregroundChanges.waitForEvent();
    }
    const controller = new AbortController();
    const unsubscribe = foregroundChanges.addListener(() => controller.abort());
    try {
      return await call(controller.signal);
    } catch (error) {
      if (controller.signal.aborted) {
        return runInForeground(call);
      }
      throw error;
    } finally {
      unsubscribe();
    }
  }

  return {
    measureDurationMs: path => codec.measureDurationMs(path),
    measureLevels: (path, bucketMs) =>
      runInForeground(signal => codec.measureLevels(path, bucketMs, signal)),
    encodeAac: (sourcePath, destinationPath, bitsPerSecond) =>
      runInForeground(signal =>
        codec.encodeAac(sourcePath, destinationPath, bitsPerSecond, signal),
      ),
  };
}
