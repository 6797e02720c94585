/** Keeps a reasoning model's thinking out of what the user reads. */

const THINKING_START = '<think>';
const THINKING_END = '</think>';

/** Qwen3 answers directly when its turn starts with an empty think block. */
export const RESPONSE_PREFIX = `${THINKING_START}\n\n${THINKING_END}\n\n`;

/**
 * Returns the trimmed text after the last think block, or null when a block
 * is still open. The opening tag is optional: some chat templates supply it.
 */
export function stripThinking(text: string): string | null {
  const answer = text.split(THINKING_END).at(-1) ?? '';
  return answer.includes(THINKING_START) ? null : answer.trim();
}
