import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createNodeArchiver } from '../../dev/node/node-archiver';
import { AbortError } from '../../src/common/abort';
import { createZipArchiver } from '../../src/native/ZipArchiver';
import { createFakeZipArchive } from '../phone/fake-zip-archive';
import { createTemporaryDirectory } from '../support/cleanup';

const CONTENT = 'confidential '.repeat(100);
// The WinZip extra field: id 0x9901, 7 bytes, a version, "AE" and strength 3.
const AES_256_FIELD_HEX = /019907000[12]00414503/;

describe.each([
  ['stand-in', createNodeArchiver],
  ['Android', () => createZipArchiver(createFakeZipArchive('android'))],
  ['iOS', () => createZipArchiver(createFakeZipArchive('ios'))],
])('Archiver (%s)', (_name, createArchiver) => {
  let archiver;
  let request;
  let options;

  beforeEach(async () => {
    const directory = createTemporaryDirectory();
    archiver = createArchiver();
    request = {
      sourcePaths: [
        `${directory}/first.txt`,
        `${createTemporaryDirectory()}/empty.txt`,
      ],
      archivePath: `${directory}/archive.zip`,
      outputDirectory: createTemporaryDirectory(),
      passphrase: 'Grüße 密码 🔑',
    };
    options = { signal: new AbortController().signal, onProgress: jest.fn() };
    writeFileSync(request.sourcePaths[0], CONTENT);
    writeFileSync(request.sourcePaths[1], '');
    await archiver.createArchive(request, options);
  });

  test('stores each file as an encrypted top-level entry', async () => {
    expect(await archiver.listEntries(request.archivePath)).toEqual([
      { name: 'first.txt', sizeBytes: CONTENT.length, isEncrypted: true },
      { name: 'empty.txt', sizeBytes: 0, isEncrypted: true },
    ]);
  });

  test('encrypts with WinZip AES-256', () => {
    expect(readFileSync(request.archivePath, 'hex')).toMatch(AES_256_FIELD_HEX);
  });

  test('reports progress up to 1', () => {
    expect(options.onProgress).toHaveBeenLastCalledWith(1);
  });

  test('extracts the original content', async () => {
    expect(await archiver.extractArchive(request, options)).toBe('extracted');
    expect(readFileSync(`${request.outputDirectory}/first.txt`, 'utf8')).toBe(
      CONTENT,
    );
  });

  test('extracts only the named entry', async () => {
    await archiver.extractArchive(
      { ...request, entryName: 'empty.txt' },
      options,
    );
    expect(readdirSync(request.outputDirectory)).toEqual(['empty.txt']);
  });

  test('reports a wrong passphrase', async () => {
    expect(
      await archiver.extractArchive(
        { ...request, passphrase: 'wrong' },
        options,
      ),
    ).toBe('wrongPassphrase');
  });

  test('does not report a damaged entry as extracted', async () => {
    const bytes = readFileSync(request.archivePath);
    bytes[500] ^= 1;
    writeFileSync(request.archivePath, bytes);
    expect(await archiver.extractArchive(request, options)).not.toBe(
      'extracted',
    );
  });

  test('lists null for a file that is not a zip', async () => {
    expect(await archiver.listEntries(request.sourcePaths[0])).toBeNull();
  });

  test('rejects with an AbortError when aborted', async () => {
    const controller = new AbortController();
    const result = archiver.createArchive(
      { ...request, archivePath: `${request.outputDirectory}/aborted.zip` },
      { signal: controller.signal, onProgress: () => controller.abort() },
    );
    await expect(result).rejects.toBeInstanceOf(AbortError);
  });
});
