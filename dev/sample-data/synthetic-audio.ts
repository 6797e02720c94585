/** Speech-like tone bursts, which the canned transcriber takes for speech. */
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import {
  encodePcm,
  encodeWavHeader,
  SAMPLE_RATE,
} from '../../src/audio/wav-format';

const PITCH_HZ = 180;
const SYLLABLES_PER_SECOND = 3.7;

export function synthesizeTone(
  durationSec: number,
  pitchHz = PITCH_HZ,
): Float32Array {
  const samples = new Float32Array(Math.round(durationSec * SAMPLE_RATE));
  const { sin, PI } = Math;
  for (let index = 0; index < samples.length; index++) {
    const time = index / SAMPLE_RATE;
    const envelope =
      (0.55 + 0.45 * sin(2 * PI * SYLLABLES_PER_SECOND * time)) *
      (0.6 + 0.35 * sin(time * 1.3) * sin(time * 0.37));
    samples[index] =
      (0.008 + 0.45 * envelope ** 3) * sin(2 * PI * pitchHz * time);
  }
  return samples;
}

export function synthesizeSilence(durationSec: number): Float32Array {
  return new Float32Array(Math.round(durationSec * SAMPLE_RATE));
}

export function writeWavFile(path: string, ...parts: Float32Array[]): string {
  const sampleCount = parts.reduce((sum, part) => sum + part.length, 0);
  writeFileSync(
    path,
    Buffer.concat(
      [encodeWavHeader(sampleCount), ...parts.map(encodePcm)].map(bytes =>
        Buffer.from(bytes),
      ),
    ),
  );
  return path;
}

export function convertAudioFile(
  sourcePath: string,
  destinationPath: string,
  outputArgs: string[] = [],
): string {
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-y',
    '-i',
    `file:${sourcePath}`,
    ...outputArgs,
    `file:${destinationPath}`,
  ]);
  return destinationPath;
}
