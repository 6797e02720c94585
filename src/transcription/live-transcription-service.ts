/**
 * Transcribes the growing file of the running recording. It only reads, so on
 * any trouble it stops and the queue finishes the note later.
 */
import { createStore } from 'zustand/vanilla';
import { Emitter } from '../common/emitter';
import { SECOND_MS } from '../common/units';
import type { Device } from '../device/device';
import type { EngineScheduler } from '../engines/engine-scheduler';
import type { EngineJob, ModelProvider } from '../engines/types';
import type { NoteStore } from '../notes/note-store';
import type { SegmentContent } from '../notes/types';
import type { RecordingService } from '../recording/recording-service';
import type { LivePolicy } from './live-policy';
import { LivePreview } from './live-preview';
import { runNoteSession, type NoteSessionConfig } from './note-session';
import type { TranscriptionSession } from './transcription-session';

const UPDATE_INTERVAL_MS = 3 * SECOND_MS;

export interface LiveState {
  status: 'off' | 'active' | 'deferred' | 'modelMissing' | 'skippedAfterCrash';
  /** Provisional segments that follow the note's saved ones. */
  previewSegments: SegmentContent[];
}

export interface LiveTranscriptionConfig extends NoteSessionConfig {
  device: Pick<Device, 'transcriber' | 'fileSystem' | 'systemMonitor'>;
  recorder: RecordingService;
  notes: NoteStore;
  scheduler: EngineScheduler;
  models: ModelProvider;
  policy: LivePolicy;
}

interface LiveRun {
  noteId: string;
  /** Aborted at Stop. A window that is being saved still finishes. */
  previewController: AbortController;
  windowController: AbortController;
}

export class LiveTranscriptionService {
  readonly state = createStore<LiveState>(() => ({
    status: 'off',
    previewSegments: [],
  }));
  /** Previews cost battery, so they run only while a screen shows them. */
  isPreviewVisible = false;
  private currentRun: LiveRun | null = null;
  private readonly completions = new Map<string, Promise<void>>();
  private readonly recorderChanges = new Emitter();

  constructor(private readonly config: LiveTranscriptionConfig) {
    config.recorder.state.subscribe(({ noteId, phase }) => {
      if (phase === 'stopping') {
        this.currentRun?.previewController.abort();
        this.currentRun = null;
      } else if (phase === 'idle') {
        this.state.setState({ status: 'off', previewSegments: [] });
      } else if (noteId !== null && !this.currentRun) {
        this.startRun(noteId);
      }
      this.recorderChanges.emitEvent();
    });
    config.device.systemMonitor.addMemoryWarningListener(() =>
      this.handleMemoryWarning(),
    );
  }

  async waitForNote(noteId: string): Promise<void> {
    await this.completions.get(noteId);
  }

  async waitForIdle(): Promise<void> {
    await Promise.all(this.completions.values());
  }

  private startRun(noteId: string): void {
    const run = {
      noteId,
      previewController: new AbortController(),
      windowController: new AbortController(),
    };
    this.currentRun = run;
    const completion = this.transcribeRecording(run)
      // The queue repeats the work and reports a failure on the note.
      .catch(() => this.updateState(run, { status: 'deferred' }))
      .finally(() => this.completions.delete(noteId));
    this.completions.set(noteId, completion);
  }

  private async transcribeRecording(run: LiveRun): Promise<void> {
    const { settings, models, policy, notes } = this.config;
    if (!settings.getSettings().liveTranscription) {
      return;
    }
    if (models.getModelPath('stt') === null) {
      this.updateState(run, { status: 'modelMissing' });
    } else if (await this.hasCrashedBefore(run)) {
      this.updateState(run, { status: 'skippedAfterCrash' });
    } else {
      this.updateState(run, { status: 'active' });
      await this.waitForAudio(run, UPDATE_INTERVAL_MS);
      const note = await notes.getNote(run.noteId);
      await policy.runWithCrashMarker(() =>
        runNoteSession(this.config, note, session =>
          this.followRecording(run, session),
        ),
      );
    }
  }

  private async hasCrashedBefore(run: LiveRun): Promise<boolean> {
    // The previous recording's marker stays until its last window is saved.
    const otherNoteIds = [...this.completions.keys()].filter(
      noteId => noteId !== run.noteId,
    );
    await Promise.all(otherNoteIds.map(noteId => this.waitForNote(noteId)));
    return this.config.policy.consumeCrashMarker();
  }

  private async followRecording(
    run: LiveRun,
    session: TranscriptionSession,
  ): Promise<void> {
    const preview = new LivePreview(session);
    while (this.currentRun === run) {
      const nextUpdateMs =
        this.config.recorder.state.getState().durationMs + UPDATE_INTERVAL_MS;
      const isAllowed = await this.config.policy.canTranscribeNow();
      const isUpToDate =
        !isAllowed || (await this.transcribeNextWindow(run, session, preview));
      this.updateState(run, {
        status: isAllowed ? 'active' : 'deferred',
        previewSegments: preview.getSegments(),
      });
      if (isUpToDate) {
        await this.waitForAudio(run, nextUpdateMs);
      }
    }
  }

  /** Returns true when there is nothing more to do until new audio arrives. */
  private async transcribeNextWindow(
    run: LiveRun,
    session: TranscriptionSession,
    preview: LivePreview,
  ): Promise<boolean> {
    const isWindowSaved = await this.runJob(run.windowController, async job => {
      const plan = await session.planWindow(job);
      if (!plan.isAtEndOfFile) {
        await session.saveWindow(job, plan);
      }
      return !plan.isAtEndOfFile;
    });
    if (isWindowSaved) {
      return false;
    }
    const isPreviewNeeded =
      this.isPreviewVisible && this.config.device.systemMonitor.isForeground();
    return (
      !isPreviewNeeded ||
      this.runJob(run.previewController, job => preview.extendPreview(job))
    );
  }

  private runJob(
    { signal }: AbortController,
    work: (job: EngineJob) => Promise<boolean>,
  ): Promise<boolean> {
    return this.config.scheduler.runJob(
      { modelKind: 'stt', priority: 'live', signal },
      work,
    );
  }

  private async waitForAudio(run: LiveRun, durationMs: number): Promise<void> {
    while (
      this.currentRun === run &&
      this.config.recorder.state.getState().durationMs < durationMs
    ) {
      await this.recorderChanges.waitForEvent();
    }
  }

  /** The system is about to kill the process, and the recording with it. */
  private handleMemoryWarning(): void {
    this.currentRun?.previewController.abort();
    this.currentRun?.windowController.abort();
  }

  private updateState(run: LiveRun, changes: Partial<LiveState>): void {
    if (this.currentRun === run) {
      this.state.setState(changes);
    }
  }
}
