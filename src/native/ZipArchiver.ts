/** Archiver over react-native-zip-archive. */
import type * as ZipArchive from 'react-native-zip-archive';
import { addAbortListener, assertNotAborted } from '../common/abort';
import type { ArchiveCallOptions, Archiver } from '../device/archiver';

export type ZipLibrary = typeof ZipArchive;

export function createZipArchiver(zip: ZipLibrary): Archiver {
  async function runOperation(
    startOperation: () => Promise<unknown>,
    { signal, onProgress }: ArchiveCallOptions,
  ): Promise<void> {
    assertNotAborted(signal);
    const subscription = zip.subscribe(({ progress }) => onProgress(progress));
    // The library's `signal` option rejects while native code is still writing.
    const removeAbortListener = addAbortListener(signal, () => zip.cancel());
    try {
      await startOperation();
    } finally {
      removeAbortListener();
      subscription.remove();
      assertNotAborted(signal);
    }
  }

  return {
    createArchive: ({ sourcePaths, archivePath, passphrase }, options) =>
      runOperation(
        () =>
          zip.zipWithPassword(sourcePaths, archivePath, passphrase, {
            // The default is ZipCrypto, which is insecure.
            encryptionMethod: zip.EncryptionMethods.AES_256,
            // One level applies to all entries, and audio barely deflates.
            compressionLevel: zip.NO_COMPRESSION,
          }),
        options,
      ),
    async listEntries(archivePath) {
      // The code for an unreadable zip differs by platform and by cause.
      const entries = await zip.listContents(archivePath).catch(() => null);
      return (
        entries?.map(({ path, size, isEncrypted }) => ({
          name: path,
          sizeBytes: size,
          isEncrypted,
        })) ?? null
      );
    },
    async extractArchive(
      { archivePath, outputDirectory, passphrase, entryName },
      options,
    ) {
      const entries = entryName === undefined ? undefined : [entryName];
      try {
        await runOperation(
          () =>
            zip.unzipWithPassword(
              archivePath,
              outputDirectory,
              passphrase,
              entries,
            ),
          options,
        );
        return 'extracted';
      } catch (error) {
        assertNotAborted(options.signal);
        const { code } = error as { code?: string };
        return code === zip.ErrorCodes.WRONG_PASSWORD
          ? 'wrongPassphrase'
          : 'failed';
      }
    },
  };
}
