import { SECOND_MS } from '../common/units';
import { formatClockTime, formatDate } from '../i18n/format';
import { getText } from '../i18n/text';
import { getOutputPlainText } from '../outputs/output-text';
import {
  buildSection,
  listNonEmptySegments,
  listOutputSections,
  type NoteDocument,
} from './note-document';

export function renderPlainText(noteDocument: NoteDocument): string {
  const { note, segments, marks } = noteDocument;
  const date = formatDate(new Date(note.createdAt), 'full');
  const duration = formatClockTime(note.durationSec * SECOND_MS);
  const transcript = listNonEmptySegments(segments)
    .map(({ startMs, text }) => `[${formatClockTime(startMs)}] ${text}`)
    .join('\n');
  const blocks = [
    `${note.title}\n${date} · ${duration}`,
    ...listOutputSections(noteDocument).flatMap(({ heading, output }) =>
      buildSection(heading, getOutputPlainText(output)),
    ),
    ...buildSection(
      getText('export.heading.marks'),
      marks.map(formatClockTime).join(', '),
    ),
    ...buildSection(getText('export.heading.transcript'), transcript),
  ];
  return `${blocks.join('\n\n')}\n`;
}
