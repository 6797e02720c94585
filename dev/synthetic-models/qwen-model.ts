/** Synthetic Qwen3 model files. They do real work but understand nothing. */
import { encodeGguf } from './gguf';
import { writeCachedModel } from './model-cache';
import { createVocabulary } from './qwen-vocabulary';
import type { Piece } from './qwen-vocabulary';
import { createQwenTensors } from './qwen-weights';
import type { QwenShape } from './qwen-weights';
import { linkTokens } from './token-chain';

const SHAPES = {
  minimal: {
    stateSize: 256,
    layerCount: 2,
    feedForwardSize: 256,
    headCount: 4,
    keyValueHeadCount: 2,
    headSize: 64,
    vocabularySize: 1024,
  },
  '0.6b': {
    stateSize: 1024,
    layerCount: 28,
    feedForwardSize: 3072,
    headCount: 16,
    keyValueHeadCount: 8,
    headSize: 128,
    vocabularySize: 151936,
  },
} satisfies Record<string, QwenShape>;

export interface QwenOptions {
  shape: keyof typeof SHAPES;
  /**
   * The response to any prompt that ends in a line feed, one token per piece.
   * Pieces must differ from each other and from a lone line feed. Without a
   * script, the response is pseudo-random.
   */
  script?: Piece[];
  /** Each word of this text gets one token. Other text takes one per byte. */
  vocabularyText?: string;
}

function encodeModel({
  shape: shapeName,
  script,
  vocabularyText = '',
}: QwenOptions): Buffer[] {
  const shape = SHAPES[shapeName];
  const words = vocabularyText.match(/ ?\p{L}+/gu) ?? [];
  const vocabulary = createVocabulary(
    [...(script ?? []), ...words],
    shape.vocabularySize,
  );
  const links =
    script &&
    linkTokens([
      ...['\n', ...script].map(vocabulary.getToken),
      vocabulary.endToken,
    ]);
  return encodeGguf(
    {
      'general.architecture': 'qwen3',
      'general.name': `Synthetic Qwen3 ${shapeName}`,
      'qwen3.context_length': 40960,
      'qwen3.block_count': shape.layerCount,
      'qwen3.embedding_length': shape.stateSize,
      'qwen3.feed_forward_length': shape.feedForwardSize,
      'qwen3.attention.head_count': shape.headCount,
      'qwen3.attention.head_count_kv': shape.keyValueHeadCount,
      'qwen3.attention.key_length': shape.headSize,
      'qwen3.attention.value_length': shape.headSize,
      'qwen3.attention.layer_norm_rms_epsilon': 1e-6,
      ...vocabulary.metadata,
    },
    createQwenTensors({ ...shape, vocabularySize: vocabulary.size }, links),
  );
}

/** Returns the path of a Q8_0 GGUF file. */
export function writeQwenModel(options: QwenOptions): Promise<string> {
  return writeCachedModel('gguf', options, () => encodeModel(options));
}
