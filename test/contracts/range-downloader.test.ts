import { readFileSync, writeFileSync } from 'node:fs';
import type { ModelServer } from '../../dev/model-server';
import { startModelServer } from '../../dev/model-server';
import type { RangeDownloader, RangeRequest } from '../../src/device/network';
import { addCleanup, createTemporaryDirectory } from '../support/cleanup';
import { waitUntil } from '../support/wait-until';
import { HARNESSES } from './harnesses';

const FILE_CONTENT = '0123456789';

describe.each(HARNESSES)('RangeDownloader (%s)', (_name, createHarness) => {
  let downloader: RangeDownloader;
  let server: ModelServer;
  let controller: AbortController;
  let request: RangeRequest;

  beforeEach(async () => {
    downloader = createHarness().device.rangeDownloader;
    server = await startModelServer({ 'model.bin': Buffer.from(FILE_CONTENT) });
    addCleanup(() => server.closeServer());
    controller = new AbortController();
    request = {
      url: server.getUrl('model.bin'),
      firstByte: 2,
      lastByte: 5,
      destinationPath: `${createTemporaryDirectory()}/range`,
      stallTimeoutMs: 120_000,
      signal: controller.signal,
    };
  });

  test('replaces the destination with the requested range', async () => {
    writeFileSync(request.destinationPath, 'an earlier range');
    await downloader.downloadRange(request);
    expect(readFileSync(request.destinationPath, 'utf8')).toBe('2345');
  });

  test('returns the status and Content-Range', async () => {
    expect(await downloader.downloadRange(request)).toEqual({
      statusCode: 206,
      contentRange: 'bytes 2-5/10',
    });
  });

  test('keeps the range across a redirect', async () => {
    server.selectFault = () => 'redirect';
    await downloader.downloadRange(request);
    expect(readFileSync(request.destinationPath, 'utf8')).toBe('2345');
  });

  test('stores the whole file when the server ignores Range', async () => {
    server.selectFault = () => 'ignoreRange';
    expect(await downloader.downloadRange(request)).toEqual({
      statusCode: 200,
      contentRange: null,
    });
    expect(readFileSync(request.destinationPath, 'utf8')).toBe(FILE_CONTENT);
  });

  test.each([404, 416, 503] as const)(
    'resolves for status %i',
    async statusCode => {
      server.selectFault = () => statusCode;
      expect(await downloader.downloadRange(request)).toMatchObject({
        statusCode,
      });
    },
  );

  test('rejects when the connection drops', async () => {
    server.selectFault = () => 'disconnect';
    await expect(downloader.downloadRange(request)).rejects.toHaveProperty(
      'message',
    );
  });

  test('rejects when the connection stalls', async () => {
    server.selectFault = () => 'stall';
    await expect(
      downloader.downloadRange({ ...request, stallTimeoutMs: 100 }),
    ).rejects.toHaveProperty('message');
  });

  test('rejects when the signal aborts mid-way', async () => {
    server.selectFault = () => 'stall';
    const download = downloader.downloadRange(request);
    await waitUntil(() => server.requests.length > 0);
    controller.abort();
    await expect(download).rejects.toHaveProperty('name', 'AbortError');
  });

  test('sends no request for an aborted signal', async () => {
    controller.abort();
    await expect(downloader.downloadRange(request)).rejects.toHaveProperty(
      'name',
      'AbortError',
    );
    expect(server.requests).toEqual([]);
  });
});
