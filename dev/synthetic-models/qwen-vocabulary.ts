/** A byte-level BPE vocabulary of our own, with Qwen3's kinds of special token. */
import type { MetadataValue } from './gguf';

const END_TOKEN_TEXT = '<|im_end|>';
const CONTROL_TOKENS = ['<|endoftext|>', '<|im_start|>', END_TOKEN_TEXT];
const USER_DEFINED_TOKENS = ['<think>', '</think>'];
const TOKEN_TYPES = { normal: 1, control: 3, userDefined: 4 };

const CHAT_TEMPLATE =
  '{% for message in messages %}' +
  "{{ '<|im_start|>' + message.role + '\\n' + message.content + '<|im_end|>\\n' }}" +
  '{% endfor %}' +
  "{% if add_generation_prompt %}{{ '<|im_start|>assistant\\n' }}{% endif %}";

/** Text, or raw bytes that need not be valid UTF-8. */
export type Piece = string | number[];

export interface Vocabulary {
  size: number;
  endToken: number;
  metadata: Record<string, MetadataValue>;
  getToken(piece: Piece): number;
}

/** GPT-2's printable character for each byte value. */
function createByteAlphabet(): string[] {
  let nextCodePoint = 256;
  return Array.from({ length: 256 }, (_, byte) => {
    const isPrintable =
      (byte > 0x20 && byte < 0x7f) || (byte > 0xa0 && byte !== 0xad);
    return String.fromCodePoint(isPrintable ? byte : nextCodePoint++);
  });
}

const BYTE_ALPHABET = createByteAlphabet();

function encodePiece(piece: Piece): string {
  return Array.from(Buffer.from(piece), byte => BYTE_ALPHABET[byte]).join('');
}

function getTokenType(text: string): number {
  if (CONTROL_TOKENS.includes(text)) {
    return TOKEN_TYPES.control;
  }
  return USER_DEFINED_TOKENS.includes(text)
    ? TOKEN_TYPES.userDefined
    : TOKEN_TYPES.normal;
}

/** Each of `pieces` gets a token. Filler words pad to `minimumSize`. */
export function createVocabulary(
  pieces: Piece[],
  minimumSize: number,
): Vocabulary {
  const texts = new Set([
    ...BYTE_ALPHABET,
    ...CONTROL_TOKENS,
    ...USER_DEFINED_TOKENS,
  ]);
  const merges: string[] = [];
  // Words after a space get the best ranks, so no other merge splits them.
  const hasSpace = (text: string): number =>
    Number(text.startsWith(encodePiece(' ')));
  for (const text of pieces
    .map(encodePiece)
    .sort((left, right) => hasSpace(right) - hasSpace(left))) {
    for (let length = 2; length <= text.length; length++) {
      const prefix = text.slice(0, length);
      if (!texts.has(prefix)) {
        texts.add(prefix);
        merges.push(`${prefix.slice(0, -1)} ${prefix.slice(-1)}`);
      }
    }
  }
  for (let index = 0; texts.size < minimumSize; index++) {
    texts.add(encodePiece(` w${index.toString(36)}`));
  }

  const tokens = [...texts];
  const endToken = tokens.indexOf(END_TOKEN_TEXT);
  return {
    size: tokens.length,
    endToken,
    getToken: piece => tokens.indexOf(encodePiece(piece)),
    metadata: {
      'tokenizer.ggml.model': 'gpt2',
      'tokenizer.ggml.pre': 'qwen2',
      'tokenizer.ggml.tokens': tokens,
      'tokenizer.ggml.token_type': Int32Array.from(tokens, getTokenType),
      'tokenizer.ggml.merges': merges,
      'tokenizer.ggml.bos_token_id': BYTE_ALPHABET.length,
      'tokenizer.ggml.eos_token_id': endToken,
      'tokenizer.ggml.add_bos_token': false,
      'tokenizer.chat_template': CHAT_TEMPLATE,
    },
  };
}
