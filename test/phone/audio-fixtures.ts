import { writeFileSync } from 'node:fs';
import type { Track } from '../../src/device/player';
import type { SpeechRequest } from '../../src/device/speech-synthesizer';
import { createTemporaryDirectory } from '../support/cleanup';
import { TRACK_DURATION_MS } from './fake-audio-output';

export function createTrack(): Track {
  const path = `${createTemporaryDirectory()}/note 100%.wav`;
  writeFileSync(path, '');
  return { path, title: 'Budget review', durationMs: TRACK_DURATION_MS };
}

export function createSpeechRequest(
  overrides: Partial<SpeechRequest> = {},
): SpeechRequest {
  return {
    utterances: ['First.', 'Second.'],
    voiceId: 'local',
    rate: 1,
    notificationTitle: 'Reading aloud',
    signal: new AbortController().signal,
    ...overrides,
  };
}
