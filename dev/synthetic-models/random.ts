import { createHash } from 'node:crypto';

/** Returns `byteCount` reproducible bytes from a xorshift32 generator. */
export function generateRandomBytes(
  seed: string,
  byteCount: number,
): Uint8Array {
  const words = new Int32Array(Math.ceil(byteCount / 4));
  let state = createHash('sha256').update(seed).digest().readInt32LE() | 1;
  for (let index = 0; index < words.length; index++) {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    words[index] = state;
  }
  return new Uint8Array(words.buffer, 0, byteCount);
}

/** The standard deviation of uniformly distributed bytes. */
export const BYTE_DEVIATION = 256 / Math.sqrt(12);
