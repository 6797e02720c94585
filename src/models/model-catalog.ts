/**
 * The shipped models, each from its publisher's own host. A URL, its size and
 * its hash belong together: other hosts serve different files under these names.
 */
import type { ModelCatalog } from '../device/model-catalog';

export const MODEL_CATALOG: ModelCatalog = [
  {
    id: 'light',
    stt: {
      displayName: 'Whisper base',
      license: 'MIT',
      fileName: 'base.pt',
      url: 'https://openaipublic.azureedge.net/main/whisper/models/ed3a0b6b1c0edf879ad9b11b1af5a0e6ab5db9205f891f668f8b0e6c6326e34e/base.pt',
      sizeBytes: 145_262_807,
      sha256:
        'ed3a0b6b1c0edf879ad9b11b1af5a0e6ab5db9205f891f668f8b0e6c6326e34e',
    },
    llm: {
      displayName: 'Qwen3 0.6B',
      license: 'Apache-2.0',
      fileName: 'Qwen3-0.6B-Q8_0.gguf',
      url: 'https://modelscope.cn/models/Qwen/Qwen3-0.6B-GGUF/resolve/6abe20cd0aed577f4d0b267935868ecae190aee9/Qwen3-0.6B-Q8_0.gguf',
      sizeBytes: 639_446_688,
      sha256:
        '9465e63a22add5354d9bb4b99e90117043c7124007664907259bd16d043bb031',
    },
  },
  {
    id: 'standard',
    stt: {
      displayName: 'Whisper small',
      license: 'MIT',
      fileName: 'small.pt',
      url: 'https://openaipublic.azureedge.net/main/whisper/models/9ecf779972d90ba49c06d968637d720dd632c55bbf19d441fb42bf17a411e794/small.pt',
      sizeBytes: 483_617_219,
      sha256:
        '9ecf779972d90ba49c06d968637d720dd632c55bbf19d441fb42bf17a411e794',
    },
    llm: {
      displayName: 'Qwen3 1.7B',
      license: 'Apache-2.0',
      fileName: 'Qwen3-1.7B-Q8_0.gguf',
      url: 'https://modelscope.cn/models/Qwen/Qwen3-1.7B-GGUF/resolve/dc80e1956e7551cd4aa5309c914e767b69188639/Qwen3-1.7B-Q8_0.gguf',
      sizeBytes: 1_834_426_016,
      sha256:
        '061b54daade076b5d3362dac252678d17da8c68f07560be70818cace6590cb1a',
    },
  },
];
