/** Device interfaces over the ModelRuntime hybrid object, on phones and Node. */
import type { CancellationToken, ModelRuntime } from '@sayleaf/model-runtime';
import type { AudioCodec } from '../../device/audio-codec';
import type { Device } from '../../device/device';
import type { BinaryFiles } from '../../device/file-system';
import type { Generator } from '../../device/generator';
import type { Transcriber } from '../../device/transcriber';

export type RuntimeAdapters = Pick<
  Device,
  'transcriber' | 'generator' | 'audioCodec' | 'binaryFiles'
>;

/** Settles only once the engine is idle, so the caller can hand it on. */
async function runAbortable<Result>(
  runtime: ModelRuntime,
  signal: AbortSignal | undefined,
  startCall: (token: CancellationToken) => Promise<Result>,
): Promise<Result> {
  const token = runtime.createCancellationToken();
  const requestCancellation = (): void => token.requestCancellation();
  if (signal?.aborted) {
    requestCancellation();
  }
  signal?.addEventListener('abort', requestCancellation);
  try {
    return await startCall(token);
  } finally {
    signal?.removeEventListener('abort', requestCancellation);
  }
}

function createTranscriber(runtime: ModelRuntime): Transcriber {
  return {
    loadModel: (path, options) => runtime.loadSpeechModel(path, options),
    unloadModel: () => runtime.unloadSpeechModel(),
    countTokens: texts => runtime.countSpeechTokens(texts),
    async openAudio(path) {
      const source = await runtime.openAudio(path);
      return {
        detectSpeech: range => source.detectSpeech(range),
        transcribeWindow: (request, options) =>
          runAbortable(runtime, options.signal, token =>
            source.transcribeWindow(request, token, fraction =>
              options.onProgress?.(fraction),
            ),
          ),
        closeAudio: () => source.closeAudio(),
      };
    },
  };
}

function createGenerator(runtime: ModelRuntime): Generator {
  return {
    contextTokenCount: runtime.contextTokenCount,
    loadModel: (path, options) => runtime.loadLanguageModel(path, options),
    unloadModel: () => runtime.unloadLanguageModel(),
    countTokens: texts => runtime.countLanguageTokens(texts),
    async generateText(request, options) {
      let streamedText = '';
      const { isTruncated, ...result } = await runAbortable(
        runtime,
        options.signal,
        token =>
          runtime.generateText(
            request,
            token,
            fraction => options.onProgress?.(fraction),
            delta => {
              // Deltas that were already queued can arrive after an abort.
              if (!options.signal.aborted) {
                streamedText += delta;
                options.onText?.(streamedText);
              }
            },
          ),
      );
      return { ...result, finishReason: isTruncated ? 'length' : 'stop' };
    },
  };
}

function createAudioCodec(runtime: ModelRuntime): AudioCodec {
  return {
    measureDurationMs: path => runtime.measureDurationMs(path),
    measureLevels: (path, bucketMs, signal) =>
      runAbortable(runtime, signal, token =>
        runtime.measureLevels(path, bucketMs, token),
      ).then(levels => new Float32Array(levels)),
    encodeAac: (sourcePath, destinationPath, bitsPerSecond, signal) =>
      runAbortable(runtime, signal, token =>
        runtime.encodeAac(sourcePath, destinationPath, bitsPerSecond, token),
      ),
  };
}

function createBinaryFiles(runtime: ModelRuntime): BinaryFiles {
  return {
    readBytes: (path, offset, byteCount) =>
      runtime.readBytes(path, offset, byteCount),
    writeBytes: (path, offset, bytes) =>
      runtime.writeBytes(path, offset, bytes),
    appendFile: (sourcePath, destinationPath) =>
      runtime.appendFile(sourcePath, destinationPath),
    truncateFile: (path, sizeBytes) => runtime.truncateFile(path, sizeBytes),
    syncFile: path => runtime.syncFile(path),
    renameFile: (sourcePath, destinationPath) =>
      runtime.renameFile(sourcePath, destinationPath),
  };
}

export function createRuntimeAdapters(runtime: ModelRuntime): RuntimeAdapters {
  return {
    transcriber: createTranscriber(runtime),
    generator: createGenerator(runtime),
    audioCodec: createAudioCodec(runtime),
    binaryFiles: createBinaryFiles(runtime),
  };
}
