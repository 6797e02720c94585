/** Dense Whisper weights whose decoder follows a script for any audio. */
import {
  decodeFloat16,
  encodeFloat16,
} from '../../modules/model-runtime/scripts/ggml-format';
import { BYTE_DEVIATION, generateRandomBytes } from './random';
import {
  MATCH_GAIN,
  MATCH_THRESHOLD,
  OUTPUT_GAIN,
  RESIDUAL_GAIN,
  linkTokens,
} from './token-chain';
import type { ChainLink } from './token-chain';
import {
  END_TOKEN,
  NO_SPEECH_TOKEN,
  START_TOKEN,
  TRANSCRIBE_TOKEN,
  VOCABULARY_SIZE,
  createTimingScript,
  getLanguageToken,
} from './whisper-script';

const SHAPES = {
  minimal: { stateSize: 128, layerCount: 1 },
  base: { stateSize: 512, layerCount: 6 },
  small: { stateSize: 768, layerCount: 12 },
};
const HEAD_SIZE = 64;
const AUDIO_CONTEXT_SIZE = 1500;
const TEXT_CONTEXT_SIZE = 448;
export const MEL_BAND_COUNT = 80;

export interface WhisperShape {
  /** A multiple of 64. */
  stateSize: number;
  /** Not 2, which whisper.cpp takes for a model without timestamps. */
  layerCount: number;
}

export interface WhisperOptions {
  shape: keyof typeof SHAPES | WhisperShape;
  /** Distinct tokens to emit. The default is `createTimingScript()`. */
  script?: number[];
  /** The language to detect. The default is English. */
  language?: string;
  /** Makes the no-speech token the likeliest one at the SOT position. */
  predictsNoSpeech?: boolean;
  /** The default, 30, is certain. Near 12, the input affects probabilities. */
  scriptLogit?: number;
}

export interface HalfTensor {
  name: string;
  shape: number[];
  /** IEEE halves in row-major order. */
  values: Uint16Array;
}

function resolveShape({ shape }: WhisperOptions): WhisperShape {
  return typeof shape === 'string' ? SHAPES[shape] : shape;
}

/** A checkpoint's `dims`, in the order of whisper.cpp's file header. */
export function getDimensions(options: WhisperOptions): Record<string, number> {
  const { stateSize, layerCount } = resolveShape(options);
  return {
    n_vocab: VOCABULARY_SIZE,
    n_audio_ctx: AUDIO_CONTEXT_SIZE,
    n_audio_state: stateSize,
    n_audio_head: stateSize / HEAD_SIZE,
    n_audio_layer: layerCount,
    n_text_ctx: TEXT_CONTEXT_SIZE,
    n_text_state: stateSize,
    n_text_head: stateSize / HEAD_SIZE,
    n_text_layer: layerCount,
    n_mels: MEL_BAND_COUNT,
  };
}

export function countElements(shape: number[]): number {
  return shape.reduce((product, size) => product * size, 1);
}

function createTensor(
  name: string,
  shape: number[],
  deviation: number,
  mean = 0,
): HalfTensor {
  const levels = Uint16Array.from({ length: 256 }, (_, byte) =>
    encodeFloat16(mean + ((byte - 127.5) / BYTE_DEVIATION) * deviation),
  );
  const values = new Uint16Array(
    generateRandomBytes(name, countElements(shape)),
  );
  for (let index = 0; index < values.length; index++) {
    values[index] = levels[values[index]!]!;
  }
  return { name, shape, values };
}

type Layer = [weight: HalfTensor, bias: HalfTensor];

function createLayer(name: string, shape: number[], gain = 1): Layer {
  const inputCount = countElements(shape.slice(1));
  return [
    createTensor(`${name}.weight`, shape, gain / Math.sqrt(inputCount)),
    createTensor(`${name}.bias`, shape.slice(0, 1), gain / 50),
  ];
}

function createNorm(name: string, size: number, gain = 1): Layer {
  return [
    createTensor(`${name}.weight`, [size], gain / 50, gain),
    createTensor(`${name}.bias`, [size], gain / 50),
  ];
}

