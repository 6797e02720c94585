/** Dense Q8_0 weights in the Qwen3 architecture. */
import {
  encodeFloat16,
  viewBytes,
} from '../../modules/model-runtime/scripts/ggml-format';
import { Q8_BLOCK_LENGTH, Q8_BLOCK_SIZE, quantizeQ8 } from './gguf';
import type { GgufTensor } from './gguf';
import { BYTE_DEVIATION, generateRandomBytes } from './random';
import {
  MATCH_GAIN,
  MATCH_THRESHOLD,
  OUTPUT_GAIN,
  RESIDUAL_GAIN,
} from './token-chain';
import type { ChainLink } from './token-chain';

export interface QwenShape {
  stateSize: number;
  layerCount: number;
  feedForwardSize: number;
  headCount: number;
  keyValueHeadCount: number;
  headSize: number;
  vocabularySize: number;
}

const SCRIPT_LOGIT = 40;
/** Diffuse attention gives every position the same average, and so a loop. */
const ATTENTION_SHARPNESS = 3;
/** Without a script the layers must outweigh the embedding, or it repeats. */
const UNSCRIPTED_RESIDUAL_GAIN = 16;
/** Qwen3 has no biases, so each embedding starts with a block of ones. */
const BIAS_LENGTH = Q8_BLOCK_LENGTH;

function createMatrix(
  name: string,
  rowCount: number,
  columnCount: number,
  gain = 1,
): GgufTensor {
  const byteCount =
    ((rowCount * columnCount) / Q8_BLOCK_LENGTH) * Q8_BLOCK_SIZE;
  const data = viewBytes(generateRandomBytes(name, byteCount));
  // Q8_0 values lie in [-127, 127].
  for (
    let index = data.indexOf(0x80);
    index >= 0;
    index = data.indexOf(0x80, index)
  ) {
    data[index] = 0x81;
  }
  const scale = encodeFloat16(gain / Math.sqrt(columnCount) / BYTE_DEVIATION);
  for (let offset = 0; offset < byteCount; offset += Q8_BLOCK_SIZE) {
    data.writeUInt16LE(scale, offset);
  }
  return {
    name: `${name}.weight`,
    shape: [rowCount, columnCount],
    type: 'q8_0',
    data,
  };
}

function createNorm(name: string, size: number, gain = 1): GgufTensor {
  const data = viewBytes(new Float32Array(size).fill(gain));
  return { name: `${name}.weight`, shape: [size], type: 'f32', data };
}

function createBlock(
  name: string,
  shape: QwenShape,
  outputGain: number,
): GgufTensor[] {
  const { stateSize, feedForwardSize, headSize } = shape;
  const querySize = shape.headCount * headSize;
  const keySize = shape.keyValueHeadCount * headSize;
  return [
    createNorm(`${name}.attn_norm`, stateSize),
    createMatrix(`${name}.attn_q`, querySize, stateSize),
    createMatrix(`${name}.attn_k`, keySize, stateSize),
    createMatrix(`${name}.attn_v`, keySize, stateSize),
    createNorm(`${name}.attn_q_norm`, headSize, ATTENTION_SHARPNESS),
    createNorm(`${name}.attn_k_norm`, headSize),
    createMatrix(`${name}.attn_output`, stateSize, querySize, outputGain),
    createNorm(`${name}.ffn_norm`, stateSize),
    createMatrix(`${name}.ffn_gate`, feedForwardSize, stateSize),
    createMatrix(`${name}.ffn_up`, feedForwardSize, stateSize),
    createMatrix(`${name}.ffn_down`, stateSize, feedForwardSize, outputGain),
  ];
}

function writeLinks(
  tensors: GgufTensor[],
  links: ChainLink[],
  shape: QwenShape,
): void {
  const { stateSize, feedForwardSize } = shape;
  if (links.length > feedForwardSize) {
    throw new Error(`A script must have fewer than ${feedForwardSize} tokens`);
  }
  const rowSize = (stateSize / Q8_BLOCK_LENGTH) * Q8_BLOCK_SIZE;
  const getData = (name: string): Buffer =>
    tensors.find(tensor => tensor.name === `${name}.weight`)!.data;
  const embeddings = getData('token_embd');
  const biasBlock = quantizeQ8(new Float32Array(BIAS_LENGTH).fill(1));
  for (let offset = 0; offset < embeddings.length; offset += rowSize) {
    embeddings.set(biasBlock, offset);
  }

  function scaleEmbedding(
    token: number,
    gain: number,
    bias: number,
  ): Float32Array {
    return Float32Array.from({ length: stateSize }, (_, axis) => {
      const scaleByteCount = 2 * (Math.floor(axis / Q8_BLOCK_LENGTH) + 1);
      const value =
        embeddings.readInt8(token * rowSize + scaleByteCount + axis) /
        BYTE_DEVIATION;
      return axis < BIAS_LENGTH ? bias / BIAS_LENGTH : gain * value;
    });
  }

  const downWeights = new Float32Array(stateSize * feedForwardSize);
  links.forEach(({ trigger, successor }, unit) => {
    const gateRow = scaleEmbedding(
      trigger,
      MATCH_GAIN / (stateSize - BIAS_LENGTH),
      -MATCH_GAIN * MATCH_THRESHOLD,
    );
    const constantRow = scaleEmbedding(trigger, 0, 1);
    getData('blk.0.ffn_gate').set(quantizeQ8(gateRow), unit * rowSize);
    getData('blk.0.ffn_up').set(quantizeQ8(constantRow), unit * rowSize);
    scaleEmbedding(successor, OUTPUT_GAIN, 0).forEach((value, axis) => {
      downWeights[axis * feedForwardSize + unit] = value;
    });
  });
  getData('blk.0.ffn_down').set(quantizeQ8(downWeights));
}

/** Without `links`, the output is pseudo-random and depends on the whole prompt. */
export function createQwenTensors(
  shape: QwenShape,
  links: ChainLink[] | undefined,
): GgufTensor[] {
  const { stateSize } = shape;
  const tensors = [
    createMatrix(
      'token_embd',
      shape.vocabularySize,
      stateSize,
      Math.sqrt(stateSize),
    ),
    createNorm('output_norm', stateSize, SCRIPT_LOGIT / stateSize),
  ];
  for (let index = 0; index < shape.layerCount; index++) {
    tensors.push(
      ...createBlock(
        `blk.${index}`,
        shape,
        links ? RESIDUAL_GAIN : UNSCRIPTED_RESIDUAL_GAIN,
      ),
    );
  }
  if (links) {
    writeLinks(tensors, links, shape);
  }
  return tensors;
}
