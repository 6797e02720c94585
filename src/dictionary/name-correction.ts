/** Recognizes a transcript edit that respells a name, and repeats it. */
import type { SegmentEdit } from '../notes/transcript-store';
import { tokenizeText } from '../text/normalizer';

export interface NameCorrection {
  /** The words that the transcriber wrote. */
  heardText: string;
  /** The user's spelling. */
  term: string;
}

export function detectNameCorrection(
  textBefore: string,
  textAfter: string,
): NameCorrection | null {
  const [before = [], after = []] = [textBefore, textAfter].map(text =>
    tokenizeText(text).map(token => text.slice(token.start, token.end)),
  );
  const heardText = before.filter(word => !after.includes(word)).join(' ');
  const term = after.filter(word => !before.includes(word)).join(' ');
  return heardText !== '' && /^\p{Lu}/u.test(term) ? { heardText, term } : null;
}

/** Returns an edit for each segment that still contains the misheard name. */
export function buildCorrectionEdits(
  segments: readonly SegmentEdit[],
  correction: NameCorrection,
): SegmentEdit[] {
  return segments
    .filter(({ text }) => text.includes(correction.heardText))
    .map(({ index, text }) => ({
      index,
      text: text.split(correction.heardText).join(correction.term),
    }));
}
