/** react-native-zip-archive over real zip files, with each platform's error codes. */
import { createNodeArchiver } from '../../dev/node/node-archiver';
import { Emitter } from '../../src/common/emitter';
import type { PhonePlatform } from '../../src/native/phone-platform';

const PLATFORM_ERROR_CODES = {
  android: {
    unreadableArchive: 'ERR_CORRUPT_ARCHIVE',
    damagedEntry: 'ERR_UNZIP',
  },
  ios: {
    unreadableArchive: 'ERR_FILE_NOT_FOUND',
    damagedEntry: 'ERR_WRONG_PASSWORD',
  },
};

function createZipError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

export function createFakeZipArchive(platform: PhonePlatform) {
  const archiver = createNodeArchiver();
  const errorCodes = PLATFORM_ERROR_CODES[platform];
  const progressEvents = new Emitter<{ progress: number }>();
  let controller = new AbortController();

  function beginOperation() {
    controller = new AbortController();
    return {
      signal: controller.signal,
      onProgress: (progress: number) => progressEvents.emitEvent({ progress }),
    };
  }

  return {
    NO_COMPRESSION: 0,
    EncryptionMethods: { AES_256: 'AES-256' },
    ErrorCodes: { WRONG_PASSWORD: 'ERR_WRONG_PASSWORD' },
    subscribe: listener => ({ remove: progressEvents.addListener(listener) }),
    cancel: async () => controller.abort(),
    async zipWithPassword(
      sourcePaths,
      archivePath,
      passphrase,
      { encryptionMethod },
    ) {
      if (encryptionMethod !== 'AES-256') {
        throw new Error(
          `The library would use a weaker cipher for encryptionMethod=${encryptionMethod}`,
        );
      }
      await archiver
        .createArchive(
          { sourcePaths, archivePath, passphrase },
          beginOperation(),
        )
        .catch(() => {
          throw createZipError(
            controller.signal.aborted ? 'ERR_CANCELLED' : 'ERR_ZIP',
          );
        });
    },
    async listContents(archivePath) {
      const entries = await archiver.listEntries(archivePath);
      if (!entries) {
        throw createZipError(errorCodes.unreadableArchive);
      }
      return entries.map(({ name, sizeBytes, isEncrypted }) => ({
        path: name,
        size: sizeBytes,
        isEncrypted,
      }));
    },
    async unzipWithPassword(archivePath, outputDirectory, passphrase, entries) {
      const status = await archiver.extractArchive(
        { archivePath, outputDirectory, passphrase, entryName: entries?.[0] },
        beginOperation(),
      );
      if (status !== 'extracted') {
        throw createZipError(
          status === 'wrongPassphrase'
            ? 'ERR_WRONG_PASSWORD'
            : errorCodes.damagedEntry,
        );
      }
    },
  };
}
