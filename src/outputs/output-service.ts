/** Starts, joins, stops and resumes the generation of outputs. */
import { createStore } from 'zustand/vanilla';
import { AbortError } from '../common/abort';
import { AppError, type ErrorHandler } from '../common/app-error';
import type { JobPriority, ModelProvider } from '../engines/types';
import type { SettingsStore } from '../settings/settings-store';
import {
  getOutputKey,
  INITIAL_PROGRESS,
  type OutputProgress,
  type OutputState,
} from './output-progress';
import {
  OutputRunner,
  type OutputRunnerConfig,
  type RunOptions,
} from './output-runner';
import { selectOutput } from './output-store';
import { RunStore, type OutputTarget } from './run-store';
import {
  getCustomKind,
  isCustomKind,
  type Output,
  type OutputKind,
} from './types';

export interface OutputServiceConfig extends OutputRunnerConfig {
  settings: SettingsStore;
  models: Pick<ModelProvider, 'getModelPath'>;
  onError: ErrorHandler;
}

type RunWork = (options: RunOptions) => Promise<void>;

interface ActiveRun extends OutputTarget {
  controller: AbortController;
  completion: Promise<void>;
}

export class OutputService {
  readonly state = createStore<OutputState>(() => ({}));
  private readonly activeRuns = new Map<string, ActiveRun>();
  private readonly runStore: RunStore;
  private readonly runner: OutputRunner;

  constructor(private readonly config: OutputServiceConfig) {
    this.runStore = new RunStore(config.database);
    this.runner = new OutputRunner(config, this.runStore);
    config.database.changes.addListener(changeKey => {
      if (changeKey?.[0] === 'customPrompts') {
        this.stopRunsOfDeletedPrompts().catch(config.onError);
      }
    });
  }

  /**
   * Resolves with the output, done or failed. Rejects with an AppError when
   * the note cannot have it, and with an AbortError when it is stopped.
   */
  async generateOutput(noteId: string, kind: OutputKind): Promise<Output> {
    const { database, customPrompts } = this.config;
    await this.startRun({ noteId, kind }, 'interactive', async options => {
      await this.runner.getTranscribedNote(noteId);
      if (isCustomKind(kind)) {
        await customPrompts.getPromptByKind(kind);
      }
      await this.runStore.markRequested(options);
      await this.runner.runOutput(options);
    });
    const output = await selectOutput(database, noteId, kind);
    if (!output) {
      throw new AppError('error.noteMissing');
    }
    return output;
  }

  /**
   * Resolves when the title is saved, has failed or was stopped, and at once
   * when none is due. Without the model it waits for `resumePendingOutputs`.
   */
  generateAutoTitle(noteId: string): Promise<void> {
    return this.runUnattended({ noteId, kind: 'title' }, async options => {
      if (await this.isAutoTitleDue(noteId)) {
        await this.runStore.markRequested(options);
        await this.runIfModelInstalled(options);
      }
    });
  }

  /** Resolves once every unfinished output is queued again. */
  async resumePendingOutputs(): Promise<void> {
    for (const target of await this.runStore.listUnfinished()) {
      this.runUnattended(target, async options => {
        const isObsolete =
          target.kind === 'title' &&
          !(await this.isAutoTitleDue(target.noteId));
        await (isObsolete
          ? this.runStore.withdrawRequest(target)
          : this.runIfModelInstalled(options));
      }).catch(this.config.onError);
    }
  }

  /** Resolves when the run has stopped. An earlier result is kept. */
  stopOutput(noteId: string, kind: OutputKind): Promise<void> {
    return this.withdrawRequests(
      target => target.noteId === noteId && target.kind === kind,
    );
  }

  cancelNoteWork(noteId: string): Promise<void> {
    return this.withdrawRequests(target => target.noteId === noteId);
  }

  cancelAllWork(): Promise<void> {
    return this.withdrawRequests(() => true);
  }

  async waitForIdle(): Promise<void> {
    while (this.activeRuns.size > 0) {
      const runs = [...this.activeRuns.values()];
      await Promise.allSettled(runs.map(run => run.completion));
    }
  }

  private async isAutoTitleDue(noteId: string): Promise<boolean> {
    const { notes, settings } = this.config;
    const note = await notes.findNote(noteId);
    return (
      settings.getSettings().autoTitle &&
      note?.titleIsAuto === true &&
      this.runner.hasSpeech(noteId)
    );
  }

  private runIfModelInstalled(options: RunOptions): Promise<void> {
    return this.config.models.getModelPath('llm') === null
      ? this.runStore.markStatus(options, 'pending')
      : this.runner.runOutput(options);
  }

  /** For work that no screen awaits, where being stopped is not an error. */
  private async runUnattended(
    target: OutputTarget,
    work: RunWork,
  ): Promise<void> {
    const priority = target.kind === 'title' ? 'backlog' : 'interactive';
    try {
      await this.startRun(target, priority, work);
    } catch (error) {
      if (!(error instanceof AbortError)) {
        throw error;
      }
    }
  }

  /** Joins the target's active run if it has one, without calling `work`. */
  private async startRun(
    target: OutputTarget,
    priority: JobPriority,
    work: RunWork,
  ): Promise<void> {
    const key = getOutputKey(target.noteId, target.kind);
    const activeRun = this.activeRuns.get(key);
    if (activeRun?.controller.signal.aborted) {
      await Promise.allSettled([activeRun.completion]);
      return this.startRun(target, priority, work);
    }
    if (activeRun) {
      return activeRun.completion;
    }
    const controller = new AbortController();
    const completion = work({
      ...target,
      priority,
      signal: controller.signal,
      onProgress: changes => this.updateProgress(key, changes),
    })
      .finally(async () => {
        if (controller.signal.aborted) {
          await this.runStore.withdrawRequest(target);
        }
      })
      .finally(() => this.removeRun(key));
    this.activeRuns.set(key, { ...target, controller, completion });
    this.updateProgress(key, {});
    return completion;
  }

  private updateProgress(key: string, changes: Partial<OutputProgress>): void {
    this.state.setState(state => ({
      [key]: { ...INITIAL_PROGRESS, ...state[key], ...changes },
    }));
  }

  private removeRun(key: string): void {
    this.activeRuns.delete(key);
    const state = { ...this.state.getState() };
    delete state[key];
    this.state.setState(state, true);
  }

  private async withdrawRequests(
    isSelected: (target: OutputTarget) => boolean,
  ): Promise<void> {
    const runs = [...this.activeRuns.values()].filter(isSelected);
    runs.forEach(run => run.controller.abort());
    // Requests that wait for the model have no run.
    const targets = (await this.runStore.listUnfinished()).filter(isSelected);
    for (const target of targets) {
      if (!this.activeRuns.has(getOutputKey(target.noteId, target.kind))) {
        await this.runStore.withdrawRequest(target);
      }
    }
    await Promise.allSettled(runs.map(run => run.completion));
  }

  private async stopRunsOfDeletedPrompts(): Promise<void> {
    const prompts = await this.config.customPrompts.listPrompts();
    const kinds = prompts.map(prompt => getCustomKind(prompt.id));
    await this.withdrawRequests(
      ({ kind }) => isCustomKind(kind) && !kinds.includes(kind),
    );
  }
}
