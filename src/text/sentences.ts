/** Sentence boundaries. Hermes has no Intl.Segmenter. */

const CLOSING_MARKS = `["'”“’»«)\\]」』）]*`;
const BOUNDARY_PATTERN = new RegExp(
  `[.!?…؟।۔]+${CLOSING_MARKS}\\s+|[。！？]+[”’」』）]*\\s*|\\n\\s*`,
  'g',
);
const ENDING_PATTERN = new RegExp(`[.!?…؟।۔。！？]${CLOSING_MARKS}\\s*$`);

// An initial or title ("J. Smith", "Dr. Osei"), or a German ordinal ("am 3. Mai").
const ABBREVIATION_PATTERN =
  /(?:^|[\s.(])(?:[A-Za-zА-Я]|Mrs?|Ms|Dr|Prof|St|Sra?|Mme|Hr|Fr|Nr|vs|ca|bzw|(?:[Aa]m|[Dd]e[rnm]|[vz][ou]m|[Ii]m) \d{1,2})\. $/;
const ABBREVIATION_LOOKBACK = 12;

/** Splits `text` into trimmed sentences. The last one may be incomplete. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const boundary of text.matchAll(BOUNDARY_PATTERN)) {
    const end = boundary.index + boundary[0].length;
    const tail = text.slice(Math.max(0, end - ABBREVIATION_LOOKBACK), end);
    if (!ABBREVIATION_PATTERN.test(tail)) {
      sentences.push(text.slice(start, end).trim());
      start = end;
    }
  }
  sentences.push(text.slice(start).trim());
  return sentences.filter(sentence => sentence !== '');
}

export function isCompleteSentence(text: string): boolean {
  return ENDING_PATTERN.test(text);
}

/** Joins with spaces, except after full-width punctuation. */
export function joinSentences(sentences: readonly string[]): string {
  return sentences.join(' ').replace(/([。！？，、][”’」』）]*) /g, '$1');
}
