/** Token sequences in Whisper's multilingual vocabulary. */
import { readFileSync } from 'node:fs';
import { VOCABULARY_PATH } from '../../modules/model-runtime/scripts/source-packages';

export const VOCABULARY_SIZE = 51865;
export const END_TOKEN = 50257;
export const START_TOKEN = 50258;
export const TRANSCRIBE_TOKEN = 50359;
export const NO_SPEECH_TOKEN = 50362;
const FIRST_TIMESTAMP_TOKEN = 50364;
const TIMESTAMP_STEP_MS = 20;

/** The first of Whisper's languages, in token order. */
const LANGUAGES = 'en zh de es ru ko fr ja pt tr pl ca nl ar sv it id hi'.split(
  ' ',
);

export function getLanguageToken(language: string): number {
  if (!LANGUAGES.includes(language)) {
    throw new Error(`language must be one of ${LANGUAGES.join(', ')}`);
  }
  return START_TOKEN + 1 + LANGUAGES.indexOf(language);
}

export function getTimestampToken(timeMs: number): number {
  return FIRST_TIMESTAMP_TOKEN + Math.round(timeMs / TIMESTAMP_STEP_MS);
}

/** Returns each token's bytes as a latin1 string. */
function readVocabulary(): string[] {
  const bytes = readFileSync(VOCABULARY_PATH);
  const pieces: string[] = [];
  for (let offset = 4; offset < bytes.length;) {
    const end = offset + 4 + bytes.readInt32LE(offset);
    pieces.push(bytes.toString('latin1', offset + 4, end));
    offset = end;
  }
  return pieces;
}

/** Splits text, or raw bytes, into the longest matching tokens. */
export function tokenizeWhisperText(text: string | number[]): number[] {
  const pieces = readVocabulary();
  const tokens: number[] = [];
  let remainder = Buffer.from(text).toString('latin1');
  while (remainder !== '') {
    let piece = remainder;
    while (!pieces.includes(piece)) {
      piece = piece.slice(0, -1);
    }
    tokens.push(pieces.indexOf(piece));
    remainder = remainder.slice(piece.length);
  }
  return tokens;
}

/**
 * Six 5 s segments at 3.3 text tokens a second. Decoding stops at the first
 * timestamp that reaches the end of the audio, so work follows its length.
 */
export function createTimingScript(): number[] {
  const segmentMs = 5000;
  const words = readVocabulary().flatMap((piece, token) =>
    /^ [a-z]{5,}$/.test(piece) ? [token] : [],
  );
  return [17, 16, 17, 16, 17, 16].flatMap((wordCount, index) => [
    // A script cannot repeat the previous segment's end timestamp.
    getTimestampToken(index * segmentMs) + (index > 0 ? 1 : 0),
    ...words.splice(0, wordCount),
    getTimestampToken((index + 1) * segmentMs),
  ]);
}
