/** Encodes Whisper tensors as the f16 model file that whisper-cli loads. */
import { readFileSync } from 'node:fs';
import {
  GGML_MAGIC,
  decodeFloat16,
  encodeInt32s,
  encodeTensor,
  viewBytes,
} from '../../modules/model-runtime/scripts/ggml-format';
import { VOCABULARY_PATH } from '../../modules/model-runtime/scripts/source-packages';
import { MEL_BAND_COUNT } from './whisper-weights';
import type { HalfTensor } from './whisper-weights';

const FILE_TYPE_F16 = 1;
const BIN_COUNT = 201;
const BIN_WIDTH_HZ = 40;

/** Slaney's scale is linear up to 1000 Hz (15 mel), then logarithmic. */
function computeEdgeHz(edgeIndex: number): number {
  const logStep = Math.log(6.4) / 27;
  const mel = ((15 + Math.log(8) / logStep) * edgeIndex) / (MEL_BAND_COUNT + 1);
  return 1000 * (mel < 15 ? mel / 15 : Math.exp(logStep * (mel - 15)));
}

function computeMelFilters(): Float32Array {
  return Float32Array.from(
    { length: MEL_BAND_COUNT * BIN_COUNT },
    (_, index) => {
      const band = Math.floor(index / BIN_COUNT);
      const binHz = (index % BIN_COUNT) * BIN_WIDTH_HZ;
      const lowHz = computeEdgeHz(band);
      const centerHz = computeEdgeHz(band + 1);
      const highHz = computeEdgeHz(band + 2);
      const rising = (binHz - lowHz) / (centerHz - lowHz);
      const falling = (highHz - binHz) / (highHz - centerHz);
      return (Math.max(0, Math.min(rising, falling)) * 2) / (highHz - lowHz);
    },
  );
}

export function* encodeGgmlModel(
  dimensions: Record<string, number>,
  tensors: HalfTensor[],
): Iterable<Buffer> {
  yield encodeInt32s(GGML_MAGIC, ...Object.values(dimensions), FILE_TYPE_F16);
  yield encodeInt32s(MEL_BAND_COUNT, BIN_COUNT);
  yield viewBytes(computeMelFilters());
  yield readFileSync(VOCABULARY_PATH);
  for (const { name, shape, values } of tensors) {
    const isFloat32 =
      shape.length === 1 || name.endsWith('positional_embedding');
    const isConvolutionBias = /conv\d\.bias$/.test(name);
    yield encodeTensor(
      name,
      isConvolutionBias ? [...shape, 1] : shape,
      isFloat32 ? new Float32Array(values).map(decodeFloat16) : values,
    );
  }
}
