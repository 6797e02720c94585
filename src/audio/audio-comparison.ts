/** Decides whether a lossy copy holds the same audio as its original. */
import type { AudioCodec } from '../device/audio-codec';

const BUCKET_MS = 32;
/** AAC encoders add priming and padding, in frames of 64 ms at 16 kHz. */
const MAX_ENCODER_DELAY_BUCKETS = 6;
const MAX_EXTRA_DURATION_MS = 300;
/** Every block is checked, so a short dropout cannot hide in a long file. */
const BLOCK_BUCKET_COUNT = 16;
const MAX_RELATIVE_ERROR = 0.25;
/** About -60 dB. Encoders may drop quieter content. */
const INAUDIBLE_RMS = 0.001;

function areEnvelopesAligned(
  original: Float32Array,
  copy: Float32Array,
  delay: number,
): boolean {
  for (
    let blockStart = 0;
    blockStart < original.length;
    blockStart += BLOCK_BUCKET_COUNT
  ) {
    let error = 0;
    let tolerance = 0;
    original
      .subarray(blockStart, blockStart + BLOCK_BUCKET_COUNT)
      .forEach((level, offset) => {
        error += Math.abs(level - (copy[blockStart + offset + delay] ?? 0));
        tolerance += level * MAX_RELATIVE_ERROR + INAUDIBLE_RMS;
      });
    if (error > tolerance) {
      return false;
    }
  }
  return true;
}

export async function isSameAudio(
  codec: AudioCodec,
  originalPath: string,
  copyPath: string,
): Promise<boolean> {
  const original = await codec.measureLevels(originalPath, BUCKET_MS);
  const copy = await codec.measureLevels(copyPath, BUCKET_MS);
  const extraMs = (copy.length - original.length) * BUCKET_MS;
  if (extraMs < -BUCKET_MS || extraMs > MAX_EXTRA_DURATION_MS) {
    return false;
  }
  // The last bucket is partial, so padding changes its level.
  const wholeBuckets = original.subarray(0, -1);
  for (let delay = 0; delay <= MAX_ENCODER_DELAY_BUCKETS; delay++) {
    if (areEnvelopesAligned(wholeBuckets, copy, delay)) {
      return true;
    }
  }
  return false;
}
