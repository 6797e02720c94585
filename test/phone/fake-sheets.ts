/** @react-native-documents/picker and react-native-share. */
import { copyFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { SharedFile } from '@sayleaf/system';
import type { ShareOptions } from 'react-native-share';
import type { PhonePlatform } from '../../src/native/phone-platform';

const ANDROID_INTENT_LIMIT_BYTES = 1_000_000;
const FILE_TYPES = {
  android: { audio: 'audio/*', zip: 'application/zip' },
  ios: { audio: 'public.audio', zip: 'public.zip-archive' },
};

function createCancellationError(): Error {
  return Object.assign(new Error('user canceled'), {
    code: 'OPERATION_CANCELED',
  });
}

export class FakePicker {
  readonly errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };
  readonly types: { audio: string; zip: string };
  /** Empty means that the user cancels. */
  selection: SharedFile[] = [];
  /** Null means that the user cancels. */
  savePath: string | null = null;

  constructor(platform: PhonePlatform) {
    this.types = FILE_TYPES[platform];
  }

  isErrorWithCode(error: object) {
    return 'code' in error;
  }

  async pick({ allowMultiSelection = false }) {
    if (this.selection.length === 0) {
      throw createCancellationError();
    }
    return allowMultiSelection ? this.selection : this.selection.slice(0, 1);
  }

  async saveDocuments({ sourceUris }: { sourceUris: string[] }) {
    if (this.savePath === null) {
      throw createCancellationError();
    }
    return copyFile(fileURLToPath(sourceUris[0]), this.savePath).then(
      () => [{ error: null }],
      error => [{ error: error.message }],
    );
  }
}

/** Its user always dismisses the sheet. */
export class FakeShare {
  readonly sheets: ShareOptions[] = [];

  constructor(private readonly platform: PhonePlatform) {}

  async open(options: ShareOptions) {
    const messageBytes = Buffer.byteLength(options.message ?? '', 'utf16le');
    if (
      this.platform === 'android' &&
      messageBytes > ANDROID_INTENT_LIMIT_BYTES
    ) {
      throw new Error('TransactionTooLargeException');
    }
    this.sheets.push(options);
    if (options.failOnCancel ?? true) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  }
}
