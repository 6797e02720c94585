/** Extracts and verifies one archive, without touching the notebook. */
import type { ZodType } from 'zod';
import { AppError } from '../common/app-error';
import { MEGABYTE } from '../common/units';
import type { ArchiveEntry, ExtractArchiveRequest } from '../device/archiver';
import type { TextKey } from '../i18n/text';
import { assertFreeSpace } from '../storage/free-space';
import {
  CONVERSATION_FILE_SUFFIX,
  FORMAT_VERSION,
  MANIFEST_FILE_NAME,
  manifestHeaderSchema,
  manifestSchema,
  matchesManifest,
  NOTE_FILE_SUFFIX,
  type Manifest,
} from './backup-format';
import { getAudioFileName } from './note-records';
import type { OperationProgress } from './operation-progress';
import { conversationRecordSchema, noteRecordSchema } from './record-schemas';
import type { BackupConfig } from './types';

/** A JSON entry is read whole. A 12-hour note takes about 5 MB. */
const MAX_JSON_BYTES = 64 * MEGABYTE;
/** Database bytes for each byte of JSON: the rows, chunks and indexes. */
const DATABASE_GROWTH_FACTOR = 4;
const UNSAFE_PATH_PATTERN = /^[/\\]|^[a-z]:|(?:^|[/\\])\.\.(?:[/\\]|$)/i;

function assertIntact(isIntact: boolean): void {
  if (!isIntact) {
    throw new AppError('backup.error.damaged');
  }
}

function sumSizes(entries: readonly ArchiveEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
}

async function hasZipSignature(
  { binaryFiles }: BackupConfig['device'],
  path: string,
): Promise<boolean> {
  const bytes = new Uint8Array(await binaryFiles.readBytes(path, 0, 2));
  return String.fromCharCode(...bytes) === 'PK';
}

/** Applies the checks that need no passphrase. */
export async function listBackupEntries(
  device: BackupConfig['device'],
  archivePath: string,
): Promise<ArchiveEntry[]> {
  const entries = await device.archiver.listEntries(archivePath);
  if (!entries) {
    const isZip = await hasZipSignature(device, archivePath);
    throw new AppError(isZip ? 'backup.error.damaged' : 'backup.error.foreign');
  }
  if (entries.some(entry => UNSAFE_PATH_PATTERN.test(entry.name))) {
    throw new AppError('backup.error.unsafePath');
  }
  if (
    !entries.some(
      entry => entry.name === MANIFEST_FILE_NAME && entry.isEncrypted,
    )
  ) {
    throw new AppError('backup.error.foreign');
  }
  return entries;
}

export class BackupReader {
  constructor(
    private readonly device: BackupConfig['device'],
    private readonly request: ExtractArchiveRequest,
    private readonly progress: OperationProgress,
  ) {}

  /** Resolves once every file is in `request.outputDirectory` and is valid. */
  async extractBackup(): Promise<Manifest> {
    const { archiver, fileSystem } = this.device;
    const entries = await listBackupEntries(
      this.device,
      this.request.archivePath,
    );
    const jsonEntries = entries.filter(entry => entry.name.endsWith('.json'));
    await assertFreeSpace(
      fileSystem,
      sumSizes(entries) + sumSizes(jsonEntries) * DATABASE_GROWTH_FACTOR,
    );
    assertIntact(jsonEntries.every(entry => entry.sizeBytes <= MAX_JSON_BYTES));

    const manifest = await this.extractManifest();
    assertIntact(matchesManifest(entries, manifest));
    const status = await archiver.extractArchive(
      this.request,
      this.progress.startPhase('decrypting'),
    );
    await assertFreeSpace(fileSystem, 0);
    // The passphrase opened the manifest, so any failure here is damage.
    assertIntact(status === 'extracted');
    await this.verifyFiles(manifest);
    return manifest;
  }

  async readRecord<Value>(
    name: string,
    schema: ZodType<Value>,
    errorKey: TextKey = 'backup.error.damaged',
  ): Promise<Value> {
    try {
      return schema.parse(
        JSON.parse(await this.device.fileSystem.readText(this.getPath(name))),
      );
    } catch {
      // A parser's own message can quote note text.
      throw new AppError(errorKey);
    }
  }

  private getPath(name: string): string {
    return `${this.request.outputDirectory}/${name}`;
  }

  private async extractManifest(): Promise<Manifest> {
    const status = await this.device.archiver.extractArchive(
      { ...this.request, entryName: MANIFEST_FILE_NAME },
      this.progress.startPhase('opening'),
    );
    if (status === 'wrongPassphrase') {
      throw new AppError('backup.error.wrongPassphrase');
    }
    assertIntact(status === 'extracted');
    const { version } = await this.readRecord(
      MANIFEST_FILE_NAME,
      manifestHeaderSchema,
      'backup.error.foreign',
    );
    if (version > FORMAT_VERSION) {
      throw new AppError('backup.error.newerVersion');
    }
    return this.readRecord(MANIFEST_FILE_NAME, manifestSchema);
  }

  /** iOS skips the zip's authentication codes, so these hashes are essential. */
  private async verifyFiles({ files }: Manifest): Promise<void> {
    const { fileSystem } = this.device;
    const fileNames = new Set(files.map(file => file.name));
    for (const { name, sizeBytes, sha256 } of this.progress.trackItems(
      'verifying',
      files,
    )) {
      const path = this.getPath(name);
      assertIntact((await fileSystem.getFileSize(path)) === sizeBytes);
      assertIntact((await fileSystem.computeSha256(path)) === sha256);
      if (name.endsWith(NOTE_FILE_SUFFIX)) {
        const audioFileName = getAudioFileName(
          await this.readRecord(name, noteRecordSchema),
        );
        assertIntact(audioFileName === null || fileNames.has(audioFileName));
      } else if (name.endsWith(CONVERSATION_FILE_SUFFIX)) {
        await this.readRecord(name, conversationRecordSchema);
      }
    }
  }
}
