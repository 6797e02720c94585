/** The system's text-to-speech voices. */

export interface Voice {
  id: string;
  name: string;
  /** A BCP 47 tag such as 'en-GB'. */
  language: string;
}

export interface SpeechRequest {
  /** Spoken in order. Each is at most 1,000 characters. */
  utterances: string[];
  /** The id of a voice from `listOfflineVoices`. */
  voiceId: string;
  /** A multiple of normal speed, from 0.5 to 2. */
  rate: number;
  /** Shown by the system while speech continues on a locked phone. */
  notificationTitle: string;
  signal: AbortSignal;
}

export interface SpeechSynthesizer {
  /** Omits voices that are not installed or that send text to a server. */
  listOfflineVoices(): Promise<Voice[]>;
  /** Resolves after the last utterance, or once `signal` has stopped it. */
  speakUtterances(request: SpeechRequest): Promise<void>;
}
