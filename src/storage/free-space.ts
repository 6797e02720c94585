import { AppError } from '../common/app-error';
import { MEGABYTE } from '../common/units';
import type { FileSystem } from '../device/file-system';
import { formatBytes } from '../i18n/format';

/** Left free for SQLite, and because Android counts reserved blocks as free. */
export const RESERVED_FREE_BYTES = 50 * MEGABYTE;

export async function assertFreeSpace(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> {
  const missingBytes =
    requiredBytes + RESERVED_FREE_BYTES - (await fileSystem.getFreeBytes());
  if (missingBytes > 0) {
    throw new AppError('error.storageFull', {
      size: formatBytes(missingBytes),
    });
  }
}
