/** Renders a note and hands it to the system's share sheet. */
import type { Device } from '../device/device';
import { MarkStore } from '../notes/mark-store';
import { NoteStore } from '../notes/note-store';
import { TranscriptStore } from '../notes/transcript-store';
import { CustomPromptStore } from '../outputs/custom-prompt-store';
import { OutputStore } from '../outputs/output-store';
import type { Database } from '../storage/database';
import { buildFileName } from './file-name';
import { renderMarkdown } from './markdown-renderer';
import type { NoteDocument } from './note-document';
import { renderSrt, renderVtt } from './subtitle-renderer';
import { renderPlainText } from './text-renderer';

export const EXPORT_FORMATS = ['txt', 'md', 'srt', 'vtt'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** An Android intent holds its text twice, as UTF-16, in a shared 1 MB buffer. */
export const MAX_SHARED_TEXT_LENGTH = 50_000;

interface FormatDefinition {
  mimeType: string;
  renderDocument(noteDocument: NoteDocument): string;
}

const FORMAT_DEFINITIONS: Record<ExportFormat, FormatDefinition> = {
  txt: { mimeType: 'text/plain', renderDocument: renderPlainText },
  md: { mimeType: 'text/markdown', renderDocument: renderMarkdown },
  srt: { mimeType: 'application/x-subrip', renderDocument: renderSrt },
  vtt: { mimeType: 'text/vtt', renderDocument: renderVtt },
};

export interface ExportServiceConfig {
  device: Pick<Device, 'fileSystem' | 'shareSheet'>;
  database: Database;
}

export class ExportService {
  constructor(private readonly config: ExportServiceConfig) {}

  async renderNote(noteId: string, format: ExportFormat): Promise<string> {
    return FORMAT_DEFINITIONS[format].renderDocument(
      await this.loadDocument(noteId),
    );
  }

  async shareNoteAsFile(noteId: string, format: ExportFormat): Promise<void> {
    await this.shareDocumentAsFile(await this.loadDocument(noteId), format);
  }

  /** Shares a text file instead when the note is too long for an intent. */
  async shareNoteAsText(noteId: string): Promise<void> {
    const noteDocument = await this.loadDocument(noteId);
    const text = renderPlainText(noteDocument);
    if (text.length > MAX_SHARED_TEXT_LENGTH) {
      await this.shareDocumentAsFile(noteDocument, 'txt');
    } else {
      await this.config.device.shareSheet.shareText(
        noteDocument.note.title,
        text,
      );
    }
  }

  removeExportedFiles(noteId: string): Promise<void> {
    return this.config.device.fileSystem.removePath(
      this.getExportDirectory(noteId),
    );
  }

  private getExportDirectory(noteId: string): string {
    return `${this.config.device.fileSystem.cacheDirectory}/export-${noteId}`;
  }

  private async loadDocument(noteId: string): Promise<NoteDocument> {
    const { database } = this.config;
    return {
      note: await new NoteStore(database).getNote(noteId),
      segments: await new TranscriptStore(database).listSegments(noteId),
      marks: await new MarkStore(database).listMarks(noteId),
      outputs: await new OutputStore(database).listOutputs(noteId),
      customPrompts: await new CustomPromptStore(database).listPrompts(),
    };
  }

  /** The receiver may read after the sheet closes, so the file stays cached. */
  private async shareDocumentAsFile(
    noteDocument: NoteDocument,
    format: ExportFormat,
  ): Promise<void> {
    const { fileSystem, shareSheet } = this.config.device;
    const { mimeType, renderDocument } = FORMAT_DEFINITIONS[format];
    const text = renderDocument(noteDocument);
    const directory = this.getExportDirectory(noteDocument.note.id);
    const path = `${directory}/${buildFileName(noteDocument.note.title, format)}`;
    await fileSystem.createDirectory(directory);
    await fileSystem.writeText(path, text);
    await shareSheet.shareFile(path, mimeType);
  }
}
