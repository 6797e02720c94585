/** A transcript as SubRip or WebVTT, with one cue for each segment. */
import { AppError } from '../common/app-error';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../common/units';
import type { SegmentContent } from '../notes/types';
import { listNonEmptySegments, type NoteDocument } from './note-document';

type Transcript = Pick<NoteDocument, 'segments'>;

const WORD_JOINER = '\u2060';
/** The start of a tag, of a style override or escape, or of a timing arrow. */
const SRT_MARKUP_PATTERN =
  /<(?=[^<]*>)|\{(?=\\|\w:)|\\(?=[Nnh])|\d *--(?=> *[-+]?\d)/g;

function padNumber(value: number, digitCount: number): string {
  return String(Math.floor(value)).padStart(digitCount, '0');
}

function formatCueTime(timeMs: number, decimalSeparator: string): string {
  const clockTime = [
    timeMs / HOUR_MS,
    (timeMs % HOUR_MS) / MINUTE_MS,
    (timeMs % MINUTE_MS) / SECOND_MS,
  ]
    .map(value => padNumber(value, 2))
    .join(':');
  return clockTime + decimalSeparator + padNumber(timeMs % SECOND_MS, 3);
}

/** SubRip has no escapes, so an invisible character interrupts the markup. */
function escapeSrtText(text: string): string {
  return text.replace(SRT_MARKUP_PATTERN, `$&${WORD_JOINER}`);
}

function escapeVttText(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

function renderCues(
  segments: readonly SegmentContent[],
  decimalSeparator: string,
  escapeText: (text: string) => string,
): string {
  const cues = listNonEmptySegments(segments).map(
    ({ startMs, endMs, text }, index) => {
      const timing = [startMs, endMs]
        .map(timeMs => formatCueTime(timeMs, decimalSeparator))
        .join(' --> ');
      // A blank line would end the cue.
      const cueText = text.trim().replace(/\s*[\r\n]\s*/g, '\n');
      return `${index + 1}\n${timing}\n${escapeText(cueText)}\n\n`;
    },
  );
  if (cues.length === 0) {
    throw new AppError('export.error.noTranscript');
  }
  return cues.join('');
}

export function renderSrt({ segments }: Transcript): string {
  return renderCues(segments, ',', escapeSrtText);
}

export function renderVtt({ segments }: Transcript): string {
  return `WEBVTT\n\n${renderCues(segments, '.', escapeVttText)}`;
}
