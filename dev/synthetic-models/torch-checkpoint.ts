/** Encodes tensors in the format of OpenAI's Whisper checkpoints. */
import {
  decodeFloat16,
  encodeInt32s,
  viewBytes,
} from '../../modules/model-runtime/scripts/ggml-format';
import { encodeStoredZip } from './stored-zip';
import { countElements } from './whisper-weights';
import type { HalfTensor } from './whisper-weights';

/** Different encodings of the same values. */
export interface StorageOptions {
  useFloat32?: boolean;
  /** Stores matrices column by column. */
  isTransposed?: boolean;
  /** Unused elements before each tensor. */
  storageOffset?: number;
}

// Pickle protocol 2 as latin1 strings. Each other character is an opcode.
const formatInt32 = (value: number): string =>
  encodeInt32s(value).toString('latin1');
const pickleInteger = (value: number): string => `J${formatInt32(value)}`;
const pickleString = (text: string): string =>
  `X${formatInt32(text.length)}${text}`;
const pickleTuple = (items: string[]): string => `(${items.join('')}t`;
const pickleGlobal = (module: string, name: string): string =>
  `c${module}\n${name}\n`;
const pickleCall = (callable: string, args: string[]): string =>
  `${callable}${pickleTuple(args)}R`;
const picklePersistentId = (items: string[]): string =>
  `${pickleTuple(items)}Q`;
const pickleDictionary = (entries: [string, string][]): string =>
  `}(${entries.map(([key, value]) => pickleString(key) + value).join('')}u`;
const PICKLED_FALSE = '\x89';

function pickleTensor(
  { shape, values }: HalfTensor,
  key: number,
  options: StorageOptions,
): string {
  const { useFloat32, isTransposed, storageOffset = 0 } = options;
  const strides = shape.map((_, axis) =>
    countElements(
      isTransposed && shape.length === 2
        ? shape.slice(0, axis)
        : shape.slice(axis + 1),
    ),
  );
  return pickleCall(pickleGlobal('torch._utils', '_rebuild_tensor_v2'), [
    picklePersistentId([
      pickleString('storage'),
      pickleGlobal('torch', useFloat32 ? 'FloatStorage' : 'HalfStorage'),
      pickleString(String(key)),
      pickleString('cpu'),
      pickleInteger(storageOffset + values.length),
    ]),
    pickleInteger(storageOffset),
    pickleTuple(shape.map(pickleInteger)),
    pickleTuple(strides.map(pickleInteger)),
    PICKLED_FALSE,
    pickleCall(pickleGlobal('collections', 'OrderedDict'), []),
  ]);
}

function transposeMatrix({ shape, values }: HalfTensor): Uint16Array {
  const [rowCount = 1, columnCount = 1] = shape;
  return values.map(
    (_, index) =>
      values[(index % rowCount) * columnCount + Math.floor(index / rowCount)]!,
  );
}

function encodeStorage(tensor: HalfTensor, options: StorageOptions): Buffer {
  const { useFloat32, isTransposed, storageOffset = 0 } = options;
  const halves = new Uint16Array(storageOffset + tensor.values.length);
  halves.set(
    isTransposed && tensor.shape.length === 2
      ? transposeMatrix(tensor)
      : tensor.values,
    storageOffset,
  );
  return viewBytes(
    useFloat32 ? new Float32Array(halves).map(decodeFloat16) : halves,
  );
}

export function encodeCheckpoint(
  dimensions: Record<string, number>,
  tensors: HalfTensor[],
  options: StorageOptions,
): Iterable<Buffer> {
  const root = pickleDictionary([
    [
      'dims',
      pickleDictionary(
        Object.entries(dimensions).map(([name, size]) => [
          name,
          pickleInteger(size),
        ]),
      ),
    ],
    [
      'model_state_dict',
      pickleDictionary(
        tensors.map((tensor, key) => [
          tensor.name,
          pickleTensor(tensor, key, options),
        ]),
      ),
    ],
  ]);
  return encodeStoredZip([
    {
      name: 'archive/data.pkl',
      data: Buffer.from(`\x80\x02${root}.`, 'latin1'),
    },
    ...tensors.map((tensor, key) => ({
      name: `archive/data/${key}`,
      data: encodeStorage(tensor, options),
    })),
    { name: 'archive/version', data: Buffer.from('3\n') },
  ]);
}
