/** The archive's layout. docs/backup-format.md describes it. */
import { z } from 'zod';
import type { ArchiveEntry } from '../device/archiver';

export const FORMAT_NAME = 'sayleaf-backup';
/** Increment it whenever an older app would lose data from a new archive. */
export const FORMAT_VERSION = 1;

export const MANIFEST_FILE_NAME = 'manifest.json';
export const PREFERENCES_FILE_NAME = 'preferences.json';
export const NOTE_FILE_SUFFIX = '.note.json';
export const CONVERSATION_FILE_SUFFIX = '.chat.json';

/** The fields that every version of the manifest has. */
export const manifestHeaderSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.int().positive(),
});

const manifestFileSchema = z.object({
  name: z.string(),
  sizeBytes: z.int().nonnegative(),
  sha256: z.string(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: z.iso.datetime(),
  /** Every other entry, in the order in which to restore it. */
  files: z.array(manifestFileSchema),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function listFileNames(manifest: Manifest, suffix: string): string[] {
  return manifest.files
    .map(file => file.name)
    .filter(name => name.endsWith(suffix));
}

/** True when the archive holds exactly the manifest and the files it lists. */
export function matchesManifest(
  entries: readonly ArchiveEntry[],
  { files }: Manifest,
): boolean {
  const sizesByName = new Map(
    entries.map(entry => [entry.name, entry.sizeBytes]),
  );
  const listedNames = new Set(files.map(file => file.name));
  return (
    entries.length === listedNames.size + 1 &&
    entries.every(entry => entry.isEncrypted) &&
    files.every(file => sizesByName.get(file.name) === file.sizeBytes)
  );
}
