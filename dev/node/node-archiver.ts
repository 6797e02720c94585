/** Archiver over zip.js, which streams the same zip format as the phones. */
import * as fs from 'node:fs/promises';
import { basename, dirname, resolve, sep } from 'node:path';
import {
  configure,
  ERR_INVALID_PASSWORD,
  Reader,
  ZipReader,
  ZipWriter,
  type Entry,
} from '@zip.js/zip.js';
import { assertNotAborted } from '../../src/common/abort';
import type {
  ArchiveCallOptions,
  ArchiveEntry,
  Archiver,
  CreateArchiveRequest,
  ExtractArchiveRequest,
} from '../../src/device/archiver';

configure({ useWebWorkers: false });

/** Random access to a file. Node 20's `openAsBlob` is limited to 4 GiB. */
class FileHandleReader extends Reader<fs.FileHandle> {
  constructor(private readonly file: fs.FileHandle) {
    super(file);
  }

  async init(): Promise<void> {
    this.size = (await this.file.stat()).size;
  }

  async readUint8Array(offset: number, byteCount: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(Math.min(byteCount, this.size - offset));
    const { bytesRead } = await this.file.read(bytes, 0, bytes.length, offset);
    return bytes.subarray(0, bytesRead);
  }
}

async function runWithReader(
  path: string,
  work: (reader: FileHandleReader) => Promise<unknown>,
): Promise<void> {
  const file = await fs.open(path);
  try {
    await work(new FileHandleReader(file));
  } finally {
    await file.close();
  }
}

async function runWithWriter(
  path: string,
  work: (writer: WritableStream<Uint8Array>) => Promise<unknown>,
): Promise<void> {
  const file = await fs.open(path, 'w');
  try {
    await work(new WritableStream({ write: chunk => file.writeFile(chunk) }));
  } finally {
    await file.close();
  }
}

/** `fraction` is the position of the entry's end within the archive. */
function visitEntries(
  archivePath: string,
  visitEntry: (entry: Entry, fraction: number) => Promise<void>,
): Promise<void> {
  return runWithReader(archivePath, async reader => {
    // Like the phones, it lists unsafe names and refuses them on extraction.
    const entries = new ZipReader(reader).getEntriesGenerator({
      filenameValidation: 'tolerant',
    });
    for await (const entry of entries) {
      await visitEntry(
        entry,
        (entry.offset + entry.compressedSize) / reader.size,
      );
    }
  });
}

function writeEntries(
  { archivePath, sourcePaths, passphrase }: CreateArchiveRequest,
  { signal, onProgress }: ArchiveCallOptions,
): Promise<void> {
  return runWithWriter(archivePath, async writer => {
    const zipWriter = new ZipWriter(writer, {
      password: passphrase,
      encryptionStrength: 3,
      level: 0,
    });
    for (const [index, path] of sourcePaths.entries()) {
      assertNotAborted(signal);
      await runWithReader(path, reader =>
        zipWriter.add(basename(path), reader),
      );
      onProgress((index + 1) / sourcePaths.length);
    }
    await zipWriter.close();
  });
}

async function readEntries(archivePath: string): Promise<ArchiveEntry[]> {
  const entries: ArchiveEntry[] = [];
  await visitEntries(archivePath, async entry => {
    entries.push({
      name: entry.filename,
      sizeBytes: entry.uncompressedSize,
      isEncrypted: entry.encrypted,
    });
  });
  return entries;
}

function extractEntries(
  {
    archivePath,
    outputDirectory,
    passphrase,
    entryName,
  }: ExtractArchiveRequest,
  { signal, onProgress }: ArchiveCallOptions,
): Promise<void> {
  return visitEntries(archivePath, async (entry, fraction) => {
    assertNotAborted(signal);
    if (
      entry.directory ||
      (entryName !== undefined && entry.filename !== entryName)
    ) {
      return;
    }
    const path = resolve(outputDirectory, entry.filename);
    if (!path.startsWith(resolve(outputDirectory) + sep)) {
      throw new Error('An entry resolves outside outputDirectory');
    }
    await fs.mkdir(dirname(path), { recursive: true });
    await runWithWriter(path, writer =>
      entry.getData(writer, { password: passphrase }),
    );
    onProgress(fraction);
  });
}

export function createNodeArchiver(): Archiver {
  return {
    createArchive: writeEntries,
    listEntries: archivePath => readEntries(archivePath).catch(() => null),
    async extractArchive(request, options) {
      try {
        await extractEntries(request, options);
        return 'extracted';
      } catch (error) {
        assertNotAborted(options.signal);
        return (error as Error).message === ERR_INVALID_PASSWORD
          ? 'wrongPassphrase'
          : 'failed';
      }
    },
  };
}
