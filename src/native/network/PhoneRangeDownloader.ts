/** RangeDownloader over react-native-fs: the app's only network call. */
import {
  AbortError,
  addAbortListener,
  assertNotAborted,
} from '../../common/abort';
import { SECOND_MS } from '../../common/units';
import type { FileSystem } from '../../device/file-system';
import type {
  RangeDownloader,
  RangeRequest,
  RangeResponse,
} from '../../device/network';
import type { FsLibrary } from '../storage/PhoneFileSystem';

const MIN_BYTES_PER_SECOND = 8000;

interface ResponseHead {
  statusCode: number;
  headers?: Record<string, string>;
}

function createResponse({ statusCode, headers }: ResponseHead): RangeResponse {
  const header = Object.entries(headers ?? {}).find(
    ([name]) => name.toLowerCase() === 'content-range',
  );
  return { statusCode, contentRange: header?.[1] ?? null };
}

/**
 * The native read timeout detects stalls, and the watchdog covers jobs that
 * never settle. iOS reports no progress for status 206, so the watchdog must
 * allow for a whole range on a slow link.
 */
function computeWatchdogMs(request: RangeRequest): number {
  const byteCount = request.lastByte - request.firstByte + 1;
  return (
    request.stallTimeoutMs + (byteCount / MIN_BYTES_PER_SECOND) * SECOND_MS
  );
}

function runJob(
  fs: FsLibrary,
  request: RangeRequest,
  jobPath: string,
): Promise<RangeResponse> {
  return new Promise((resolve, reject) => {
    let watchdog: ReturnType<typeof setTimeout> | undefined;
    let isSettled = false;

    function restartWatchdog(): void {
      clearTimeout(watchdog);
      if (!isSettled) {
        const watchdogMs = computeWatchdogMs(request);
        watchdog = setTimeout(
          () =>
            failJob(
              new Error(
                `The download reported nothing for watchdogMs=${watchdogMs}`,
              ),
            ),
          watchdogMs,
        );
      }
    }
    function stopJob(): void {
      isSettled = true;
      clearTimeout(watchdog);
      removeAbortListener();
      fs.stopDownload(job.jobId);
    }
    function completeJob(head: ResponseHead): void {
      stopJob();
      resolve(createResponse(head));
    }
    function failJob(error: unknown): void {
      stopJob();
      reject(error);
    }

    // eslint-disable-next-line no-restricted-properties -- This is the model download.
    const job = fs.downloadFile({
      fromUrl: request.url,
      toFile: jobPath,
      headers: {
        Range: `bytes=${request.firstByte}-${request.lastByte}`,
        'Accept-Encoding': 'identity',
      },
      cacheable: false,
      connectionTimeout: request.stallTimeoutMs,
      readTimeout: request.stallTimeoutMs,
      begin(head) {
        // Android rejects an error response that has no body.
        if (head.statusCode >= 300) {
          completeJob(head);
        }
      },
      progressInterval: SECOND_MS,
      progress: restartWatchdog,
      // iOS reports a dropped connection here and never settles `job.promise`.
      resumable: () => failJob(new Error('The download connection dropped')),
    });
    const removeAbortListener = addAbortListener(request.signal, () =>
      failJob(new AbortError()),
    );
    restartWatchdog();
    job.promise.then(completeJob, failJob);
  });
}

export function createPhoneRangeDownloader(
  fs: FsLibrary,
  fileSystem: FileSystem,
): RangeDownloader {
  const jobDirectory = `${fs.CachesDirectoryPath}/sayleaf-downloads`;
  let jobCount = 0;

  return {
    async downloadRange(request) {
      // A stopped Android job can still open its file, so no path is reused.
      const jobIndex = jobCount++;
      const jobPath = `${jobDirectory}/${jobIndex}`;
      if (jobIndex === 0) {
        await fileSystem.removePath(jobDirectory);
      }
      await fileSystem.createDirectory(jobDirectory);
      try {
        // The library writes no file for an error status.
        await fileSystem.writeText(jobPath, '');
        assertNotAborted(request.signal);
        const response = await runJob(fs, request, jobPath);
        await fileSystem.removePath(request.destinationPath);
        await fs.moveFile(jobPath, request.destinationPath);
        return response;
      } finally {
        await fileSystem.removePath(jobPath);
      }
    },
  };
}
