/** Downloads one model in bounded ranges, then verifies and installs it. */
import { assertNotAborted } from '../common/abort';
import { AppError } from '../common/app-error';
import { MEGABYTE, SECOND_MS } from '../common/units';
import type { Device } from '../device/device';
import type { RangeRequest } from '../device/network';
import type { ModelAsset } from './model-assets';
import type { ModelStore } from './model-store';

const MAX_RANGE_BYTES = 8 * MEGABYTE;
/** Progress advances once a range, so a small file still needs several. */
const MIN_RANGE_COUNT = 20;
const STALL_TIMEOUT_MS = 20 * SECOND_MS;

export interface AssetDownloadConfig {
  device: Pick<Device, 'fileSystem' | 'binaryFiles' | 'rangeDownloader'>;
  models: ModelStore;
  asset: ModelAsset;
  url: string;
  signal: AbortSignal;
  /** Rejects when the current network may not be used. */
  assertNetworkAllowed(): Promise<void>;
}

/** Returns the size of the partial file afterwards. */
async function downloadNextRange(
  config: AssetDownloadConfig,
  firstByte: number,
): Promise<number> {
  const { device, models, asset, url, signal } = config;
  const partialPath = models.getPartialPath(asset);
  const rangeBytes = Math.min(
    MAX_RANGE_BYTES,
    Math.ceil(asset.sizeBytes / MIN_RANGE_COUNT),
    asset.sizeBytes - firstByte,
  );
  const request: RangeRequest = {
    url,
    firstByte,
    lastByte: firstByte + rangeBytes - 1,
    destinationPath: `${partialPath}.range`,
    stallTimeoutMs: STALL_TIMEOUT_MS,
    signal,
  };

  try {
    const { statusCode, contentRange } = await device.rangeDownloader
      .downloadRange(request)
      .catch(() => {
        throw new AppError('models.error.connection');
      });
    const bodyBytes = await device.fileSystem.getFileSize(
      request.destinationPath,
    );
    if (statusCode === 200 && bodyBytes === asset.sizeBytes) {
      // The server ignored the Range header and sent the whole file.
      await device.binaryFiles.renameFile(request.destinationPath, partialPath);
      return asset.sizeBytes;
    }

    const expectedRange = `bytes ${firstByte}-${request.lastByte}/${asset.sizeBytes}`;
    const isExpectedRange =
      contentRange === null || contentRange === expectedRange;
    if (statusCode >= 400) {
      throw new AppError('models.error.server', { statusCode });
    }
    if (statusCode !== 206 || bodyBytes !== rangeBytes || !isExpectedRange) {
      throw new AppError('models.error.response');
    }
    await device.binaryFiles.appendFile(request.destinationPath, partialPath);
    return firstByte + rangeBytes;
  } finally {
    await device.fileSystem.removePath(request.destinationPath);
  }
}

export async function downloadAsset(
  config: AssetDownloadConfig,
): Promise<void> {
  const { device, models, asset, signal } = config;
  const partialPath = models.getPartialPath(asset);
  let { downloadedBytes } = asset;

  // An interrupted append can leave bytes that the record does not count.
  await (downloadedBytes === 0
    ? device.fileSystem.removePath(partialPath)
    : device.binaryFiles.truncateFile(partialPath, downloadedBytes));
  await models.updatePendingAsset(asset.kind, { state: 'downloading' });
  while (downloadedBytes < asset.sizeBytes) {
    await config.assertNetworkAllowed();
    assertNotAborted(signal);
    downloadedBytes = await downloadNextRange(config, downloadedBytes);
    await models.updatePendingAsset(asset.kind, { downloadedBytes });
  }

  await models.updatePendingAsset(asset.kind, { state: 'verifying' });
  if ((await device.fileSystem.computeSha256(partialPath)) !== asset.sha256) {
    await models.updatePendingAsset(asset.kind, {
      state: 'corrupt',
      downloadedBytes: 0,
    });
    await device.fileSystem.removePath(partialPath);
    throw new AppError('models.error.checksum');
  }
  await models.installAsset(asset);
}
