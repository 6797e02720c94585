/** The window pipeline that the queue, live transcription and dictation share. */
import type { Device } from '../device/device';
import type { AudioSource } from '../device/transcriber';
import type { DictionaryStore } from '../dictionary/dictionary-store';
import { buildPromptHint } from '../dictionary/prompt-hint';
import { createTermCorrector } from '../dictionary/term-corrector';
import type { EngineJob } from '../engines/types';
import type { SegmentContent } from '../notes/types';
import type { SettingsStore } from '../settings/settings-store';
import { SpeechMap } from './speech-map';
import { decodeWindow, type DecodedWindow } from './window-decoder';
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

/** Undecoded speech longer than Whisper's timestamp error joins the next window. */
const MIN_SKIPPED_SPEECH_MS = 500;
/** At the end of the file it is decoded alone, where a fragment invites invention. */
const MIN_SKIPPED_FINAL_SPEECH_MS = 1500;
const MIN_ADVANCE_MS = 500;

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
  /** The dictionary that the other fields were built from, serialized. */
  termsJson: string;
  promptHint: string;
  correctTerms(text: string, language: string | null): string;
}

/** Returns where Whisper stopped early, or null if it reached the window's end. */
function findEarlyStopMs(plan: WindowPlan, decodedMs: number): number | null {
  if (decodedMs === 0) {
    return null;
  }
  const stopMs = Math.round(
    mapOffsetToFile(plan.ranges, Math.max(decodedMs, MIN_ADVANCE_MS)),
  );
  const minSkippedMs = plan.isAtEndOfFile
    ? MIN_SKIPPED_FINAL_SPEECH_MS
    : MIN_SKIPPED_SPEECH_MS;
  return plan.speechEndMs - stopMs >= minSkippedMs ? stopMs : null;
}

function buildSegments(
  plan: WindowPlan,
  { segments, language }: DecodedWindow,
  vocabulary: Vocabulary,
): SegmentContent[] {
  return mapSegmentsToFile(plan.ranges, segments).map(
    ({ startMs, endMs, text }) => ({
      startMs,
      endMs,
      text: vocabulary.correctTerms(text, language),
      language,
    }),
  );
}

export class TranscriptionSession {
  /** The end of the last saved window. */
  transcribedMs: number;
  private readonly speechMap: SpeechMap;
  private vocabulary: Vocabulary | null = null;
  private establishedLanguage: string | null;

  private constructor(
    private readonly config: TranscriptionSessionConfig,
    private readonly target: TranscriptionTarget,
    private readonly audio: AudioSource,
  ) {
    this.transcribedMs = target.transcribedMs;
    this.establishedLanguage = target.previousLanguage;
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
      isFinished = await this.saveWindow(
        job,
        await job.runStep(() => this.planWindow()),
      );
      onWindowSaved?.();
    }
  }

  /** By default, plans the window after the last saved one. */
  planWindow(
    request: PlanRequest = {
      startMs: this.transcribedMs,
      maxWindowMs: MAX_WINDOW_MS,
    },
  ): Promise<WindowPlan> {
    return planWindow(this.speechMap, request);
  }

  /** Transcribes and saves a window. Returns true at the end of the file. */
  async saveWindow(job: EngineJob, plan: WindowPlan): Promise<boolean> {
    if (plan.ranges.length === 0) {
      await this.saveSegments([], plan.endMs);
      return plan.isAtEndOfFile;
    }
    const vocabulary = await this.loadVocabulary(job);
    const decoded = await this.decodePlan(job, plan, {
      ...vocabulary,
      isPreview: false,
    });
    if (!decoded) {
      const maxWindowMs = sumDurationsMs(plan.ranges) / 2;
      return this.saveWindow(
        job,
        await this.planWindow({ startMs: this.transcribedMs, maxWindowMs }),
      );
    }

    const earlyStopMs = findEarlyStopMs(plan, decoded.decodedMs);
    await this.saveSegments(
      buildSegments(plan, decoded, vocabulary),
      earlyStopMs ?? plan.endMs,
    );
    if (decoded.isLanguageConfident && decoded.segments.length > 0) {
      this.establishedLanguage = decoded.language;
    }
    return plan.isAtEndOfFile && earlyStopMs === null;
  }

  /** Transcribes a window in a single pass and saves nothing. */
  async previewWindow(
    job: EngineJob,
    plan: WindowPlan,
  ): Promise<SegmentContent[]> {
    if (plan.ranges.length === 0) {
      return [];
    }
    const vocabulary = await this.loadVocabulary(job);
    const decoded = await this.decodePlan(job, plan, {
      ...vocabulary,
      isPreview: true,
    });
    return decoded ? buildSegments(plan, decoded, vocabulary) : [];
  }

  private async saveSegments(
    segments: SegmentContent[],
    endMs: number,
  ): Promise<void> {
    await this.target.saveSegments(segments, endMs);
    this.transcribedMs = endMs;
    this.speechMap.discardBlocksBefore(endMs);
  }

  private decodePlan(
    job: EngineJob,
    plan: WindowPlan,
    { promptHint, isPreview }: { promptHint: string; isPreview: boolean },
  ): Promise<DecodedWindow | null> {
    return decodeWindow(
      request =>
        job.runStep(signal => this.audio.transcribeWindow(request, { signal })),
      {
        ranges: plan.ranges,
        language:
          this.target.requestedLanguage ??
          this.config.settings.getSettings().language,
        establishedLanguage: this.establishedLanguage,
        promptHint,
        isPreview,
      },
    );
  }

  /** Rereads the dictionary, so a term added during a meeting applies at once. */
  private async loadVocabulary(job: EngineJob): Promise<Vocabulary> {
    const { device, dictionary } = this.config;
    const terms = await dictionary.listTerms();
    const termsJson = JSON.stringify(terms);
    if (this.vocabulary?.termsJson !== termsJson) {
      this.vocabulary = {
        termsJson,
        promptHint: await job.runStep(() =>
          buildPromptHint(terms, texts =>
            device.transcriber.countTokens(texts),
          ),
        ),
        correctTerms: createTermCorrector(terms),
      };
    }
    return this.vocabulary;
  }
}
