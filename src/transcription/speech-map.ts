/** Speech probabilities of a file, detected once in fixed blocks. */
import type { AudioSource } from '../device/transcriber';

export const FRAME_MS = 32;
/** 8.192 s. Only complete blocks are cached, so the file may still be growing. */
export const BLOCK_FRAME_COUNT = 256;

export class SpeechMap {
  private readonly completeBlocks = new Map<number, number[]>();

  constructor(private readonly audio: AudioSource) {}

  /** Returns fewer than BLOCK_FRAME_COUNT frames where the file ends. */
  async getBlock(blockIndex: number): Promise<number[]> {
    const cachedBlock = this.completeBlocks.get(blockIndex);
    if (cachedBlock) {
      return cachedBlock;
    }
    const blockMs = BLOCK_FRAME_COUNT * FRAME_MS;
    const block = await this.audio.detectSpeech({
      startMs: blockIndex * blockMs,
      endMs: (blockIndex + 1) * blockMs,
    });
    if (block.length === BLOCK_FRAME_COUNT) {
      this.completeBlocks.set(blockIndex, block);
    }
    return block;
  }

  discardBlocksBefore(positionMs: number): void {
    for (const blockIndex of this.completeBlocks.keys()) {
      if ((blockIndex + 1) * BLOCK_FRAME_COUNT * FRAME_MS <= positionMs) {
        this.completeBlocks.delete(blockIndex);
      }
    }
  }
}
