/** Turns one spoken question into text. Its audio is deleted afterwards. */
import { createStore } from 'zustand/vanilla';
import type { AudioFocus, AudioFocusHolder } from '../audio/audio-focus';
import { convertSamplesToMs } from '../audio/wav-format';
import { finalizeWavFile, WavWriter } from '../audio/wav-writer';
import { AppError } from '../common/app-error';
import { Emitter } from '../common/emitter';
import { MINUTE_MS } from '../common/units';
import type { Device } from '../device/device';
import type { EngineScheduler } from '../engines/engine-scheduler';
import type { ModelProvider } from '../engines/types';
import { joinSentences } from '../text/sentences';
import {
  TranscriptionSession,
  type TranscriptionSessionConfig,
} from './transcription-session';

const MAX_DICTATION_MS = MINUTE_MS;

export interface DictationState {
  phase: 'idle' | 'listening' | 'transcribing';
}

export interface DictationServiceConfig extends TranscriptionSessionConfig {
  device: Pick<
    Device,
    'microphone' | 'transcriber' | 'fileSystem' | 'binaryFiles'
  >;
  scheduler: EngineScheduler;
  models: ModelProvider;
  audioFocus: AudioFocus;
}

export class DictationService {
  readonly state = createStore<DictationState>(() => ({ phase: 'idle' }));
  private controller: AbortController | null = null;
  private readonly stopRequests = new Emitter();
  private readonly focusHolder: AudioFocusHolder = {};

  constructor(private readonly config: DictationServiceConfig) {}

  /** Listens until `finishListening`. Resolves null when cancelled. */
  async dictateText(): Promise<string | null> {
    const { device, models } = this.config;
    if (this.controller) {
      return null;
    }
    if (models.getModelPath('stt') === null) {
      throw new AppError('error.modelMissing');
    }
    this.controller = new AbortController();
    const { signal } = this.controller;
    const path = `${device.fileSystem.cacheDirectory}/dictation.wav`;
    try {
      await this.captureAudio(path);
      const hasAudio =
        !signal.aborted && (await finalizeWavFile(device, path)) > 0;
      const text = hasAudio ? await this.transcribeAudio(path, signal) : '';
      if (text === '') {
        throw new AppError('dictation.error.noSpeech');
      }
      return text;
    } catch (error) {
      if (signal.aborted) {
        return null;
      }
      throw error;
    } finally {
      await device.fileSystem.removePath(path);
      this.controller = null;
      this.state.setState({ phase: 'idle' });
    }
  }

  finishListening(): void {
    this.stopRequests.emitEvent();
  }

  cancelDictation(): void {
    this.controller?.abort();
    this.finishListening();
  }

  private async captureAudio(path: string): Promise<void> {
    const { device, audioFocus } = this.config;
    const stopRequest = this.stopRequests.waitForEvent();
    if (!(await device.microphone.requestPermission())) {
      throw new AppError('recorder.permission.message');
    }
    await audioFocus.acquireFocus(this.focusHolder);
    const writer = new WavWriter(device, path, () => this.finishListening());
    let sampleCount = 0;
    try {
      await device.microphone.startCapture({
        onSamples: samples => {
          writer.appendSamples(samples);
          sampleCount += samples.length;
          if (convertSamplesToMs(sampleCount) >= MAX_DICTATION_MS) {
            this.finishListening();
          }
        },
        onInterruption: () => this.cancelDictation(),
      });
      this.state.setState({ phase: 'listening' });
      await stopRequest;
      await device.microphone.stopCapture();
    } finally {
      audioFocus.releaseFocus(this.focusHolder);
      await writer.flushWrites();
    }
  }

  private async transcribeAudio(
    path: string,
    signal: AbortSignal,
  ): Promise<string> {
    this.state.setState({ phase: 'transcribing' });
    const texts: string[] = [];
    await this.config.scheduler.runJob(
      { modelKind: 'stt', priority: 'urgent', signal },
      job =>
        TranscriptionSession.runSession(
          this.config,
          {
            path,
            transcribedMs: 0,
            requestedLanguage: null,
            previousLanguage: null,
            saveSegments: async segments => {
              texts.push(...segments.map(segment => segment.text));
            },
          },
          session => session.transcribeToEnd(job),
        ),
    );
    return joinSentences(texts);
  }
}
