/** File access. Every path is absolute, unencoded and has no URI scheme. */

export interface DirectoryEntry {
  name: string;
  sizeBytes: number;
  isDirectory: boolean;
}

export interface FileSystem {
  /** Private, and excluded from backups by `prepareDirectories`. */
  readonly dataDirectory: string;
  /** Private and purgeable. No library shares it, so the app may empty it. */
  readonly cacheDirectory: string;
  /** Creates both directories. Call it at every launch. */
  prepareDirectories(): Promise<void>;
  /** Also creates missing parents. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Returns null when `path` does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Recursive. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
  /** Replaces an existing `destinationPath`. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Streams the file and returns lowercase hex. */
  computeSha256(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
}

/** Byte-level operations that must not pass through base64. */
export interface BinaryFiles {
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readBytes(
    path: string,
    offset: number,
    byteCount: number,
  ): Promise<ArrayBuffer>;
  /** Creates a missing file. Rejects unless every byte was written. */
  writeBytes(path: string, offset: number, bytes: ArrayBuffer): Promise<void>;
  /** Appends the content of `sourcePath`, creating a missing destination. */
  appendFile(sourcePath: string, destinationPath: string): Promise<void>;
  truncateFile(path: string, sizeBytes: number): Promise<void>;
  /** Flushes the file to storage (fsync). */
  syncFile(path: string): Promise<void>;
  /** Atomically replaces an existing `destinationPath` on the same volume. */
  renameFile(sourcePath: string, destinationPath: string): Promise<void>;
}
