import { version } from '../../package.json';
import { Emitter } from '../../src/common/emitter';
import { GIGABYTE } from '../../src/common/units';
import type { Unsubscribe } from '../../src/device/subscription';
import type {
  ResourceStatus,
  SystemInfo,
  SystemMonitor,
} from '../../src/device/system';

export class SimulatedSystemMonitor implements SystemMonitor {
  readonly systemInfo: SystemInfo;
  readonly resourceStatus: ResourceStatus = {
    isThermallyThrottled: false,
    isBatteryLow: false,
    isMemoryLow: false,
  };
  private isAppForeground = true;
  private readonly foregroundChanges = new Emitter<boolean>();
  private readonly memoryWarnings = new Emitter();

  constructor(overrides: Partial<SystemInfo> = {}) {
    this.systemInfo = {
      platform: 'android',
      appVersion: version,
      locale: 'en-US',
      firstWeekday: 0,
      totalMemoryBytes: 8 * GIGABYTE,
      performanceCoreCount: 2,
      hasInt8MatrixMultiply: false,
      hasSupportedGpu: false,
      ...overrides,
    };
  }

  async getSystemInfo(): Promise<SystemInfo> {
    return this.systemInfo;
  }

  async getResourceStatus(): Promise<ResourceStatus> {
    return { ...this.resourceStatus };
  }

  isForeground(): boolean {
    return this.isAppForeground;
  }

  addForegroundListener(
    listener: (isForeground: boolean) => void,
  ): Unsubscribe {
    return this.foregroundChanges.addListener(listener);
  }

  addMemoryWarningListener(listener: () => void): Unsubscribe {
    return this.memoryWarnings.addListener(listener);
  }

  setForeground(isForeground: boolean): void {
    this.isAppForeground = isForeground;
    this.foregroundChanges.emitEvent(isForeground);
  }

  sendMemoryWarning(): void {
    this.memoryWarnings.emitEvent();
  }
}
