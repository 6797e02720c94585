/**
 * Transcribes the growing file of the running recording. It only reads, so on
 * any error it stops and the queue finishes the note later.
 */
import { createStore } from 'zustand/vanilla';
import { Emitter } from '../common/emitter';
import { SECOND_MS } from '../common/units';
import type { Device } from '../device/device';
import type { EngineScheduler } from '../engines/engine-scheduler';
import type { ModelProvider } from '../engines/types';
import type { NoteStore } from '../notes/note-store';
import type { SegmentContent } from '../notes/types';
import type { RecordingService } from '../recording/recording-service';
import type { LivePolicy } from './live-policy';
import { LivePreview } from './live-preview';
import { runNoteSession, type NoteSessionConfig } from './note-session';
import type { TranscriptionSession } from './transcription-session';

const UPDATE_INTERVAL_MS = 3 * SECOND_MS;
const MEMORY_WARNING_BACKOFF_MS = 60 * SECOND_MS;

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
  /** The recording position before which no engine work starts. */
  deferredUntilMs: number;
  latestJob: { controller: AbortController; isPreview: boolean } | null;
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
        // A window that is being saved finishes, since the queue needs it too.
        if (this.currentRun?.latestJob?.isPreview) {
          this.abortLatestJob();
        }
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
    // The policy decides anew whether work may continue.
    config.device.systemMonitor.addForegroundListener(() =>
      this.abortLatestJob(),
    );
  }

  async waitForNote(noteId: string): Promise<void> {
    await this.completions.get(noteId);
  }

  async waitForIdle(): Promise<void> {
    await Promise.all(this.completions.values());
  }

  private startRun(noteId: string): void {
    const run: LiveRun = { noteId, deferredUntilMs: 0, latestJob: null };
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
      const { durationMs } = this.config.recorder.state.getState();
      const isAllowed =
        durationMs >= run.deferredUntilMs &&
        (await this.config.policy.canTranscribeNow());
      const hasMoreWork =
        isAllowed && (await this.transcribeNextWindow(run, session, preview));
      this.updateState(run, {
        status: isAllowed ? 'active' : 'deferred',
        previewSegments: preview.getSegments(),
      });
      if (!hasMoreWork) {
        await this.waitForAudio(run, durationMs + UPDATE_INTERVAL_MS);
      }
    }
  }

  /** Returns false when there is nothing more to do until new audio arrives. */
  private async transcribeNextWindow(
    run: LiveRun,
    session: TranscriptionSession,
    preview: LivePreview,
  ): Promise<boolean> {
    const { device, scheduler } = this.config;
    const controller = new AbortController();
    run.latestJob = { controller, isPreview: true };
    const plan = await session.planWindow();
    const isPreview = plan.isAtEndOfFile;
    run.latestJob.isPreview = isPreview;
    if (
      isPreview &&
      !(this.isPreviewVisible && device.systemMonitor.isForeground())
    ) {
      return false;
    }
    try {
      const isAtEndOfFile = await scheduler.runJob(
        { modelKind: 'stt', priority: 'live', signal: controller.signal },
        job =>
          isPreview
            ? preview.extendPreview(job)
            : session.saveWindow(job, plan),
      );
      return !isAtEndOfFile;
    } catch (error) {
      if (controller.signal.aborted) {
        return false;
      }
      throw error;
    }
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
    if (this.currentRun) {
      this.currentRun.deferredUntilMs =
        this.config.recorder.state.getState().durationMs +
        MEMORY_WARNING_BACKOFF_MS;
      this.abortLatestJob();
    }
  }

  private abortLatestJob(): void {
    this.currentRun?.latestJob?.controller.abort();
  }

  private updateState(run: LiveRun, changes: Partial<LiveState>): void {
    if (this.currentRun === run) {
      this.state.setState(changes);
    }
  }
}
