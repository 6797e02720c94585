/** The canned engines' AudioCodec: the ffmpeg program, so no compiler is needed. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import {
  BYTES_PER_SAMPLE,
  convertMsToSamples,
  convertSamplesToMs,
  SAMPLE_RATE,
} from '../../src/audio/wav-format';
import type { AudioCodec } from '../../src/device/audio-codec';

const MONO_OUTPUT_ARGS = [
  '-map',
  '0:a:0',
  '-ac',
  '1',
  '-ar',
  String(SAMPLE_RATE),
];

async function* runFfmpeg(args: string[]): AsyncIterable<Buffer> {
  const child = spawn('ffmpeg', ['-v', 'quiet', '-y', ...args], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  await once(child, 'spawn');
  const exit = once(child, 'close');
  yield* child.stdout;
  const [exitCode] = await exit;
  if (exitCode !== 0) {
    throw new Error(`ffmpeg failed with exitCode=${exitCode}`);
  }
}

/** Yields 16 kHz mono 16-bit PCM. */
export function decodeToPcm(
  path: string,
  inputArgs: string[] = [],
): AsyncIterable<Buffer> {
  return runFfmpeg([
    ...inputArgs,
    '-i',
    `file:${path}`,
    ...MONO_OUTPUT_ARGS,
    '-f',
    's16le',
    '-',
  ]);
}

/** Returns the RMS level of each `bucketMs`. The last bucket may be partial. */
export function measurePcmLevels(pcm: Buffer, bucketMs: number): number[] {
  const bucketBytes = convertMsToSamples(bucketMs) * BYTES_PER_SAMPLE;
  const levels: number[] = [];
  for (let start = 0; start < pcm.length; start += bucketBytes) {
    const end = Math.min(pcm.length, start + bucketBytes);
    let sumOfSquares = 0;
    for (let offset = start; offset + 1 < end; offset += BYTES_PER_SAMPLE) {
      sumOfSquares += (pcm.readInt16LE(offset) / 0x8000) ** 2;
    }
    levels.push(Math.sqrt((sumOfSquares * BYTES_PER_SAMPLE) / (end - start)));
  }
  return levels;
}

export function createFfmpegAudioCodec(): AudioCodec {
  return {
    async measureDurationMs(path) {
      let byteCount = 0;
      for await (const chunk of decodeToPcm(path)) {
        byteCount += chunk.length;
      }
      if (byteCount === 0) {
        throw new Error('The file decodes to byteCount=0');
      }
      return convertSamplesToMs(byteCount / BYTES_PER_SAMPLE);
    },
    async measureLevels(path, bucketMs) {
      return Float32Array.from(
        measurePcmLevels(await buffer(decodeToPcm(path)), bucketMs),
      );
    },
    async encodeAac(sourcePath, destinationPath, bitsPerSecond) {
      const codecArgs = ['-c:a', 'aac', '-b:a', String(bitsPerSecond)];
      await buffer(
        runFfmpeg([
          '-i',
          `file:${sourcePath}`,
          ...MONO_OUTPUT_ARGS,
          ...codecArgs,
          `file:${destinationPath}`,
        ]),
      );
    },
  };
}
