/** The recording format: 16 kHz mono 16-bit PCM after a 44-byte header. */
import { SECOND_MS } from '../common/units';

export const SAMPLE_RATE = 16_000;
export const BYTES_PER_SAMPLE = 2;
export const WAV_HEADER_BYTES = 44;

/** Tells decoders to read to the end of the file, so a killed recording plays. */
const UNKNOWN_SIZE = 0xffffffff;
const MAX_INT16 = 0x7fff;

export function convertSamplesToMs(sampleCount: number): number {
  return (sampleCount * SECOND_MS) / SAMPLE_RATE;
}

export function convertMsToSamples(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE) / SECOND_MS);
}

/** `sampleCount` is null while the file is still growing. */
export function encodeWavHeader(sampleCount: number | null): ArrayBuffer {
  const header = new ArrayBuffer(WAV_HEADER_BYTES);
  const view = new DataView(header);
  function writeAscii(offset: number, text: string): void {
    [...text].forEach((character, index) =>
      view.setUint8(offset + index, character.charCodeAt(0)),
    );
  }
  const dataBytes =
    sampleCount === null ? UNKNOWN_SIZE : sampleCount * BYTES_PER_SAMPLE;

  writeAscii(0, 'RIFF');
  view.setUint32(
    4,
    Math.min(dataBytes + WAV_HEADER_BYTES - 8, UNKNOWN_SIZE),
    true,
  );
  writeAscii(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Size of the fmt chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  writeAscii(36, 'data');
  view.setUint32(40, dataBytes, true);
  return header;
}

export function encodePcm(samples: Float32Array): ArrayBuffer {
  // A global lookup for each sample would cost more than the arithmetic.
  const { round, min, max } = Math;
  const pcm = new Int16Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    pcm[index] = round(max(-1, min(1, samples[index] ?? 0)) * MAX_INT16);
  }
  return pcm.buffer;
}
