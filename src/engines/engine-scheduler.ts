/** Owns both engines and decides which job may use them, and when. */
import { addAbortListener, assertNotAborted } from '../common/abort';
import type { ErrorHandler } from '../common/app-error';
import { Emitter } from '../common/emitter';
import { MINUTE_MS, SECOND_MS } from '../common/units';
import type { Device } from '../device/device';
import type { SystemInfo } from '../device/system';
import type { AudioFocus } from '../audio/audio-focus';
import { BackgroundLease } from './background-lease';
import { ModelLoader } from './model-loader';
import {
  JOB_PRIORITIES,
  type EngineJob,
  type JobOptions,
  type ModelProvider,
} from './types';

const IDLE_UNLOAD_DELAY_MS = 2 * MINUTE_MS;
/** Bridges consecutive jobs: no new task can start from the background. */
const LEASE_RELEASE_DELAY_MS = 2 * SECOND_MS;

/** Control Centre and system prompts should not cost a reload onto the CPU. */
const BACKGROUND_SETTLE_DELAY_MS = 2 * SECOND_MS;

export interface EngineSchedulerConfig {
  device: Pick<
    Device,
    'transcriber' | 'generator' | 'systemMonitor' | 'backgroundTasks'
  >;
  systemInfo: SystemInfo;
  models: ModelProvider;
  audioFocus: AudioFocus;
  onError: ErrorHandler;
}

export class EngineScheduler {
  /** Ordered by priority, then by arrival. Only the first may run a step. */
  private jobs: JobOptions[] = [];
  /** Non-null while a step or an unload is using the engines. */
  private activeStepController: AbortController | null = null;
  private idleTimers: ReturnType<typeof setTimeout>[] = [];
  /** Non-null from leaving the foreground until work may continue. */
  private settleTimer: ReturnType<typeof setTimeout> | null = null;
  private readonly stateChanges = new Emitter();
  private readonly modelLoader: ModelLoader;
  private readonly lease: BackgroundLease;

  constructor(private readonly config: EngineSchedulerConfig) {
    const { device, systemInfo, models, audioFocus, onError } = config;
    this.modelLoader = new ModelLoader({
      engines: { stt: device.transcriber, llm: device.generator },
      models,
      systemInfo,
    });
    this.lease = new BackgroundLease({
      backgroundTasks: device.backgroundTasks,
      kind: 'processing',
      onChange: () => this.handleComputeAllowedChange(),
      onError,
    });
    audioFocus.changes.addListener(() => this.handleComputeAllowedChange());
    device.systemMonitor.addForegroundListener(isForeground =>
      this.handleForegroundChange(isForeground),
    );
    device.systemMonitor.addMemoryWarningListener(() => {
      this.unloadUnusedModels().catch(onError);
    });
  }

  async runJob<Result>(
    options: JobOptions,
    work: (job: EngineJob) => Promise<Result>,
  ): Promise<Result> {
    const job = { ...options };
    this.addJob(job);
    const removeAbortListener = addAbortListener(job.signal, () =>
      this.stateChanges.emitEvent(),
    );
    try {
      return await work({
        runStep: step => this.runStep(job, step),
        reportProgress: fraction => this.lease.reportProgress(fraction),
      });
    } finally {
      removeAbortListener();
      this.removeJob(job);
    }
  }

  hasJobFor(modelKind: JobOptions['modelKind']): boolean {
    return this.jobs.some(job => job.modelKind === modelKind);
  }

  /** Frees the models and the background task now. Call it with no job left. */
  async releaseEngines(): Promise<void> {
    this.clearIdleTimers();
    this.lease.releaseLease();
    await this.unloadUnusedModels();
  }

  private addJob(job: JobOptions): void {
    const rank = JOB_PRIORITIES.indexOf(job.priority);
    const precedingCount = this.jobs.filter(
      other => JOB_PRIORITIES.indexOf(other.priority) <= rank,
    ).length;
    this.jobs.splice(precedingCount, 0, job);
    this.clearIdleTimers();
    this.acquireLeaseIfNeeded();
  }