function createAttention(
  name: string,
  size: number,
  outputGain: number,
): HalfTensor[] {
  const [keyWeight] = createLayer(`${name}.key`, [size, size]);
  return [
    ...createNorm(`${name}_ln`, size),
    ...createLayer(`${name}.query`, [size, size]),
    keyWeight,
    ...createLayer(`${name}.value`, [size, size]),
    ...createLayer(`${name}.out`, [size, size], outputGain),
  ];
}

function createBlock(
  name: string,
  size: number,
  outputGain: number,
): HalfTensor[] {
  return [
    ...createAttention(`${name}.attn`, size, outputGain),
    ...createNorm(`${name}.mlp_ln`, size),
    ...createLayer(`${name}.mlp.0`, [4 * size, size]),
    ...createLayer(`${name}.mlp.2`, [size, 4 * size], outputGain),
  ];
}

function createLinks(options: WhisperOptions): ChainLink[] {
  const {
    script = createTimingScript(),
    language = 'en',
    predictsNoSpeech,
  } = options;
  return [
    {
      trigger: START_TOKEN,
      successor: getLanguageToken(language),
      strength: 1,
    },
    {
      trigger: START_TOKEN,
      successor: NO_SPEECH_TOKEN,
      strength: predictsNoSpeech ? 2 : 0.1,
    },
    ...linkTokens([TRANSCRIBE_TOKEN, ...script, END_TOKEN]),
  ];
}

function writeLinks(
  tensors: HalfTensor[],
  links: ChainLink[],
  size: number,
): void {
  const getValues = (name: string): Uint16Array =>
    tensors.find(tensor => tensor.name === `decoder.${name}`)!.values;
  const embeddings = getValues('token_embedding.weight');
  const inputWeights = getValues('blocks.0.mlp.0.weight');
  const inputBiases = getValues('blocks.0.mlp.0.bias');
  const outputWeights = getValues('blocks.0.mlp.2.weight');

  links.forEach(({ trigger, successor, strength }, unit) => {
    inputBiases[unit] = encodeFloat16(-MATCH_GAIN * MATCH_THRESHOLD);
    for (let axis = 0; axis < size; axis++) {
      const input = decodeFloat16(embeddings[trigger * size + axis]!);
      const output = decodeFloat16(embeddings[successor * size + axis]!);
      inputWeights[unit * size + axis] = encodeFloat16(
        (MATCH_GAIN * input) / size,
      );
      outputWeights[axis * inputBiases.length + unit] = encodeFloat16(
        OUTPUT_GAIN * strength * output,
      );
    }
  });
}

export function createWhisperTensors(options: WhisperOptions): HalfTensor[] {
  const { stateSize: size, layerCount } = resolveShape(options);
  const tensors = [
    createTensor(
      'encoder.positional_embedding',
      [AUDIO_CONTEXT_SIZE, size],
      0.3,
    ),
    ...createLayer('encoder.conv1', [size, MEL_BAND_COUNT, 3], 2),
    ...createLayer('encoder.conv2', [size, size, 3], 2),
    ...createNorm('encoder.ln_post', size),
    createTensor(
      'decoder.positional_embedding',
      [TEXT_CONTEXT_SIZE, size],
      RESIDUAL_GAIN,
    ),
    createTensor('decoder.token_embedding.weight', [VOCABULARY_SIZE, size], 1),
    ...createNorm('decoder.ln', size, (options.scriptLogit ?? 30) / size),
  ];
  for (let index = 0; index < layerCount; index++) {
    tensors.push(
      ...createBlock(`encoder.blocks.${index}`, size, 0.5),
      ...createBlock(`decoder.blocks.${index}`, size, RESIDUAL_GAIN),
      ...createAttention(
        `decoder.blocks.${index}.cross_attn`,
        size,
        RESIDUAL_GAIN,
      ),
    );
  }
  writeLinks(tensors, createLinks(options), size);
  return tensors;
}
