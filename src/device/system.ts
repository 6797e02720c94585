/** Hardware facts, app lifecycle and permission to work in the background. */
import type { Unsubscribe } from './subscription';

export interface SystemInfo {
  platform: 'android' | 'ios';
  appVersion: string;
  /** The user's preferred BCP 47 tag, such as 'de-AT'. */
  locale: string;
  /** 0 is Sunday, as in `Date.getDay`. */
  firstWeekday: number;
  totalMemoryBytes: number;
  /** Excludes efficiency cores, which slow a synchronized thread pool down. */
  performanceCoreCount: number;
  /** True when the CPU has the ARM i8mm matrix instructions. */
  hasInt8MatrixMultiply: boolean;
  /** True when the engines' Metal kernels can run: an A14 chip or later. */
  hasSupportedGpu: boolean;
}

export interface ResourceStatus {
  isThermallyThrottled: boolean;
  /** Power saving is on, or the battery is under 15% and not charging. */
  isBatteryLow: boolean;
  isMemoryLow: boolean;
}

export interface SystemMonitor {
  getSystemInfo(): Promise<SystemInfo>;
  getResourceStatus(): Promise<ResourceStatus>;
  /** False as soon as the app is inactive, before it reaches the background. */
  isForeground(): boolean;
  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe;
  addMemoryWarningListener(listener: () => void): Unsubscribe;
}

export interface BackgroundTaskRequest {
  kind: 'download' | 'processing';
  /** Shown by the system, also on the lock screen. */
  title: string;
  /** The system ended the task. Work must stop until the app is visible. */
  onExpire(): void;
}

export interface BackgroundTask {
  reportProgress(fraction: number): void;
  /** Has no effect once the task has finished or expired. */
  finishTask(): void;
}

export interface BackgroundTasks {
  /**
   * Keeps the process running while the app is not visible. Resolves null
   * when the system refuses. Several tasks may be active at once.
   */
  startTask(request: BackgroundTaskRequest): Promise<BackgroundTask | null>;
}
