/** Prefix search over titles, segments and outputs. */
import { NoteStore } from '../notes/note-store';
import type { Database } from '../storage/database';
import { locateMatches } from './match-locator';
import { parseSearchQuery, quotePrefix } from './search-query';
import { SLOT_BITS } from './search-rows';
import { buildSnippet } from './snippet-builder';
import type { SearchResult } from './types';

export interface SearchPage {
  limit: number;
  offset: number;
}

const PHRASE_FILTER_SQL = `noteKey IN (
  SELECT rowid >> ${SLOT_BITS} FROM search_index WHERE search_index MATCH ?
)`;

/** A note matches when each typed word starts a word in any part of it. */
export class SearchService {
  private readonly notes: NoteStore;

  constructor(private readonly database: Database) {
    this.notes = new NoteStore(database);
  }

  /** Newest first. A query without a letter or digit matches nothing. */
  async searchNotes(query: string, page: SearchPage): Promise<SearchResult[]> {
    const phrases = parseSearchQuery(query);
    const matches = await this.selectMatches(phrases, page);
    if (matches.length === 0) {
      return [];
    }
    const noteKeys = matches.map(match => match.noteKey);
    const locations = await locateMatches(this.database, noteKeys, phrases);
    const locationsByNote = new Map(
      locations.map(location => [location.noteId, location]),
    );
    const notes = await this.notes.listNotesById(matches.map(({ id }) => id));
    const notesById = new Map(notes.map(note => [note.id, note]));
    return matches.flatMap(({ id }) => {
      const note = notesById.get(id);
      const location = locationsByNote.get(id);
      // A write between the statements may have removed the match.
      if (!note || !location) {
        return [];
      }
      const snippet = buildSnippet(location.text, phrases);
      return [{ note, snippet, target: location.target }];
    });
  }

  /** Every match, newest first. */
  async searchNoteIds(query: string): Promise<string[]> {
    const matches = await this.selectMatches(parseSearchQuery(query), {
      limit: -1,
      offset: 0,
    });
    return matches.map(({ id }) => id);
  }

  private async selectMatches(
    phrases: readonly string[],
    { limit, offset }: SearchPage,
  ): Promise<{ noteKey: number; id: string }[]> {
    if (phrases.length === 0) {
      return [];
    }
    // Scanning in date order stops at the end of the page and needs no sort.
    return this.database.executeSql(
      `SELECT noteKey, id FROM notes INDEXED BY notes_by_date
       WHERE ${phrases.map(() => PHRASE_FILTER_SQL).join(' AND ')}
       ORDER BY createdAt DESC, noteKey DESC LIMIT ? OFFSET ?`,
      [...phrases.map(quotePrefix), limit, offset],
    );
  }
}
