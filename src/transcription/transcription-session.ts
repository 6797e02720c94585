/** The window pipeline that the queue, live transcription and dictation share. */
import { SECOND_MS } from '../common/units';
import type { Device } from '../device/device';
import type { AudioSource, WindowSegment } from '../device/transcriber';
import type { DictionaryStore } from '../dictionary/dictionary-store';
import { buildPromptHint } from '../dictionary/prompt-hint';
import { createTermCorrector } from '../dictionary/term-corrector';
import type { EngineJob } from '../engines/types';
import type { SegmentContent } from '../notes/types';
import type { SettingsStore } from '../settings/settings-store';
import { SpeechMap } from './speech-map';
import { decodeWindow } from './window-decoder';
import {
  MAX_WINDOW_MS,
  planWindow,
  type PlanRequest,
  type WindowPlan,
} from './window-planner';
import {
  mapOffsetToFile,
  mapSegmentsToFile,
  sumDurationsMs,
} from './window-timeline';

/** More than padding plus Whisper's timestamp error, so words were left out. */
const MIN_SKIPPED_TAIL_MS = 2 * SECOND_MS;
const MIN_ADVANCE_MS = SECOND_MS;

export interface TranscriptionSessionConfig {
  device: Pick<Device, 'transcriber'>;
  dictionary: DictionaryStore;
  settings: SettingsStore;
}

export interface TranscriptionTarget {
  path: string;
  /** The position to start from. */
  transcribedMs: number;
  /** Null uses the language in Settings. */
  requestedLanguage: string | null;
  /** The language of the speech before `transcribedMs`. */
  previousLanguage: string | null;
  saveSegments(
    segments: SegmentContent[],
    transcribedMs: number,
  ): Promise<void>;
}

interface Vocabulary {
  promptHint: string;
  correctTerms(text: string, language: string | null): string;
}

/** Returns where Whisper stopped early, or null if it reached the window's end. */
function findEarlyStopMs(
  plan: WindowPlan,
  segments: readonly WindowSegment[],
): number | null {
  const decodedMs = segments.at(-1)?.endMs ?? 0;
  const skippedMs = sumDurationsMs(plan.ranges) - decodedMs;
  return decodedMs >= MIN_ADVANCE_MS && skippedMs >= MIN_SKIPPED_TAIL_MS
    ? Math.round(mapOffsetToFile(plan.ranges, decodedMs))
    : null;
}

export class TranscriptionSession {
  /** The end of the last saved window. */
  transcribedMs: number;
  private readonly speechMap: SpeechMap;
  private vocabulary: Vocabulary | null = null;
  private previousLanguage: string | null;

  private constructor(
    private readonly config: TranscriptionSessionConfig,
    private readonly target: TranscriptionTarget,
    private readonly audio: AudioSource,
  ) {
    this.transcribedMs = target.transcribedMs;
    this.previousLanguage = target.previousLanguage;
    this.speechMap = new SpeechMap(audio);
  }

  static async runSession(
    config: TranscriptionSessionConfig,
    target: TranscriptionTarget,
    work: (session: TranscriptionSession) => Promise<void>,
  ): Promise<void> {
    const audio = await config.device.transcriber.openAudio(target.path);
    try {
      await work(new TranscriptionSession(config, target, audio));
    } finally {
      await audio.closeAudio();
    }
  }

  async transcribeToEnd(
    job: EngineJob,
    onWindowSaved?: () => void,
  ): Promise<void> {
    let isFinished = false;
    while (!isFinished) {
      isFinished = await this.saveWindow(job, await this.planWindow(job));
      onWindowSaved?.();
    }
  }

  /** By default, plans the window after the last saved one. */
  planWindow(
    job: EngineJob,
    request: PlanRequest = {
      startMs: this.transcribedMs,
      maxWindowMs: MAX_WINDOW_MS,
    },
  ): Promise<WindowPlan> {
    return job.runStep(() => planWindow(this.speechMap, request));
  }

  /** Transcribes and saves a window. Returns true at the end of the file. */
  async saveWindow(job: EngineJob, plan: WindowPlan): Promise<boolean> {
    const { segments, earlyStopMs } = await this.transcribePlan(
      job,
      plan,
      true,
    );
    const endMs = earlyStopMs ?? plan.endMs;
    await this.target.saveSegments(segments, endMs);
    this.transcribedMs = endMs;
    this.previousLanguage = segments.at(-1)?.language ?? this.previousLanguage;
    this.speechMap.discardBlocksBefore(endMs);
    return plan.isAtEndOfFile && earlyStopMs === null;
  }

  /** Transcribes a window in a single pass and saves nothing. */
  async previewWindow(
    job: EngineJob,
    plan: WindowPlan,
  ): Promise<SegmentContent[]> {
    return (await this.transcribePlan(job, plan, false)).segments;
  }

  private async transcribePlan(
    job: EngineJob,
    plan: WindowPlan,
    allowRetries: boolean,
  ): Promise<{ segments: SegmentContent[]; earlyStopMs: number | null }> {
    if (plan.ranges.length === 0) {
      return { segments: [], earlyStopMs: null };
    }
    this.vocabulary ??= await this.loadVocabulary(job);
    const { promptHint, correctTerms } = this.vocabulary;
    const { segments, language } = await decodeWindow(
      request =>
        job.runStep(signal => this.audio.transcribeWindow(request, { signal })),
      {
        ranges: plan.ranges,
        language:
          this.target.requestedLanguage ??
          this.config.settings.getSettings().language,
        previousLanguage: this.previousLanguage,
        promptHint,
        allowRetries,
      },
    );
    return {
      segments: mapSegmentsToFile(plan.ranges, segments).map(
        ({ startMs, endMs, text }) => ({
          startMs,
          endMs,
          text: correctTerms(text, language),
          language,
        }),
      ),
      earlyStopMs: findEarlyStopMs(plan, segments),
    };
  }

  private async loadVocabulary(job: EngineJob): Promise<Vocabulary> {
    const { device, dictionary } = this.config;
    const terms = await dictionary.listTerms();
    return {
      promptHint: await job.runStep(() =>
        buildPromptHint(terms, texts => device.transcriber.countTokens(texts)),
      ),
      correctTerms: createTermCorrector(terms),
    };
  }
}
