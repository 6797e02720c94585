/**
 * Whole-file audio operations in constant memory. The file extension selects
 * the decoder. Every call rejects when the file has no decodable audio.
 */
export interface AudioCodec {
  /** The decoded length, which a container header may misstate. */
  measureDurationMs(path: string): Promise<number>;
  /** The RMS level of each consecutive `bucketMs` of the mono mix. */
  measureLevels(
    path: string,
    bucketMs: number,
    signal?: AbortSignal,
  ): Promise<Float32Array>;
  /** Writes 16 kHz mono AAC-LC in an M4A container. */
  encodeAac(
    sourcePath: string,
    destinationPath: string,
    bitsPerSecond: number,
    signal?: AbortSignal,
  ): Promise<void>;
}
