import type { ErrorHandler } from '../common/app-error';
import { SerialQueue } from '../common/serial-queue';
import type {
  BackgroundTask,
  BackgroundTaskRequest,
  BackgroundTasks,
} from '../device/system';
import { getText } from '../i18n/text';

export interface BackgroundLeaseConfig {
  backgroundTasks: BackgroundTasks;
  kind: BackgroundTaskRequest['kind'];
  /** Called when the system grants or ends the task. */
  onChange?(): void;
  onError: ErrorHandler;
}

/** Holds at most one system background task. Every method is idempotent. */
export class BackgroundLease {
  private task: BackgroundTask | null = null;
  private readonly queue = new SerialQueue();

  constructor(private readonly config: BackgroundLeaseConfig) {}

  isActive(): boolean {
    return this.task !== null;
  }

  acquireLease(): void {
    const { backgroundTasks, kind, onChange, onError } = this.config;
    this.queue
      .runTask(async () => {
        this.task ??= await backgroundTasks.startTask({
          kind,
          title: getText(`background.${kind}`),
          onExpire: () => {
            this.task = null;
            onChange?.();
          },
        });
        onChange?.();
      })
      .catch(onError);
  }

  releaseLease(): void {
    this.queue
      .runTask(async () => {
        this.task?.finishTask();
        this.task = null;
      })
      .catch(this.config.onError);
  }

  reportProgress(fraction: number): void {
    this.task?.reportProgress(fraction);
  }
}
