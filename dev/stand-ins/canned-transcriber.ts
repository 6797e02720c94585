/** Treats anything loud as speech, and "hears" fixed lines in it. */
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  BYTES_PER_SAMPLE,
  convertMsToSamples,
  encodeWavHeader,
  WAV_HEADER_BYTES,
} from '../../src/audio/wav-format';
import type {
  AudioSource,
  TimeRange,
  Transcriber,
  WindowRequest,
  WindowTranscript,
} from '../../src/device/transcriber';
import { FRAME_MS } from '../../src/transcription/speech-map';
import { sumDurationsMs } from '../../src/transcription/window-timeline';
import { createNodeBinaryFiles } from '../node/node-binary-files';
import { CannedEngine } from './canned-engine';
import { decodeToPcm, measurePcmLevels } from './ffmpeg-audio-codec';

const MIN_SPEECH_RMS = 0.005;
const MIN_SEGMENT_MS = 500;

const SAMPLE_LINES = [
  'The budget review is on Friday at ten in the small meeting room.',
  'Um, I need to send the supplier quotes before Wednesday.',
  'We decided to move the launch to the second week of March.',
  'The design team will share two packaging options tomorrow.',
  'Shipping costs are up twelve percent, so we should compare carriers.',
];

function convertMsToBytes(durationMs: number): number {
  return convertMsToSamples(durationMs) * BYTES_PER_SAMPLE;
}

async function readPcm(
  path: string,
  { startMs, endMs }: TimeRange,
): Promise<Buffer> {
  const { readBytes } = createNodeBinaryFiles();
  // Bytes 8 to 40 are the header without its two size fields.
  const recorderFormat = Buffer.from(encodeWavHeader(null)).subarray(8, 40);
  if (recorderFormat.equals(Buffer.from(await readBytes(path, 8, 32)))) {
    return Buffer.from(
      await readBytes(
        path,
        WAV_HEADER_BYTES + convertMsToBytes(startMs),
        convertMsToBytes(endMs - startMs),
      ),
    );
  }
  const pcm = await buffer(
    decodeToPcm(path, ['-ss', `${startMs}ms`, '-to', `${endMs + 500}ms`]),
  );
  return pcm.subarray(0, convertMsToBytes(endMs - startMs));
}

export class CannedTranscriber extends CannedEngine implements Transcriber {
  lines = SAMPLE_LINES;
  windowDelayMs = 0;
  /** Assign to it to change a window's result or make it fail. */
  overrideTranscript: (request: WindowRequest) => Partial<WindowTranscript> =
    () => ({});
  readonly requests: WindowRequest[] = [];

  async openAudio(path: string): Promise<AudioSource> {
    return {
      async detectSpeech(range) {
        const pcm = await readPcm(path, range);
        const frameCount = Math.floor(pcm.length / convertMsToBytes(FRAME_MS));
        return measurePcmLevels(pcm, FRAME_MS)
          .slice(0, frameCount)
          .map(rms => (rms >= MIN_SPEECH_RMS ? 1 : 0));
      },
      transcribeWindow: async (request, { signal }) => {
        this.assertModelLoaded();
        this.requests.push(request);
        await sleep(this.windowDelayMs, undefined, { signal });
        return {
          ...this.buildTranscript(request),
          ...this.overrideTranscript(request),
        };
      },
      closeAudio: async () => {},
    };
  }

  /** Spreads the lines evenly over the window. */
  private buildTranscript({
    ranges,
    language,
  }: WindowRequest): WindowTranscript {
    const durationMs = sumDurationsMs(ranges);
    const segmentCount = Math.min(
      this.lines.length,
      Math.ceil(durationMs / MIN_SEGMENT_MS),
    );
    return {
      segments: this.lines.slice(0, segmentCount).map((text, index) => ({
        startMs: (index * durationMs) / segmentCount,
        endMs: ((index + 1) * durationMs) / segmentCount,
        text,
        averageLogProbability: -0.1,
      })),
      language: language === 'auto' ? 'en' : language,
      languageProbability: 1,
      noSpeechProbability: 0,
      isTruncated: false,
    };
  }
}
