/** A formant synthesiser, so that speech detection is testable without data. */
import { viewBytes } from '../../../modules/model-runtime/scripts/ggml-format';

const SAMPLE_RATE = 16_000;
const SYLLABLES_PER_SECOND = 4.5;
const FORMANT_BANDWIDTH_HZ = 100;
const VOWEL_FORMANTS_HZ = [
  [730, 1090, 2440],
  [270, 2290, 3010],
  [570, 840, 2410],
  [530, 1840, 2480],
  [300, 870, 2240],
];
const UNFINALIZED_SIZE = 0xffffffff;

function interpolateFormant(formant: number, time: number): number {
  const position = time * SYLLABLES_PER_SECOND;
  const getFrequency = (syllable: number): number =>
    VOWEL_FORMANTS_HZ[Math.floor(syllable) % VOWEL_FORMANTS_HZ.length]![
      formant
    ]!;
  const fraction = position % 1;
  return (
    getFrequency(position) * (1 - fraction) +
    getFrequency(position + 1) * fraction
  );
}

function applyFormant(samples: number[], formant: number): number[] {
  const radius = Math.exp((-Math.PI * FORMANT_BANDWIDTH_HZ) / SAMPLE_RATE);
  let previous = 0;
  let beforePrevious = 0;
  return samples.map((sample, index) => {
    const frequency = interpolateFormant(formant, index / SAMPLE_RATE);
    const feedback =
      2 * radius * Math.cos((2 * Math.PI * frequency) / SAMPLE_RATE);
    const output =
      sample * (1 - feedback + radius ** 2) +
      feedback * previous -
      radius ** 2 * beforePrevious;
    [beforePrevious, previous] = [previous, output];
    return output;
  });
}

export function synthesizeVoice(seconds: number, peak = 0.5): number[] {
  let phase = 0;
  const glottalPulses = Array.from(
    { length: seconds * SAMPLE_RATE },
    (_, index) => {
      const time = index / SAMPLE_RATE;
      const pitchHz = 125 + 25 * Math.sin(5 * time) + 10 * Math.sin(17 * time);
      phase = (phase + pitchHz / SAMPLE_RATE) % 1;
      return (
        (phase - 0.5) *
        Math.abs(Math.sin(Math.PI * SYLLABLES_PER_SECOND * time))
      );
    },
  );
  const samples = [0, 1, 2].reduce(applyFormant, glottalPulses);
  const maximum = samples.reduce(
    (largest, sample) => Math.max(largest, Math.abs(sample)),
    0,
  );
  return samples.map(sample => (sample * peak) / maximum);
}

export function createSilence(seconds: number): number[] {
  return new Array<number>(seconds * SAMPLE_RATE).fill(0);
}

export function encodePcm(samples: number[]): Buffer {
  return viewBytes(
    Int16Array.from(samples, sample => Math.round(sample * 32767)),
  );
}

/** The recorder's header. Without `dataSize` the recording is unfinalized. */
export function encodeWavHeader(dataSize = UNFINALIZED_SIZE): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(Math.min(dataSize + 36, UNFINALIZED_SIZE), 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(2 * SAMPLE_RATE, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataSize, 40);
  return header;
}
