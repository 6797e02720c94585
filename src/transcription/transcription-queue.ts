/** Transcribes waiting notes one at a time. */
import { createStore } from 'zustand/vanilla';
import { describeError, type ErrorHandler } from '../common/app-error';
import { Emitter } from '../common/emitter';
import { MINUTE_MS, SECOND_MS } from '../common/units';
import { WorkerLoop } from '../common/worker-loop';
import type { EngineScheduler } from '../engines/engine-scheduler';
import type { EngineJob, ModelProvider } from '../engines/types';
import type { NoteStore } from '../notes/note-store';
import type { Note } from '../notes/types';
import type { Database } from '../storage/database';
import { runNoteSession, type NoteSessionConfig } from './note-session';
import { QueueStore } from './queue-store';
import type { TranscriptionSession } from './transcription-session';

/** A watched note with less audio left than this overtakes generation. */
const MAX_URGENT_AUDIO_MS = 2 * MINUTE_MS;

/** Leading silence passes quickly, and alone would predict no wait at all. */
const MIN_ESTIMATE_BASIS_MS = SECOND_MS;

export interface QueueState {
  activeNoteId: string | null;
  /** Null until enough work has been timed. */
  estimatedRemainingMs: number | null;
}

export interface TranscriptionQueueConfig extends NoteSessionConfig {
  database: Database;
  notes: NoteStore;
  scheduler: EngineScheduler;
  models: ModelProvider;
  /** Resolves once live transcription has saved its last window of the note. */
  waitForLiveTranscription(noteId: string): Promise<void>;
  onError: ErrorHandler;
}

export class TranscriptionQueue {
  readonly state = createStore<QueueState>(() => ({
    activeNoteId: null,
    estimatedRemainingMs: null,
  }));
  readonly transcribedNotes = new Emitter<string>();
  private readonly store: QueueStore;
  private readonly worker: WorkerLoop;
  private controller = new AbortController();
  private activeWork: Promise<void> = Promise.resolve();
  private preferredNoteId: string | null = null;
  private isEnabled = false;

  constructor(private readonly config: TranscriptionQueueConfig) {
    this.store = new QueueStore(config.database);
    this.worker = new WorkerLoop(() => this.processNextNote(), config.onError);
  }

  /** Call it once at launch, before `startQueue`. */
  recoverQueue(): Promise<void> {
    return this.store.recoverInterruptedNotes();
  }

  startQueue(): void {
    this.isEnabled = true;
    this.requestWork();
  }

  async stopQueue(): Promise<void> {
    this.isEnabled = false;
    this.controller.abort();
    await this.waitForIdle();
  }

  requestWork(): void {
    this.worker.requestWork();
  }

  waitForIdle(): Promise<void> {
    return this.worker.waitForIdle();
  }

  /** Moves a waiting note to the front. The active note resumes afterwards. */
  prioritizeNote(noteId: string): void {
    this.preferredNoteId = noteId;
    if (this.state.getState().activeNoteId !== noteId) {
      this.controller.abort();
    }
    this.requestWork();
  }

  /** Continues a failed note from its last saved window. */
  async retryNote(noteId: string): Promise<void> {
    await this.store.requeueNote(noteId, 'failed');
    this.prioritizeNote(noteId);
  }

  /** Stops work on the note. If it still exists, it returns to the queue. */
  async interruptNote(noteId: string): Promise<void> {
    if (this.state.getState().activeNoteId === noteId) {
      this.controller.abort();
      await this.activeWork;
    }
  }

  private async processNextNote(): Promise<boolean> {
    if (!this.isEnabled || !this.isModelInstalled()) {
      return false;
    }
    this.controller = new AbortController();
    const note = await this.store.claimNextNote(this.preferredNoteId);
    if (note) {
      this.activeWork = this.processNote(note, this.controller.signal);
      await this.activeWork;
    }
    return note !== null;
  }

  private async processNote(note: Note, signal: AbortSignal): Promise<void> {
    const { notes, transcripts } = this.config;
    this.state.setState({ activeNoteId: note.id });
    try {
      await this.config.waitForLiveTranscription(note.id);
      await this.transcribeNote(await notes.getNote(note.id), signal);
      const language = await transcripts.findDominantLanguage(note.id);
      if (
        await notes.updateNote(note.id, { status: 'transcribed', language })
      ) {
        this.transcribedNotes.emitEvent(note.id);
      }
    } catch (error) {
      if (signal.aborted || !this.isModelInstalled()) {
        await this.store.requeueNote(note.id, 'transcribing');
      } else {
        const errorMessage = describeError(error, 'transcription.error.engine');
        await notes.updateNote(note.id, { status: 'failed', errorMessage });
      }
    } finally {
      this.state.setState({ activeNoteId: null, estimatedRemainingMs: null });
    }
  }

  private transcribeNote(note: Note, signal: AbortSignal): Promise<void> {
    const remainingAudioMs = note.durationSec * SECOND_MS - note.transcribedMs;
    const isUrgent =
      note.id === this.preferredNoteId &&
      remainingAudioMs <= MAX_URGENT_AUDIO_MS;
    return this.config.scheduler.runJob(
      { modelKind: 'stt', priority: isUrgent ? 'urgent' : 'backlog', signal },
      job =>
        runNoteSession(this.config, note, session =>
          this.transcribeWindows(job, session, note),
        ),
    );
  }

  private async transcribeWindows(
    job: EngineJob,
    session: TranscriptionSession,
    note: Note,
  ): Promise<void> {
    const durationMs = note.durationSec * SECOND_MS;
    // Waiting for other jobs or for the foreground says nothing about speed.
    let engineMs = 0;
    const timedJob: EngineJob = {
      ...job,
      runStep: step =>
        job.runStep(async signal => {
          const startTime = Date.now();
          const result = await step(signal);
          engineMs += Date.now() - startTime;
          return result;
        }),
    };

    await session.transcribeToEnd(timedJob, () => {
      const processedAudioMs = Math.max(
        1,
        session.transcribedMs - note.transcribedMs,
      );
      const remainingAudioMs = Math.max(0, durationMs - session.transcribedMs);
      this.state.setState({
        estimatedRemainingMs:
          engineMs < MIN_ESTIMATE_BASIS_MS
            ? null
            : (remainingAudioMs * engineMs) / processedAudioMs,
      });
      job.reportProgress(1 - remainingAudioMs / durationMs);
    });
  }

  private isModelInstalled(): boolean {
    return this.config.models.getModelPath('stt') !== null;
  }
}
