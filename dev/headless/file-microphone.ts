import { setTimeout as sleep } from 'node:timers/promises';
import { buildAudioPath, resolveDataPath } from '../../src/audio/audio-paths';
import {
  BYTES_PER_SAMPLE,
  convertMsToSamples,
} from '../../src/audio/wav-format';
import type { NodeApp } from '../node/node-app';
import { decodeToPcm } from '../stand-ins/ffmpeg-audio-codec';

const BUFFER_MS = 100;
const BUFFER_SAMPLE_COUNT = convertMsToSamples(BUFFER_MS);
const MAX_UNWRITTEN_MS = 5000;

async function* readSampleBuffers(path: string): AsyncIterable<Float32Array> {
  const samples = new Float32Array(BUFFER_SAMPLE_COUNT);
  let sampleCount = 0;
  for await (const chunk of decodeToPcm(path)) {
    for (let offset = 0; offset < chunk.length; offset += BYTES_PER_SAMPLE) {
      samples[sampleCount++] = chunk.readInt16LE(offset) / 0x7fff;
      if (sampleCount === BUFFER_SAMPLE_COUNT) {
        yield samples;
        sampleCount = 0;
      }
    }
  }
  yield samples.subarray(0, sampleCount);
}

/** A sped-up file can outrun the disk, which a real microphone never does. */
export async function waitForWriter({
  device,
  recorder,
}: NodeApp): Promise<void> {
  const { noteId, durationMs } = recorder.state.getState();
  const path = resolveDataPath(
    device.fileSystem,
    buildAudioPath(noteId ?? '', 'wav'),
  );
  const expectedBytes = convertMsToSamples(durationMs) * BYTES_PER_SAMPLE;
  while (
    recorder.state.getState().phase === 'recording' &&
    ((await device.fileSystem.getFileSize(path)) ?? 0) < expectedBytes
  ) {
    await sleep(1);
  }
}

/** Plays `path` into the running recording at `speed` times real time. */
export async function playFileAsMicrophone(
  app: NodeApp,
  path: string,
  speed: number,
): Promise<void> {
  const startTime = performance.now();
  let playedMs = 0;
  for await (const samples of readSampleBuffers(path)) {
    if (app.recorder.state.getState().phase !== 'recording') {
      return;
    }
    playedMs += BUFFER_MS;
    const delayMs = startTime + playedMs / speed - performance.now();
    if (delayMs > 0) {
      await sleep(delayMs);
    }
    app.device.microphone.deliverSamples(samples);
    if (playedMs % MAX_UNWRITTEN_MS === 0) {
      await waitForWriter(app);
    }
  }
}
