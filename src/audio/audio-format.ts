/** Identifies an audio container by content, since file names often lie. */

export interface AudioFormat {
  /** Both the decoder and the player choose by extension. */
  extension: string;
  /** False when the player cannot open it, so import converts it to M4A. */
  isPlayable: boolean;
}

export type ByteReader = (
  offset: number,
  byteCount: number,
) => Promise<ArrayBuffer>;

const HEAD_BYTE_COUNT = 4096;
const ID3_HEADER_BYTE_COUNT = 10;
const MAX_ID3_TAG_COUNT = 8;

const SIGNATURES: [pattern: RegExp, format: AudioFormat][] = [
  [/^(?:RIFF|RF64).{4}WAVE/s, { extension: 'wav', isPlayable: true }],
  [/^fLaC/, { extension: 'flac', isPlayable: true }],
  [/^OggS.{24}OpusHead/s, { extension: 'opus', isPlayable: true }],
  [/^OggS/, { extension: 'ogg', isPlayable: true }],
  [/^.{4}ftyp3g/s, { extension: '3gp', isPlayable: false }],
  [/^.{4}(?:ftyp|moov|mdat|wide)/s, { extension: 'm4a', isPlayable: true }],
  [/^#!AMR/, { extension: 'amr', isPlayable: false }],
  [/^.E\xDF\xA3/s, { extension: 'webm', isPlayable: false }],
  [/^caff/, { extension: 'caf', isPlayable: false }],
  [/^FORM.{4}AIF/s, { extension: 'aiff', isPlayable: false }],
];

function decodeLatin1(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

/** Returns 0 when `head` does not start with an ID3v2 tag. */
function measureId3Tag(head: Uint8Array): number {
  if (decodeLatin1(head.subarray(0, 3)) !== 'ID3') {
    return 0;
  }
  const hasFooter = ((head[5] ?? 0) & 0x10) !== 0;
  const bodyBytes = head
    .subarray(6, ID3_HEADER_BYTE_COUNT)
    .reduce((size, byte) => size * 128 + (byte & 0x7f), 0);
  return bodyBytes + ID3_HEADER_BYTE_COUNT * (hasFooter ? 2 : 1);
}

function detectMpegStream(head: Uint8Array): AudioFormat | null {
  // Taggers leave zero padding in front of the first frame.
  const frameOffset = head.findIndex(byte => byte !== 0);
  const secondByte = head[frameOffset + 1] ?? 0;
  if (head[frameOffset] !== 0xff || (secondByte & 0xe0) !== 0xe0) {
    return null;
  }
  // ADTS shares the MPEG sync word and sets the layer bits to zero.
  return {
    extension: (secondByte & 0x06) === 0 ? 'aac' : 'mp3',
    isPlayable: true,
  };
}

export async function detectAudioFormat(
  readBytes: ByteReader,
): Promise<AudioFormat> {
  let offset = 0;
  let head = new Uint8Array(await readBytes(offset, HEAD_BYTE_COUNT));
  for (
    let tagCount = 0;
    tagCount < MAX_ID3_TAG_COUNT && measureId3Tag(head) > 0;
    tagCount++
  ) {
    offset += measureId3Tag(head);
    head = new Uint8Array(await readBytes(offset, HEAD_BYTE_COUNT));
  }
  const text = decodeLatin1(head.subarray(0, 64));
  const signature = SIGNATURES.find(([pattern]) => pattern.test(text));
  // An MP3 cut from a stream starts mid-frame, so only its decoder can tell.
  return (
    signature?.[1] ??
    detectMpegStream(head) ?? { extension: 'mp3', isPlayable: true }
  );
}
