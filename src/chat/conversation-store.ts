/** Reads and writes conversations and their messages. */
import { AppError } from '../common/app-error';
import { createId, getTimestamp } from '../common/records';
import { MAX_TITLE_LENGTH, parseTitle } from '../notes/title';
import type { ChangeKey, Database } from '../storage/database';
import { insertRows, type SqlExecutor } from '../storage/sql-executor';
import { resolveMessages } from './message-resolver';
import type { Conversation, Message, MessageContent } from './types';

function getChangeKeys(conversationId: string): ChangeKey[] {
  return [['conversations'], ['messages', conversationId]];
}

async function insertMessage(
  transaction: SqlExecutor,
  conversationId: string,
  { kind, text, citations }: MessageContent,
): Promise<void> {
  const role = kind === 'question' ? 'user' : 'assistant';
  const insertedRows = await transaction.executeSql(
    `INSERT INTO messages (id, conversationId, role, kind, text, citations, createdAt)
     SELECT ?, id, ?, ?, ?, ?, ? FROM conversations WHERE id = ? RETURNING id`,
    [
      createId(),
      role,
      kind,
      text,
      JSON.stringify(citations),
      getTimestamp(),
      conversationId,
    ],
  );
  if (insertedRows.length === 0) {
    throw new AppError('error.conversationMissing');
  }
}

export class ConversationStore {
  constructor(private readonly database: Database) {}

  /** Ordered by latest message, most recent first. */
  listConversations(): Promise<Conversation[]> {
    return this.database.executeSql<Conversation>(
      `SELECT conversations.*, messages.createdAt AS updatedAt
       FROM conversations CROSS JOIN messages ON messageKey = (
         SELECT max(messageKey) FROM messages WHERE conversationId = conversations.id
       )
       ORDER BY messageKey DESC`,
    );
  }

  /** Oldest first. The result also depends on the 'notes' change topic. */
  listMessages(conversationId: string): Promise<Message[]> {
    return resolveMessages(this.database, conversationId);
  }

  /** Saves the first message, which is also the title. */
  createConversation(
    conversationId: string,
    message: MessageContent,
  ): Promise<void> {
    const title = parseTitle(
      [...message.text].slice(0, MAX_TITLE_LENGTH).join(''),
    );
    return this.database.runTransaction(
      getChangeKeys(conversationId),
      async transaction => {
        await insertRows(transaction, 'conversations', [
          { id: conversationId, title, createdAt: getTimestamp() },
        ]);
        await insertMessage(transaction, conversationId, message);
      },
    );
  }

  addMessage(conversationId: string, message: MessageContent): Promise<void> {
    return this.database.runTransaction(
      getChangeKeys(conversationId),
      transaction => insertMessage(transaction, conversationId, message),
    );
  }

  async renameConversation(
    conversationId: string,
    input: string,
  ): Promise<void> {
    const title = parseTitle(input);
    const updatedRows = await this.database.runTransaction(
      [['conversations']],
      transaction =>
        transaction.executeSql(
          'UPDATE conversations SET title = ? WHERE id = ? RETURNING id',
          [title, conversationId],
        ),
    );
    if (updatedRows.length === 0) {
      throw new AppError('error.conversationMissing');
    }
  }

  async deleteConversation(conversationId: string): Promise<void> {
    await this.database.runErasingTransaction(
      getChangeKeys(conversationId),
      transaction =>
        transaction.executeSql('DELETE FROM conversations WHERE id = ?', [
          conversationId,
        ]),
    );
  }
}