  private removeJob(job: JobOptions): void {
    this.jobs = this.jobs.filter(other => other !== job);
    this.stateChanges.emitEvent();
    if (this.jobs.length === 0) {
      this.idleTimers = [
        setTimeout(() => this.handleIdle(), LEASE_RELEASE_DELAY_MS),
        setTimeout(() => {
          this.releaseEngines().catch(this.config.onError);
        }, IDLE_UNLOAD_DELAY_MS),
      ];
    }
  }

  private async runStep<Result>(
    job: JobOptions,
    step: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    while (true) {
      assertNotAborted(job.signal);
      if (
        this.activeStepController ||
        this.jobs[0] !== job ||
        !this.isComputeAllowed()
      ) {
        await this.stateChanges.waitForEvent();
        continue;
      }
      const controller = new AbortController();
      const removeAbortListener = addAbortListener(job.signal, () =>
        controller.abort(),
      );
      this.activeStepController = controller;
      try {
        await this.modelLoader.ensureModelLoaded(
          job.modelKind,
          this.isGpuAllowed(),
        );
        assertNotAborted(controller.signal);
        return await step(controller.signal);
      } catch (error) {
        if (!controller.signal.aborted) {
          throw error;
        }
      } finally {
        removeAbortListener();
        this.activeStepController = null;
        this.stateChanges.emitEvent();
      }
    }
  }

  private async unloadUnusedModels(): Promise<void> {
    while (this.activeStepController) {
      await this.stateChanges.waitForEvent();
    }
    this.activeStepController = new AbortController();
    try {
      await this.modelLoader.unloadModels(
        this.jobs.find(job => !job.signal.aborted)?.modelKind,
      );
    } finally {
      this.activeStepController = null;
      this.stateChanges.emitEvent();
    }
  }

  /** iOS kills a background app that computes without a task, or during audio. */
  private isComputeAllowed(): boolean {
    const { device, systemInfo, audioFocus } = this.config;
    return (
      systemInfo.platform !== 'ios' ||
      device.systemMonitor.isForeground() ||
      (this.lease.isActive() &&
        !audioFocus.isInUse() &&
        this.settleTimer === null)
    );
  }

  private isGpuAllowed(): boolean {
    const { device, systemInfo } = this.config;
    return systemInfo.hasSupportedGpu && device.systemMonitor.isForeground();
  }

  private acquireLeaseIfNeeded(): void {
    // Live transcription runs under the recording's own background permission.
    if (this.jobs.some(job => job.priority !== 'live')) {
      this.lease.acquireLease();
    } else {
      this.lease.releaseLease();
    }
  }

  private handleComputeAllowedChange(): void {
    if (!this.isComputeAllowed()) {
      this.activeStepController?.abort();
    }
    this.stateChanges.emitEvent();
  }

  private handleForegroundChange(isForeground: boolean): void {
    if (isForeground) {
      this.acquireLeaseIfNeeded();
    } else if (this.jobs.length === 0) {
      this.unloadUnusedModels().catch(this.config.onError);
    } else if (this.config.systemInfo.platform === 'ios') {
      // The step may be using Metal. It runs again on the CPU, or later.
      this.activeStepController?.abort();
      this.settleTimer ??= setTimeout(() => {
        this.settleTimer = null;
        this.stateChanges.emitEvent();
      }, BACKGROUND_SETTLE_DELAY_MS);
    }
    this.stateChanges.emitEvent();
  }

  private handleIdle(): void {
    this.lease.releaseLease();
    // Timers stop in the background, so the idle unload would never fire.
    if (!this.config.device.systemMonitor.isForeground()) {
      this.unloadUnusedModels().catch(this.config.onError);
    }
  }

  private clearIdleTimers(): void {
    this.idleTimers.forEach(timer => clearTimeout(timer));
    this.idleTimers = [];
  }
}
