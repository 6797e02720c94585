import { writeFile } from 'node:fs/promises';
import type { RangeDownloader } from '../../src/device/network';

export function createNodeRangeDownloader(): RangeDownloader {
  return {
    async downloadRange(request) {
      const stallController = new AbortController();
      let stallTimer: ReturnType<typeof setTimeout> | undefined;
      function restartStallTimer(): void {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(
          () => stallController.abort(),
          request.stallTimeoutMs,
        );
      }
      async function* readChunks(
        response: Response,
      ): AsyncIterable<Uint8Array> {
        for await (const chunk of response.body ?? []) {
          restartStallTimer();
          yield chunk;
        }
      }

      try {
        restartStallTimer();
        const response = await fetch(request.url, {
          headers: { Range: `bytes=${request.firstByte}-${request.lastByte}` },
          signal: AbortSignal.any([request.signal, stallController.signal]),
        });
        await writeFile(request.destinationPath, readChunks(response));
        return {
          statusCode: response.status,
          contentRange: response.headers.get('Content-Range'),
        };
      } finally {
        clearTimeout(stallTimer);
      }
    },
  };
}
