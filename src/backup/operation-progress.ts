import { assertNotAborted } from '../common/abort';
import type { ArchiveCallOptions } from '../device/archiver';
import type { BackupPhase } from './types';

/** The progress reporting and cancellation of one backup or restore. */
export class OperationProgress {
  constructor(
    private readonly signal: AbortSignal,
    private readonly onProgress: (phase: BackupPhase, fraction: number) => void,
  ) {}

  startPhase(phase: BackupPhase): ArchiveCallOptions {
    assertNotAborted(this.signal);
    this.onProgress(phase, 0);
    return {
      signal: this.signal,
      onProgress: fraction => this.onProgress(phase, fraction),
    };
  }

  /** Yields `items` as the steps of `phase`. Throws between steps once aborted. */
  *trackItems<Item>(
    phase: BackupPhase,
    items: readonly Item[],
  ): Generator<Item> {
    const { onProgress } = this.startPhase(phase);
    for (const [index, item] of items.entries()) {
      assertNotAborted(this.signal);
      yield item;
      onProgress((index + 1) / items.length);
    }
  }
}
