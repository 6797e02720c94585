import fc from 'fast-check';
import { detectAudioFormat } from './audio-format';

async function detectExtension(...parts) {
  const bytes = Uint8Array.from(
    Buffer.concat(parts.map(part => Buffer.from(part, 'latin1'))),
  );
  return (
    await detectAudioFormat(
      async (offset, byteCount) =>
        bytes.slice(offset, offset + byteCount).buffer,
    )
  ).extension;
}

function buildId3Tag(body) {
  const size = [21, 14, 7, 0].map(shift => (body.length >> shift) & 0x7f);
  return Buffer.concat([Buffer.from('ID3\x04\0\0'), Buffer.from(size), body]);
}

test.each([
  ['RF64\0\0\0\0WAVE', 'wav'],
  [`OggS${'\0'.repeat(24)}OpusHead`, 'opus'],
  [`OggS${'\0'.repeat(24)}\x01vorbis`, 'ogg'],
  ['\0\0\0\x18ftyp3gp4', '3gp'],
  ['#!AMR\n', 'amr'],
  ['\x1aE\xdf\xa3', 'webm'],
  ['\0\0\xff\xf1', 'aac'],
])('%j starts a %s file', async (head, expectedExtension) => {
  expect(await detectExtension(head)).toBe(expectedExtension);
});

test('ID3 tags of any content do not change the format', async () => {
  const stream = fc.constantFrom(
    ['\xff\xf1', 'aac'],
    ['\xff\xfb', 'mp3'],
    ['fLaC', 'flac'],
  );
  const tagBodies = fc.array(fc.uint8Array({ maxLength: 6000, size: 'max' }), {
    maxLength: 3,
  });

  await fc.assert(
    fc.asyncProperty(
      stream,
      tagBodies,
      async ([head, expectedExtension], bodies) => {
        expect(await detectExtension(...bodies.map(buildId3Tag), head)).toBe(
          expectedExtension,
        );
      },
    ),
    { numRuns: 30 },
  );
});
