/** Synthetic Whisper model files. They do real work but recognise nothing. */
import { writeCachedModel } from './model-cache';
import { encodeCheckpoint } from './torch-checkpoint';
import type { StorageOptions } from './torch-checkpoint';
import { encodeGgmlModel } from './whisper-ggml';
import { createWhisperTensors, getDimensions } from './whisper-weights';
import type { WhisperOptions } from './whisper-weights';

export type CheckpointOptions = WhisperOptions & StorageOptions;

/** Returns the path of a PyTorch checkpoint, which Transcriber loads. */
export function writeWhisperCheckpoint(
  options: CheckpointOptions,
): Promise<string> {
  return writeCachedModel('pt', options, () =>
    encodeCheckpoint(
      getDimensions(options),
      createWhisperTensors(options),
      options,
    ),
  );
}

/** Returns the path of the same weights as ggml f16, which whisper-cli loads. */
export function writeWhisperGgml(options: WhisperOptions): Promise<string> {
  return writeCachedModel('bin', options, () =>
    encodeGgmlModel(getDimensions(options), createWhisperTensors(options)),
  );
}
