/** Starts, pauses and resumes the model download under the Wi-Fi rule. */
import { createStore } from 'zustand/vanilla';
import {
  AppError,
  describeError,
  type ErrorHandler,
} from '../common/app-error';
import type { Device } from '../device/device';
import type { ModelPair } from '../device/model-catalog';
import type { NetworkStatus } from '../device/network';
import { BackgroundLease } from '../engines/background-lease';
import type { TextKey } from '../i18n/text';
import { assertFreeSpace } from '../storage/free-space';
import { downloadAsset } from './asset-download';
import {
  findModelFile,
  getDownloadProgress,
  listPendingAssets,
  type ModelAsset,
} from './model-assets';
import type { ModelStore } from './model-store';

/** Failures that end by themselves when the network changes. */
const NETWORK_ERROR_KEYS: readonly TextKey[] = [
  'models.error.wifi',
  'models.error.metered',
  'models.error.connection',
];

export interface DownloadState {
  isDownloading: boolean;
  network: NetworkStatus;
  /** Why the last attempt ended, unless the user paused it. */
  failure: { message: string; needsRetry: boolean } | null;
}

export interface DownloadServiceConfig {
  device: Device;
  models: ModelStore;
  onError: ErrorHandler;
}

function isInProgress(asset: ModelAsset): boolean {
  return asset.state === 'downloading' || asset.state === 'verifying';
}

export class DownloadService {
  readonly state = createStore<DownloadState>(() => ({
    isDownloading: false,
    network: { type: 'none', isMetered: false },
    failure: null,
  }));
  private attempt: {
    controller: AbortController;
    completion: Promise<void>;
  } | null = null;
  /** True from Download until Pause, success, or a failure that needs Retry. */
  private isRequested = false;
  private isMeteredAllowed = false;
  private readonly lease: BackgroundLease;

  constructor(private readonly config: DownloadServiceConfig) {
    const { device, onError } = config;
    this.lease = new BackgroundLease({
      backgroundTasks: device.backgroundTasks,
      kind: 'download',
      onError,
    });
    device.networkGate.addChangeListener(network =>
      this.handleNetworkChange(network),
    );
    device.systemMonitor.addForegroundListener(isForeground => {
      if (isForeground) {
        this.resumeIfRequested();
      }
    });
  }

  /** Continues a download that was running when the process ended. */
  async restoreDownload(): Promise<void> {
    this.isRequested = this.config.models.getAssets().some(isInProgress);
    await this.markAssetsPaused();
    this.handleNetworkChange(await this.config.device.networkGate.getStatus());
  }

  /** Resolves when the attempt ends. `state.failure` holds any error. */
  startDownload({ allowMetered = false } = {}): Promise<void> {
    if (!this.attempt) {
      this.isRequested = true;
      this.isMeteredAllowed = allowMetered;
      const controller = new AbortController();
      this.attempt = {
        controller,
        completion: this.runAttempt(controller.signal),
      };
    }
    return this.attempt.completion;
  }

  async pauseDownload(): Promise<void> {
    this.isRequested = false;
    this.attempt?.controller.abort();
    await this.attempt?.completion;
  }

  async selectPair(
    pair: ModelPair,
    options?: { forceDownload: boolean },
  ): Promise<void> {
    await this.pauseDownload();
    await this.config.models.selectPair(pair, options);
    this.state.setState({ failure: null });
  }

  private async runAttempt(signal: AbortSignal): Promise<void> {
    this.state.setState({ isDownloading: true, failure: null });
    this.lease.acquireLease();
    let failure: DownloadState['failure'] = null;
    try {
      await this.downloadPendingAssets(signal);
      this.isRequested = false;
    } catch (error) {
      if (this.isRequested) {
        // While the download is requested, only a network change aborts it.
        const cause =
          this.findNetworkError(this.state.getState().network) ??
          (signal.aborted ? new AppError('models.error.connection') : error);
        this.isRequested =
          cause instanceof AppError &&
          NETWORK_ERROR_KEYS.includes(cause.textKey);
        failure = {
          message: describeError(cause),
          needsRetry: !this.isRequested,
        };
      }
      await this.markAssetsPaused();
    } finally {
      this.lease.releaseLease();
      this.attempt = null;
      this.state.setState({ isDownloading: false, failure });
    }
    if (signal.aborted) {
      // Wi-Fi may have returned while the attempt was still ending.
      this.handleNetworkChange(this.state.getState().network);
    }
  }

  private async downloadPendingAssets(signal: AbortSignal): Promise<void> {
    const { device, models } = this.config;
    await this.assertNetworkAllowed();
    const { downloadedBytes, totalBytes } = getDownloadProgress(
      models.getAssets(),
    );
    await assertFreeSpace(device.fileSystem, totalBytes - downloadedBytes);

    for (const asset of listPendingAssets(models.getAssets())) {
      const file = findModelFile(device.modelCatalog, asset);
      if (!file) {
        throw new Error(`modelCatalog has no file with sha256=${asset.sha256}`);
      }
      await downloadAsset({
        device,
        models,
        asset,
        url: file.url,
        signal,
        assertNetworkAllowed: () => this.assertNetworkAllowed(),
      });
    }
  }

  private async assertNetworkAllowed(): Promise<void> {
    const network = await this.config.device.networkGate.getStatus();
    this.state.setState({ network });
    const error = this.findNetworkError(network);
    if (error) {
      throw error;
    }
  }

  private findNetworkError(network: NetworkStatus): AppError | null {
    if (network.type !== 'wifi') {
      return new AppError('models.error.wifi');
    }
    return network.isMetered && !this.isMeteredAllowed
      ? new AppError('models.error.metered')
      : null;
  }

  private handleNetworkChange(network: NetworkStatus): void {
    this.state.setState({ network });
    if (this.findNetworkError(network)) {
      this.attempt?.controller.abort();
    } else {
      this.resumeIfRequested();
    }
  }

  private resumeIfRequested(): void {
    if (this.isRequested) {
      this.startDownload({ allowMetered: this.isMeteredAllowed }).catch(
        this.config.onError,
      );
    }
  }

  private async markAssetsPaused(): Promise<void> {
    const { models } = this.config;
    for (const asset of models.getAssets().filter(isInProgress)) {
      await models.updatePendingAsset(asset.kind, { state: 'paused' });
    }
  }
}
