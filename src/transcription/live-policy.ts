/** Decides when transcribing during a recording is safe for the recording. */
import type { Device } from '../device/device';
import type { SystemInfo } from '../device/system';
import type { EngineScheduler } from '../engines/engine-scheduler';
import { hasAmpleMemory } from '../engines/model-loader';
import type { ModelProvider } from '../engines/types';

/** Present while live transcription runs, so it outlives a crash. */
const CRASH_MARKER_KEY = 'liveTranscription.crashMarker';
const PROVEN_MODEL_KEY = 'liveTranscription.provenModelPath';

export interface LivePolicyConfig {
  device: Pick<Device, 'keyValueStore' | 'systemMonitor'>;
  systemInfo: SystemInfo;
  models: ModelProvider;
  scheduler: EngineScheduler;
}

export class LivePolicy {
  constructor(private readonly config: LivePolicyConfig) {}

  /** Returns whether the process ended during live transcription, only once. */
  async consumeCrashMarker(): Promise<boolean> {
    const { keyValueStore } = this.config.device;
    const hasMarker = (await keyValueStore.getItem(CRASH_MARKER_KEY)) !== null;
    await keyValueStore.removeItem(CRASH_MARKER_KEY);
    return hasMarker;
  }

  async runWithCrashMarker(work: () => Promise<void>): Promise<void> {
    const { keyValueStore } = this.config.device;
    await keyValueStore.setItem(CRASH_MARKER_KEY, 'true');
    try {
      await work();
    } finally {
      await keyValueStore.removeItem(CRASH_MARKER_KEY);
    }
  }

  /** Records that the installed model has finished a note on this phone. */
  async markModelProven(): Promise<void> {
    const { device, models } = this.config;
    await device.keyValueStore.setItem(
      PROVEN_MODEL_KEY,
      models.getModelPath('stt') ?? '',
    );
  }

  async canTranscribeNow(): Promise<boolean> {
    const { device, systemInfo, models } = this.config;
    const status = await device.systemMonitor.getResourceStatus();
    if (
      status.isThermallyThrottled ||
      status.isBatteryLow ||
      status.isMemoryLow
    ) {
      return false;
    }
    // With room for one model, each window would evict the language model.
    if (!hasAmpleMemory(systemInfo) && this.config.scheduler.hasJobFor('llm')) {
      return false;
    }
    if (device.systemMonitor.isForeground()) {
      return true;
    }
    return (
      systemInfo.platform === 'android' &&
      (await device.keyValueStore.getItem(PROVEN_MODEL_KEY)) ===
        models.getModelPath('stt')
    );
  }
}
