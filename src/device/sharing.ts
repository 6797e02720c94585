/** The system sheets through which the user moves data in and out. */
import type { Unsubscribe } from './subscription';

/** A file outside the app's storage that the user picked or shared. */
export interface ExternalFile {
  /** The display name. It is untrusted, so never use it in a path. */
  name: string;
  /** Null when the provider does not report a size. */
  sizeBytes: number | null;
  /** Streams the content to `destinationPath`. Call it at most once. */
  copyToPath(destinationPath: string): Promise<void>;
  /** Removes any temporary copy that the system made. */
  releaseFile(): Promise<void>;
}

export interface FilePicker {
  /** Resolves `[]` when the user cancels. */
  pickAudioFiles(): Promise<ExternalFile[]>;
  /** Resolves null when the user cancels. */
  pickZipFile(): Promise<ExternalFile | null>;
  /** Saves a copy where the user chooses. Resolves false on cancel. */
  saveFile(path: string, mimeType: string): Promise<boolean>;
}

export interface ShareSheet {
  /** Cancelling the sheet is not an error. */
  shareText(title: string, text: string): Promise<void>;
  /** `path` must be inside `FileSystem.cacheDirectory`. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

export interface ShareInbox {
  /** Delivers each shared file once, including those that launched the app. */
  addFilesListener(listener: (files: ExternalFile[]) => void): Unsubscribe;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}
