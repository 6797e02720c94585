/** ShareSheet over react-native-share. */
import type Share from 'react-native-share';
import type { ShareSheet } from '../../device/sharing';
import { encodeFileUri } from './file-uri';

export type ShareLibrary = Pick<typeof Share, 'open'>;

export function createPhoneShareSheet(share: ShareLibrary): ShareSheet {
  async function openSheet(
    options: Parameters<ShareLibrary['open']>[0],
  ): Promise<void> {
    await share.open({ ...options, failOnCancel: false });
  }

  return {
    shareText: (title, text) => openSheet({ subject: title, message: text }),
    shareFile: (path, mimeType) =>
      openSheet({ url: encodeFileUri(path), type: mimeType }),
  };
}
