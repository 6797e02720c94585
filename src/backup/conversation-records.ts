/** Reads a whole conversation from the database, and merges one into it. */
import { insertRows, type SqlExecutor } from '../storage/sql-executor';
import {
  conversationRecordSchema,
  type ConversationRecord,
} from './record-schemas';

/** Returns null when the conversation was deleted. */
export async function readConversationRecord(
  transaction: SqlExecutor,
  conversationId: string,
): Promise<ConversationRecord | null> {
  const [conversation] = await transaction.executeSql<object>(
    'SELECT * FROM conversations WHERE id = ?',
    [conversationId],
  );
  if (!conversation) {
    return null;
  }
  const rows = await transaction.executeSql<{ citations: string }>(
    'SELECT * FROM messages WHERE conversationId = ? ORDER BY messageKey',
    [conversationId],
  );
  return conversationRecordSchema.parse({
    ...conversation,
    messages: rows.map(row => ({
      ...row,
      citations: JSON.parse(row.citations),
    })),
  });
}

/** Appends the missing messages. Returns false when there were none. */
export async function mergeConversationRecord(
  transaction: SqlExecutor,
  { id, title, createdAt, messages }: ConversationRecord,
): Promise<boolean> {
  await transaction.executeSql(
    'INSERT OR IGNORE INTO conversations (id, title, createdAt) VALUES (?, ?, ?)',
    [id, title, createdAt],
  );
  const localRows = await transaction.executeSql<{ id: string }>(
    'SELECT id FROM messages WHERE conversationId = ?',
    [id],
  );
  const localIds = new Set(localRows.map(row => row.id));
  const missingRows = messages
    .filter(message => !localIds.has(message.id))
    .map(message => ({
      ...message,
      conversationId: id,
      citations: JSON.stringify(message.citations),
    }));
  await insertRows(transaction, 'messages', missingRows);
  return missingRows.length > 0;
}
