/** The user's names and terms. */
import { AppError, FieldError } from '../common/app-error';
import { createId, getTimestamp } from '../common/records';
import type { Database } from '../storage/database';
import { insertRows, type SqlExecutor } from '../storage/sql-executor';
import { foldText } from '../text/normalizer';
import {
  getUniqueKey,
  MAX_TERM_COUNT,
  parseTermInput,
  type TermInput,
} from './term-input';
import type { DictionaryTerm } from './types';

const TERM_COLUMNS = 'id, term, soundsLike, createdAt';

export function selectTerms(executor: SqlExecutor): Promise<DictionaryTerm[]> {
  return executor.executeSql(`SELECT ${TERM_COLUMNS} FROM dictionary_terms`);
}

export function insertTerms(
  executor: SqlExecutor,
  terms: readonly DictionaryTerm[],
): Promise<void> {
  return insertRows(
    executor,
    'dictionary_terms',
    terms.map(entry => ({ ...entry, uniqueKey: getUniqueKey(entry.term) })),
  );
}

async function assertUniqueTerm(
  executor: SqlExecutor,
  termId: string,
  term: string,
): Promise<void> {
  const duplicates = await executor.executeSql(
    'SELECT id FROM dictionary_terms WHERE uniqueKey = ? AND id <> ?',
    [getUniqueKey(term), termId],
  );
  if (duplicates.length > 0) {
    throw new FieldError('term', 'dictionary.error.duplicate');
  }
}

async function assertBelowTermLimit(executor: SqlExecutor): Promise<void> {
  const [row] = await executor.executeSql<{ termCount: number }>(
    'SELECT count(*) AS termCount FROM dictionary_terms',
  );
  if ((row?.termCount ?? 0) >= MAX_TERM_COUNT) {
    throw new FieldError('term', 'dictionary.error.full', {
      limit: MAX_TERM_COUNT,
    });
  }
}

export class DictionaryStore {
  constructor(private readonly database: Database) {}

  /** Alphabetical, ignoring case and accents. */
  async listTerms(): Promise<DictionaryTerm[]> {
    const terms = await selectTerms(this.database);
    return terms
      .map(entry => ({ entry, sortKey: foldText(entry.term) }))
      .sort((left, right) =>
        left.sortKey < right.sortKey
          ? -1
          : Number(left.sortKey > right.sortKey),
      )
      .map(({ entry }) => entry);
  }

  async addTerm(input: TermInput): Promise<DictionaryTerm> {
    const entry = {
      id: createId(),
      ...parseTermInput(input),
      createdAt: getTimestamp(),
    };
    await this.database.runTransaction([['dictionary']], async transaction => {
      await assertUniqueTerm(transaction, entry.id, entry.term);
      await assertBelowTermLimit(transaction);
      await insertTerms(transaction, [entry]);
    });
    return entry;
  }

  async updateTerm(termId: string, input: TermInput): Promise<DictionaryTerm> {
    const { term, soundsLike } = parseTermInput(input);
    return this.database.runTransaction([['dictionary']], async transaction => {
      await assertUniqueTerm(transaction, termId, term);
      const [entry] = await transaction.executeSql<DictionaryTerm>(
        `UPDATE dictionary_terms SET term = ?, uniqueKey = ?, soundsLike = ?
         WHERE id = ? RETURNING ${TERM_COLUMNS}`,
        [term, getUniqueKey(term), soundsLike, termId],
      );
      if (!entry) {
        throw new AppError('dictionary.error.termMissing');
      }
      return entry;
    });
  }

  async deleteTerm(termId: string): Promise<void> {
    await this.database.runErasingTransaction([['dictionary']], transaction =>
      transaction.executeSql('DELETE FROM dictionary_terms WHERE id = ?', [
        termId,
      ]),
    );
  }
}
