/** Takes one requested output from pending to done or failed. */
import { assertNotAborted } from '../common/abort';
import { AppError, describeError } from '../common/app-error';
import type { Generator } from '../device/generator';
import type { EngineScheduler } from '../engines/engine-scheduler';
import type { EngineJob, JobPriority } from '../engines/types';
import type { MarkStore } from '../notes/mark-store';
import type { NoteStore } from '../notes/note-store';
import type { TranscriptStore } from '../notes/transcript-store';
import type { Note } from '../notes/types';
import type { Database } from '../storage/database';
import { extractTerms } from '../text/normalizer';
import { detectLanguage } from '../text/stop-words';
import type { CustomPromptStore } from './custom-prompt-store';
import { writeCustomOutput } from './custom-writer';
import { writeActionItems, writeKeyPoints } from './list-writer';
import { ModelSession } from './model-session';
import type { OutputProgress } from './output-progress';
import { joinPassages } from './passage-chunks';
import { writeRewrite } from './rewrite-writer';
import type { OutputTarget, RunStore } from './run-store';
import { StepCache } from './step-cache';
import { writeSummary } from './summary-writer';
import { writeTitle } from './title-writer';
import type { OutputContent, OutputKind, Passage } from './types';

/** More starts than this without progress mean that the engine kills the app. */
const MAX_ATTEMPT_COUNT = 3;
const LANGUAGE_SAMPLE_PASSAGE_COUNT = 50;

export interface OutputRunnerConfig {
  database: Database;
  notes: NoteStore;
  transcripts: TranscriptStore;
  marks: MarkStore;
  customPrompts: CustomPromptStore;
  generator: Generator;
  scheduler: EngineScheduler;
}

export interface RunOptions extends OutputTarget {
  priority: JobPriority;
  signal: AbortSignal;
  onProgress(changes: Partial<OutputProgress>): void;
}

interface RunInput {
  passages: Passage[];
  language: string;
  transcriptRevision: number;
  markPositions: number[];
}

export class OutputRunner {
  constructor(
    private readonly config: OutputRunnerConfig,
    private readonly runStore: RunStore,
  ) {}

  async hasSpeech(noteId: string): Promise<boolean> {
    const [note] = await this.config.notes.listNotesById([noteId]);
    return note?.status === 'transcribed' && note.firstLine !== '';
  }

  /** Throws an AppError unless the note can have outputs. */
  async getTranscribedNote(noteId: string): Promise<Note> {
    const note = await this.config.notes.getNote(noteId);
    if (note.status !== 'transcribed') {
      throw new AppError('error.outputNotTranscribed');
    }
    if (!(await this.hasSpeech(noteId))) {
      throw new AppError('error.outputNoSpeech');
    }
    return note;
  }

  /** Stores a failure in the output. Rejects when `options.signal` aborts. */
  async runOutput(options: RunOptions): Promise<void> {
    const { priority, signal } = options;
    try {
      // Counted before the model loads, since loading can also kill the app.
      const counts = await this.runStore.recordAttempt(options);
      if (!counts) {
        return;
      }
      if (counts.attemptCount > MAX_ATTEMPT_COUNT) {
        throw new AppError('error.outputInterrupted');
      }
      await this.config.scheduler.runJob(
        { modelKind: 'llm', priority, signal },
        job => this.runJob(job, options, counts.requestCount),
      );
    } catch (error) {
      assertNotAborted(signal);
      await this.runStore.markFailed(
        options,
        describeError(error, 'error.outputFailed'),
      );
    }
  }

  private async runJob(
    job: EngineJob,
    { noteId, kind, signal, onProgress }: RunOptions,
    requestCount: number,
  ): Promise<void> {
    const { database, generator, notes } = this.config;
    await job.runStep(() =>
      this.runStore.markStatus({ noteId, kind }, 'generating'),
    );
    const input = await this.loadInput(noteId);
    const { language, transcriptRevision, markPositions } = input;
    const scope = { noteId, kind, transcriptRevision };
    const session = new ModelSession({
      generator,
      job,
      signal,
      stepCache: new StepCache(database, scope),
      language,
      requestCount,
      onProgress,
    });
    const content = await this.writeContent(session, kind, input);
    assertNotAborted(signal);
    if (!content) {
      throw new AppError('error.outputUnusable');
    }
    if (kind === 'title') {
      await notes.applyAutoTitle(noteId, content.text);
    }
    await this.runStore.saveResult({
      ...scope,
      content,
      language,
      markPositions,
    });
  }

  /** Reads the revision first, so a concurrent edit leaves the result outdated. */
  private async loadInput(noteId: string): Promise<RunInput> {
    const { transcripts, marks } = this.config;
    const note = await this.getTranscribedNote(noteId);
    const passages = (await transcripts.listSegments(noteId))
      .filter(segment => segment.text !== '')
      .map(({ text, startMs, index }) => ({
        text,
        startMs,
        segmentIndex: index,
      }));
    const sample = joinPassages(
      passages.slice(0, LANGUAGE_SAMPLE_PASSAGE_COUNT),
    );
    return {
      passages,
      language: note.language ?? detectLanguage(extractTerms(sample)),
      transcriptRevision: note.transcriptRevision,
      markPositions: await marks.listMarks(noteId),
    };
  }

  /** Returns null when the model wrote nothing usable. */
  private async writeContent(
    session: ModelSession,
    kind: OutputKind,
    { passages, markPositions }: RunInput,
  ): Promise<OutputContent | null> {
    switch (kind) {
      case 'title':
        return writeTitle(session, passages);
      case 'keyPoints':
        return writeKeyPoints(session, passages, markPositions);
      case 'actionItems':
        return writeActionItems(session, passages);
      case 'summaryShort':
      case 'summaryLong':
        return writeSummary(session, passages, kind);
      case 'formal':
      case 'polished':
        return writeRewrite(session, passages, kind);
      default: {
        const prompt = await this.config.customPrompts.getPromptByKind(kind);
        return writeCustomOutput(session, passages, prompt.instruction);
      }
    }
  }
}
