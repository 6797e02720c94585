/** System sheets that record what the app hands them. */
import type {
  Clipboard,
  ExternalFile,
  FilePicker,
  ShareInbox,
  ShareSheet,
} from '../../src/device/sharing';
import type { Unsubscribe } from '../../src/device/subscription';

export class SimulatedFilePicker implements FilePicker {
  /** What the next pick returns. Empty means that the user cancels. */
  nextFiles: ExternalFile[] = [];
  /** Receives the file to save. Null means that the user cancels. */
  onSave: ((path: string) => Promise<void>) | null = null;

  async pickAudioFiles(): Promise<ExternalFile[]> {
    return this.nextFiles.splice(0);
  }

  async pickZipFile(): Promise<ExternalFile | null> {
    return this.nextFiles.shift() ?? null;
  }

  async saveFile(path: string): Promise<boolean> {
    await this.onSave?.(path);
    return this.onSave !== null;
  }
}

export class SimulatedShareSheet implements ShareSheet {
  readonly sharedTexts: { title: string; text: string }[] = [];
  readonly sharedFiles: { path: string; mimeType: string }[] = [];

  async shareText(title: string, text: string): Promise<void> {
    this.sharedTexts.push({ title, text });
  }

  async shareFile(path: string, mimeType: string): Promise<void> {
    this.sharedFiles.push({ path, mimeType });
  }
}

export class SimulatedShareInbox implements ShareInbox {
  private readonly pendingFiles: ExternalFile[] = [];
  private listener: ((files: ExternalFile[]) => void) | null = null;

  addFilesListener(listener: (files: ExternalFile[]) => void): Unsubscribe {
    this.listener = listener;
    this.receiveFiles([]);
    return () => {
      this.listener = null;
    };
  }

  receiveFiles(files: ExternalFile[]): void {
    this.pendingFiles.push(...files);
    if (this.listener && this.pendingFiles.length > 0) {
      this.listener(this.pendingFiles.splice(0));
    }
  }
}

export class SimulatedClipboard implements Clipboard {
  text = '';

  async copyText(text: string): Promise<void> {
    this.text = text;
  }
}
