/** File names that every common file system and URI parser accepts. */

/** At 4 bytes a character, this stays under the usual limit of 255 bytes. */
const MAX_STEM_LENGTH = 60;
const DEFAULT_STEM = 'Sayleaf';
// Marks count only after a letter, which drops emoji variation selectors.
const SAFE_RUN_PATTERN =
  /(?:\p{L}\p{M}*|\p{N})+(?:[-_](?:\p{L}\p{M}*|\p{N})+)*/gu;
const WINDOWS_DEVICE_PATTERN = /^(?:con|prn|aux|nul|com\d|lpt\d)$/i;

export function buildFileName(title: string, extension: string): string {
  const words = title.normalize('NFC').match(SAFE_RUN_PATTERN) ?? [
    DEFAULT_STEM,
  ];
  const stem = [...words.join(' ')].slice(0, MAX_STEM_LENGTH).join('').trim();
  return `${stem.replace(WINDOWS_DEVICE_PATTERN, '$&_')}.${extension}`;
}
