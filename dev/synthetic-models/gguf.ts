/** Encodes a GGUF version 3 file. */
import {
  encodeFloat16,
  encodeInt32s,
  viewBytes,
} from '../../modules/model-runtime/scripts/ggml-format';

export const Q8_BLOCK_LENGTH = 32;
/** A block is an f16 scale followed by its int8 values. */
export const Q8_BLOCK_SIZE = 2 + Q8_BLOCK_LENGTH;

const ALIGNMENT = 32;
const TENSOR_TYPES = { f32: 0, q8_0: 8 };
const VALUE_TYPES = {
  uint32: 4,
  int32: 5,
  float32: 6,
  bool: 7,
  string: 8,
  array: 9,
};

/** A number is written as uint32 if it is an integer, else as float32. */
export type MetadataValue = boolean | number | string | string[] | Int32Array;

export interface GgufTensor {
  name: string;
  /** In PyTorch's order. */
  shape: number[];
  type: keyof typeof TENSOR_TYPES;
  data: Buffer;
}

export function quantizeQ8(values: Float32Array): Buffer {
  const blockCount = values.length / Q8_BLOCK_LENGTH;
  const data = Buffer.alloc(blockCount * Q8_BLOCK_SIZE);
  for (let index = 0; index < blockCount; index++) {
    const block = values.subarray(
      index * Q8_BLOCK_LENGTH,
      (index + 1) * Q8_BLOCK_LENGTH,
    );
    const scale = Math.max(...block.map(Math.abs)) / 127 || 1;
    data.writeUInt16LE(encodeFloat16(scale), index * Q8_BLOCK_SIZE);
    data.set(
      block.map(value => Math.round(value / scale)),
      index * Q8_BLOCK_SIZE + 2,
    );
  }
  return data;
}

function encodeUint64s(...values: number[]): Buffer {
  return viewBytes(BigUint64Array.from(values, BigInt));
}

function encodeString(text: string): Buffer {
  return Buffer.concat([
    encodeUint64s(Buffer.byteLength(text)),
    Buffer.from(text),
  ]);
}

function encodeValue(value: MetadataValue): Buffer[] {
  if (typeof value === 'boolean') {
    return [encodeInt32s(VALUE_TYPES.bool), Buffer.of(Number(value))];
  }
  if (typeof value === 'number') {
    return Number.isInteger(value)
      ? [encodeInt32s(VALUE_TYPES.uint32, value)]
      : [encodeInt32s(VALUE_TYPES.float32), viewBytes(Float32Array.of(value))];
  }
  if (typeof value === 'string') {
    return [encodeInt32s(VALUE_TYPES.string), encodeString(value)];
  }
  const hasStrings = Array.isArray(value);
  return [
    encodeInt32s(
      VALUE_TYPES.array,
      hasStrings ? VALUE_TYPES.string : VALUE_TYPES.int32,
    ),
    encodeUint64s(value.length),
    hasStrings ? Buffer.concat(value.map(encodeString)) : viewBytes(value),
  ];
}

function createPadding(section: Buffer): Buffer {
  return Buffer.alloc((ALIGNMENT - (section.length % ALIGNMENT)) % ALIGNMENT);
}

export function encodeGguf(
  metadata: Record<string, MetadataValue>,
  tensors: GgufTensor[],
): Buffer[] {
  const entries = Object.entries(metadata);
  const header = [
    Buffer.from('GGUF'),
    encodeInt32s(3),
    encodeUint64s(tensors.length, entries.length),
    ...entries.flatMap(([key, value]) => [
      encodeString(key),
      ...encodeValue(value),
    ]),
  ];
  let offset = 0;
  for (const { name, shape, type, data } of tensors) {
    header.push(
      encodeString(name),
      encodeInt32s(shape.length),
      encodeUint64s(...[...shape].reverse()),
      encodeInt32s(TENSOR_TYPES[type]),
      encodeUint64s(offset),
    );
    offset += data.length + createPadding(data).length;
  }
  return [Buffer.concat(header), ...tensors.map(tensor => tensor.data)].flatMap(
    section => [section, createPadding(section)],
  );
}
