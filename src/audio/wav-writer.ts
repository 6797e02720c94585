/** Appends microphone samples to one WAV file as they arrive. */
import { SerialQueue } from '../common/serial-queue';
import type { Device } from '../device/device';
import {
  BYTES_PER_SAMPLE,
  encodePcm,
  encodeWavHeader,
  SAMPLE_RATE,
  WAV_HEADER_BYTES,
} from './wav-format';

/** Bounds the loss at a power cut. A killed process loses no written byte. */
const SYNC_INTERVAL_BYTES = 5 * SAMPLE_RATE * BYTES_PER_SAMPLE;

type FileDevice = Pick<Device, 'fileSystem' | 'binaryFiles'>;

/** Writes the true sizes into the header and returns the sample count. */
export async function finalizeWavFile(
  device: FileDevice,
  path: string,
): Promise<number> {
  const sizeBytes = (await device.fileSystem.getFileSize(path)) ?? 0;
  const sampleCount = Math.floor(
    (sizeBytes - WAV_HEADER_BYTES) / BYTES_PER_SAMPLE,
  );
  if (sampleCount <= 0) {
    return 0;
  }
  await device.binaryFiles.writeBytes(path, 0, encodeWavHeader(sampleCount));
  await device.binaryFiles.syncFile(path);
  return sampleCount;
}

export class WavWriter {
  private readonly queue = new SerialQueue();
  private writtenBytes = 0;
  private syncedBytes = 0;
  private hasFailed = false;

  /** `onWriteError` is called once. Later samples are dropped. */
  constructor(
    private readonly device: FileDevice,
    readonly path: string,
    private readonly onWriteError: (error: unknown) => void,
  ) {
    this.appendBytes(encodeWavHeader(null));
  }

  appendSamples(samples: Float32Array): void {
    this.appendBytes(encodePcm(samples));
  }

  /** Resolves once every sample appended so far is in the file. */
  flushWrites(): Promise<void> {
    return this.queue.waitForIdle();
  }

  private appendBytes(bytes: ArrayBuffer): void {
    this.queue.runTask(async () => {
      if (this.hasFailed) {
        return;
      }
      try {
        await this.device.binaryFiles.writeBytes(
          this.path,
          this.writtenBytes,
          bytes,
        );
        this.writtenBytes += bytes.byteLength;
        if (this.writtenBytes - this.syncedBytes >= SYNC_INTERVAL_BYTES) {
          await this.device.binaryFiles.syncFile(this.path);
          this.syncedBytes = this.writtenBytes;
        }
      } catch (error) {
        this.hasFailed = true;
        this.onWriteError(error);
      }
    });
  }
}
