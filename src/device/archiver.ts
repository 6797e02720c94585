/** Zip files with WinZip AES-256 encryption. File content never enters JS. */

export interface ArchiveEntry {
  /** As stored in the archive, so it is untrusted. */
  name: string;
  /** Uncompressed. */
  sizeBytes: number;
  isEncrypted: boolean;
}

export interface CreateArchiveRequest {
  /** Must not exist yet. */
  archivePath: string;
  /** Files only. Each becomes a top-level entry with the file's name. */
  sourcePaths: string[];
  /** Encoded as UTF-8. */
  passphrase: string;
}

export interface ExtractArchiveRequest {
  archivePath: string;
  outputDirectory: string;
  passphrase: string;
  /** The only entry to extract. Omit it to extract all. */
  entryName?: string;
}

export interface ArchiveCallOptions {
  /** An aborted call rejects once it has stopped writing. */
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/**
 * iOS reports some damage as 'wrongPassphrase' and does not detect all of it,
 * so callers verify the extracted files. 'failed' includes a full disk.
 */
export type ExtractionStatus = 'extracted' | 'wrongPassphrase' | 'failed';

export interface Archiver {
  createArchive(
    request: CreateArchiveRequest,
    options: ArchiveCallOptions,
  ): Promise<void>;
  /** Needs no passphrase. Resolves null unless the file is a readable zip. */
  listEntries(archivePath: string): Promise<ArchiveEntry[] | null>;
  /** Never writes outside `outputDirectory`. A failure may leave files in it. */
  extractArchive(
    request: ExtractArchiveRequest,
    options: ArchiveCallOptions,
  ): Promise<ExtractionStatus>;
}
