import type { ErrorHandler } from './app-error';

/** Calls `processNextItem`, never concurrently, until it returns false. */
export class WorkerLoop {
  private completion: Promise<void> | null = null;
  private hasPendingRequest = false;

  constructor(
    private readonly processNextItem: () => Promise<boolean>,
    private readonly onError: ErrorHandler,
  ) {}

  /** Guarantees at least one further call of `processNextItem`. */
  requestWork(): void {
    this.hasPendingRequest = true;
    this.completion ??= Promise.resolve().then(() => this.runLoop());
  }

  async waitForIdle(): Promise<void> {
    await this.completion;
  }

  private async runLoop(): Promise<void> {
    while (this.hasPendingRequest) {
      this.hasPendingRequest = false;
      try {
        if (await this.processNextItem()) {
          this.hasPendingRequest = true;
        }
      } catch (error) {
        this.onError(error);
      }
    }
    this.completion = null;
  }
}
