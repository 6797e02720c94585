/** A note as Markdown with YAML front matter. No text can become a link or HTML. */
import { formatClockTime } from '../i18n/format';
import { getText } from '../i18n/text';
import type { Note } from '../notes/types';
import { formatItem, getOutputPlainText } from '../outputs/output-text';
import type { Output } from '../outputs/types';
import {
  buildSection,
  listNonEmptySegments,
  listOutputSections,
  type NoteDocument,
} from './note-document';

// JSON leaves these literal, but YAML forbids them or reads them as line breaks.
const YAML_UNSAFE_PATTERN = /[\u007F-\u009F\u2028\u2029\uFEFF\uFFFE\uFFFF]/g;

function formatYamlValue(value: string | number | null): string {
  return JSON.stringify(value).replace(
    YAML_UNSAFE_PATTERN,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function renderFrontMatter(note: Note): string {
  const fields = {
    title: note.title,
    created: note.createdAt,
    duration_seconds: Math.round(note.durationSec),
    language: note.language,
    source: note.source,
  };
  const lines = Object.entries(fields).map(
    ([name, value]) => `${name}: ${formatYamlValue(value)}`,
  );
  return ['---', ...lines, '---'].join('\n');
}

/** Keeps paragraphs, lists and emphasis, which generated text may use. */
function escapeGeneratedText(text: string): string {
  return text.replace(/[\\`_[\]<>&#|~$]/g, '\\$&');
}

/** For text that follows other content on its line. */
function escapeInlineText(text: string): string {
  return escapeGeneratedText(text).replace(/\*/g, '\\*').replace(/\s+/g, ' ');
}

function renderOutput(output: Output): string {
  if (output.items.length === 0) {
    return escapeGeneratedText(getOutputPlainText(output));
  }
  const lines = output.items.map(item => {
    const checkbox = item.isDone ? '- [x]' : '- [ ]';
    const marker = output.kind === 'actionItems' ? checkbox : '-';
    // A leading "1." or "-" would start a nested list.
    const text = escapeInlineText(formatItem(item)).replace(
      /^(\d*)([-+.)] )/,
      '$1\\$2',
    );
    return `${marker} ${text} (${formatClockTime(item.startMs)})`;
  });
  return lines.join('\n');
}

export function renderMarkdown(noteDocument: NoteDocument): string {
  const { note, segments, marks } = noteDocument;
  const transcript = listNonEmptySegments(segments)
    .map(
      ({ startMs, text }) =>
        `**${formatClockTime(startMs)}** ${escapeInlineText(text)}`,
    )
    .join('\n\n');
  const blocks = [
    renderFrontMatter(note),
    `# ${escapeInlineText(note.title)}`,
    ...listOutputSections(noteDocument).flatMap(({ heading, output }) =>
      buildSection(`## ${escapeInlineText(heading)}`, renderOutput(output)),
    ),
    ...buildSection(
      `## ${getText('export.heading.marks')}`,
      marks.map(formatClockTime).join(', '),
    ),
    ...buildSection(`## ${getText('export.heading.transcript')}`, transcript),
  ];
  return `${blocks.join('\n\n')}\n`;
}
