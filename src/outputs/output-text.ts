/** The readable form of each kind of result. */
import { getText } from '../i18n/text';
import type { Output, OutputContent, OutputItem, RewritePiece } from './types';

/** Returns the item's text, then any owner and date that it does not state. */
export function formatItem({ text, owner, date }: OutputItem): string {
  const details = [owner, date].filter(
    detail => detail !== null && !text.includes(detail),
  );
  return details.length > 0 ? `${text} (${details.join(', ')})` : text;
}

export function buildTextContent(text: string): OutputContent {
  return { text, items: [], pieces: [] };
}

export function buildListContent(items: OutputItem[]): OutputContent {
  const text = items.map(item => `- ${formatItem(item)}`).join('\n');
  return { text, items, pieces: [] };
}

export function buildRewriteContent(pieces: RewritePiece[]): OutputContent {
  const text = pieces.map(piece => piece.text).join('\n\n');
  return { text, items: [], pieces };
}

/** Text for Copy and Share. 'speech' omits the bullets, which voices read out. */
export function getOutputPlainText(
  output: Output,
  purpose: 'display' | 'speech' = 'display',
): string {
  const { kind, items, hasResult, text } = output;
  if (items.length === 0) {
    return kind === 'actionItems' && hasResult
      ? getText('output.noActionItems')
      : text;
  }
  const lines = items.map(item => {
    const checkbox = item.isDone ? '☑' : '☐';
    const bullet = kind === 'actionItems' ? checkbox : '•';
    return purpose === 'speech'
      ? formatItem(item)
      : `${bullet} ${formatItem(item)}`;
  });
  return lines.join('\n');
}
