/** ShareSheet over react-native-share. */
import type Share from 'react-native-share';
import type { FileSystem } from '../../device/file-system';
import type { ShareSheet } from '../../device/sharing';
import { encodeFileUri } from './file-uri';

export type ShareLibrary = Pick<typeof Share, 'open'>;

/** An Android intent holds the text twice, as UTF-16, in a buffer under 1 MB. */
const MAX_INLINE_TEXT_LENGTH = 50_000;

export function createPhoneShareSheet(
  share: ShareLibrary,
  fileSystem: FileSystem,
): ShareSheet {
  async function openSheet(
    options: Parameters<ShareLibrary['open']>[0],
  ): Promise<void> {
    await share.open({ ...options, failOnCancel: false });
  }

  return {
    async shareText(title, text) {
      if (text.length <= MAX_INLINE_TEXT_LENGTH) {
        return openSheet({ subject: title, message: text });
      }
      const path = `${fileSystem.cacheDirectory}/Sayleaf.txt`;
      await fileSystem.createDirectory(fileSystem.cacheDirectory);
      await fileSystem.writeText(path, text);
      return openSheet({
        subject: title,
        url: encodeFileUri(path),
        type: 'text/plain',
      });
    },
    shareFile: (path, mimeType) =>
      openSheet({ url: encodeFileUri(path), type: mimeType }),
  };
}
