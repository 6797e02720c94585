/**
 * Makes a transformer emit a fixed token sequence.
 *
 * Each link is one unit of the first MLP. The unit activates when the residual
 * stream resembles its trigger token's embedding, and then adds the embedding
 * of the next token. Random embeddings are nearly orthogonal, so no other token
 * activates it. A token can have only one successor.
 */

/** A unit's pre-activation is `MATCH_GAIN * (cosine - MATCH_THRESHOLD)`. */
export const MATCH_GAIN = 20;
export const MATCH_THRESHOLD = 0.7;
/** Makes the added embedding four times as long as the trigger's. */
export const OUTPUT_GAIN = 4 / (MATCH_GAIN * (1 - MATCH_THRESHOLD));
/** Scales the other sublayers' outputs, so they barely disturb the chain. */
export const RESIDUAL_GAIN = 0.05;

export interface ChainLink {
  trigger: number;
  successor: number;
  /** Of two links with one trigger, the stronger gives the likelier token. */
  strength: number;
}

export function linkTokens(tokens: number[]): ChainLink[] {
  const triggers = tokens.slice(0, -1);
  if (new Set(triggers).size < triggers.length) {
    throw new Error('A script must not repeat a token');
  }
  return triggers.map((trigger, index) => ({
    trigger,
    successor: tokens[index + 1]!,
    strength: 1,
  }));
}
