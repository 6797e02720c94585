import { AppError } from '../common/app-error';

/** 7-Zip's limit for an AES zip. The iOS library's is 128. */
export const MAX_PASSPHRASE_BYTES = 99;

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '.').length;
}

/** Returns `input` in NFC, since keyboards differ in how they encode accents. */
export function parsePassphrase(input: string): string {
  const passphrase = input.normalize('NFC');
  if (passphrase.trim() === '') {
    throw new AppError('backup.error.passphraseEmpty');
  }
  if (countUtf8Bytes(passphrase) > MAX_PASSPHRASE_BYTES) {
    throw new AppError('backup.error.passphraseTooLong', {
      limit: MAX_PASSPHRASE_BYTES,
    });
  }
  return passphrase;
}
