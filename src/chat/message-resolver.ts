/** Resolves stored messages against the notebook as it is now. */
import { getText, localeStore } from '../i18n/text';
import type { SqlExecutor } from '../storage/sql-executor';
import { extractTerms } from '../text/normalizer';
import { detectLanguage } from '../text/stop-words';
import { truncateWords } from '../text/word-count';
import { formatMarker } from './citation-markers';
import type { Citation, Message } from './types';

type MessageRow = Omit<Message, 'citations' | 'language'>;

interface CitationRow extends Omit<Citation, 'isDeleted'> {
  messageId: string;
  language: string | null;
  /** The cited segment and the next, for a 'quote' message. */
  passage: string | null;
}

const MAX_QUOTE_WORD_COUNT = 150;

// A citation names the segment that overlaps its audio range the most. That is
// the original one until the note is transcribed again.
const CITATIONS_SQL = `
  WITH cited AS (
    SELECT messages.id AS messageId, kind, value ->> 'n' AS n,
      value ->> 'noteId' AS noteId, value ->> 'segmentIndex' AS segmentIndex,
      value ->> 'startMs' AS startMs, value ->> 'endMs' AS endMs
    FROM messages, json_each(citations) WHERE conversationId = ?
  ),
  overlaps AS (
    SELECT messageId, kind, n, cited.noteId, segments.[index] AS segmentIndex,
      coalesce(segments.startMs, cited.startMs) AS startMs,
      row_number() OVER (
        PARTITION BY messageId, n
        ORDER BY min(segments.endMs, cited.endMs) - max(segments.startMs, cited.startMs) DESC,
          abs(segments.[index] - cited.segmentIndex)
      ) AS position
    FROM cited LEFT JOIN segments ON segments.noteId = cited.noteId AND (
      segments.startMs = cited.startMs
      OR (segments.startMs < cited.endMs AND segments.endMs > cited.startMs)
    )
  )
  SELECT messageId, n, noteId, title AS noteTitle, language, segmentIndex, startMs,
    CASE kind WHEN 'quote' THEN (
      SELECT trim(group_concat(text, ' ' ORDER BY [index])) FROM segments
      WHERE segments.noteId = overlaps.noteId
        AND [index] BETWEEN segmentIndex AND segmentIndex + 1
    ) END AS passage
  FROM overlaps LEFT JOIN notes ON notes.id = noteId
  WHERE position = 1 ORDER BY n`;

function formatQuote(passage: string): string {
  if (passage === '') {
    return getText('ask.quoteMissing');
  }
  const shortened = truncateWords(passage, MAX_QUOTE_WORD_COUNT);
  return getText('ask.quote', {
    passage: shortened === passage ? passage : `${shortened}…`,
  });
}

/** A quote is never stored, so it cannot outlive its note or an edit. */
function resolveText(
  message: MessageRow,
  citations: readonly CitationRow[],
): string {
  switch (message.kind) {
    case 'noMatch':
      return getText('ask.noMatch');
    case 'quote':
      return `${formatQuote(citations[0]?.passage ?? '')} ${formatMarker(1)}`;
    default:
      return message.text;
  }
}

function parseCitationRow(row: CitationRow): Citation {
  const { n, noteId, noteTitle, segmentIndex, startMs } = row;
  return {
    n,
    noteId,
    noteTitle,
    segmentIndex,
    startMs,
    isDeleted: noteTitle === null,
  };
}

/** Oldest first. */
export async function resolveMessages(
  database: SqlExecutor,
  conversationId: string,
): Promise<Message[]> {
  const messageRows = await database.executeSql<MessageRow>(
    `SELECT id, conversationId, role, kind, text, createdAt FROM messages
     WHERE conversationId = ? ORDER BY messageKey`,
    [conversationId],
  );
  const citationRows = await database.executeSql<CitationRow>(CITATIONS_SQL, [
    conversationId,
  ]);
  const questionLanguages = [
    ...new Set(citationRows.flatMap(row => row.language ?? [])),
    localeStore.getState().language,
  ];
  return messageRows.map(message => {
    const citations = citationRows.filter(row => row.messageId === message.id);
    return {
      ...message,
      text: resolveText(message, citations),
      language:
        message.kind === 'question'
          ? detectLanguage(extractTerms(message.text), questionLanguages)
          : (citations[0]?.language ?? null),
      citations: citations.map(parseCitationRow),
    };
  });
}
