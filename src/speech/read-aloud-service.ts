/** Reads one text at a time with an offline system voice. */
import { createStore } from 'zustand/vanilla';
import type { AudioFocus, AudioFocusHolder } from '../audio/audio-focus';
import { AppError } from '../common/app-error';
import { SerialQueue } from '../common/serial-queue';
import type { Device } from '../device/device';
import type { Voice } from '../device/speech-synthesizer';
import { getText, localeStore } from '../i18n/text';
import { findLanguage } from '../settings/languages';
import type { SettingsStore } from '../settings/settings-store';
import { splitUtterances } from './utterances';
import { selectVoice } from './voice-selection';

export interface ReadAloudConfig {
  device: Pick<Device, 'speechSynthesizer' | 'systemMonitor'>;
  settings: SettingsStore;
  audioFocus: AudioFocus;
}

export interface ReadAloudRequest {
  /** Identifies the text, so that its button can show that it is active. */
  id: string;
  text: string;
  /** A Whisper code, or null for the interface language. */
  language: string | null;
}

export interface ReadAloudState {
  activeId: string | null;
}

export class ReadAloudService {
  readonly state = createStore<ReadAloudState>(() => ({ activeId: null }));
  /** Keeps a request from starting until the previous one is silent. */
  private readonly queue = new SerialQueue();
  private controller: AbortController | null = null;

  constructor(private readonly config: ReadAloudConfig) {}

  /**
   * Stops if `request.id` is active, and otherwise replaces any current
   * speech. Resolves when the speech has ended or was stopped.
   */
  async toggleReadAloud(request: ReadAloudRequest): Promise<void> {
    if (this.state.getState().activeId === request.id) {
      return this.stopReadAloud();
    }
    this.controller?.abort();
    const controller = new AbortController();
    this.controller = controller;
    this.state.setState({ activeId: request.id });
    try {
      await this.queue.runTask(() =>
        this.speakText(request, controller.signal),
      );
    } finally {
      if (this.controller === controller) {
        this.clearActiveRequest();
      }
    }
  }

  /** Resolves once the voice is silent. */
  async stopReadAloud(): Promise<void> {
    this.controller?.abort();
    this.clearActiveRequest();
    await this.queue.waitForIdle();
  }

  private clearActiveRequest(): void {
    this.controller = null;
    this.state.setState({ activeId: null });
  }

  private async speakText(
    request: ReadAloudRequest,
    signal: AbortSignal,
  ): Promise<void> {
    const { device, settings, audioFocus } = this.config;
    const utterances = splitUtterances(request.text);
    if (utterances.length === 0) {
      throw new AppError('readAloud.error.noText');
    }
    const voice = await this.getVoice(
      request.language ?? localeStore.getState().language,
    );
    if (signal.aborted) {
      return;
    }
    const holder: AudioFocusHolder = {
      onFocusLoss: () => this.stopReadAloud(),
    };
    try {
      await audioFocus.acquireFocus(holder);
      await device.speechSynthesizer.speakUtterances({
        utterances,
        voiceId: voice.id,
        rate: settings.getSettings().speechRate,
        notificationTitle: getText('readAloud.notificationTitle'),
        signal,
      });
    } finally {
      audioFocus.releaseFocus(holder);
    }
  }

  private async getVoice(language: string): Promise<Voice> {
    const { device, settings } = this.config;
    const voices = await device.speechSynthesizer.listOfflineVoices();
    const { locale } = await device.systemMonitor.getSystemInfo();
    const voice = selectVoice(voices, {
      language,
      voiceId: settings.getSettings().voiceId,
      systemLocale: locale,
    });
    if (!voice) {
      throw new AppError('readAloud.error.noVoice', {
        language: findLanguage(language)?.nativeName ?? language,
      });
    }
    return voice;
  }
}
