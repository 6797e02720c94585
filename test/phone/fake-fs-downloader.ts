/** `downloadFile` as Downloader.kt and Downloader.mm implement it. */
import { appendFileSync, writeFileSync } from 'node:fs';
import { clearTimeout, setTimeout } from 'node:timers';
import type { DownloadFileOptionsT } from '@dr.pogodin/react-native-fs';
import type { PhonePlatform } from '../../src/native/phone-platform';

/** Aborts `controller` when no byte arrives within `options.readTimeout`. */
async function openResponse(
  options: DownloadFileOptionsT,
  controller: AbortController,
) {
  const readTimer = setTimeout(
    () => controller.abort(),
    options.readTimeout,
  ).unref();
  const response = await fetch(options.fromUrl, {
    headers: options.headers,
    signal: controller.signal,
  });
  async function* readChunks(): AsyncIterable<Uint8Array> {
    for await (const chunk of response.body) {
      readTimer.refresh();
      yield chunk;
    }
    clearTimeout(readTimer);
  }
  const contentRange = response.headers.get('Content-Range');
  return {
    isSuccess: response.ok,
    chunks: readChunks(),
    head: {
      statusCode: response.status,
      headers: contentRange ? { 'Content-Range': contentRange } : {},
    },
  };
}

/** Writes as bytes arrive, so a failure leaves a partial file. */
async function downloadOnAndroid(
  options: DownloadFileOptionsT,
  controller: AbortController,
) {
  const { head, chunks, isSuccess } = await openResponse(options, controller);
  options.begin?.(head);
  if (!isSuccess) {
    // The library reads `errorStream`, which can be null for an empty body.
    throw new Error('Stream closed');
  }
  writeFileSync(options.toFile, '');
  for await (const chunk of chunks) {
    appendFileSync(options.toFile, chunk);
    options.progress?.({});
  }
  return head;
}

/** Writes only a complete body, and never settles once it has resume data. */
async function downloadOnIos(
  options: DownloadFileOptionsT,
  controller: AbortController,
) {
  const { head, chunks, isSuccess } = await openResponse(options, controller);
  const body: Uint8Array[] = [];
  try {
    for await (const chunk of chunks) {
      if (body.length === 0) {
        options.begin?.(head);
      } else if (head.statusCode === 200) {
        options.progress?.({});
      }
      body.push(chunk);
    }
  } catch {
    options.resumable?.({});
    return new Promise(() => {});
  }
  if (isSuccess) {
    writeFileSync(options.toFile, Buffer.concat(body));
  }
  return head;
}

export function createFakeDownloader(platform: PhonePlatform) {
  const runDownload = platform === 'ios' ? downloadOnIos : downloadOnAndroid;
  const controllers: AbortController[] = [];
  return {
    downloadFile(options: DownloadFileOptionsT) {
      const jobId = controllers.length;
      controllers.push(new AbortController());
      return { jobId, promise: runDownload(options, controllers[jobId]) };
    },
    stopDownload: (jobId: number) => controllers[jobId]?.abort(),
  };
}
