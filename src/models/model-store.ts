/** Keeps the model records and the files they describe consistent. */
import { createStore } from 'zustand/vanilla';
import { Emitter } from '../common/emitter';
import type { Device } from '../device/device';
import type { ModelKind, ModelPair } from '../device/model-catalog';
import type { ModelProvider } from '../engines/types';
import type { Database } from '../storage/database';
import { removeOrphanFiles } from '../storage/orphan-files';
import { insertRows } from '../storage/sql-executor';
import {
  buildAbsentAsset,
  findInstalledAsset,
  findPendingAsset,
  findSelectedPair,
  MODEL_KINDS,
  type ModelAsset,
} from './model-assets';

export interface ModelStoreConfig {
  device: Pick<Device, 'fileSystem' | 'binaryFiles' | 'modelCatalog'>;
  database: Database;
}

export class ModelStore implements ModelProvider {
  readonly state = createStore<{ assets: ModelAsset[] }>(() => ({
    assets: [],
  }));
  readonly installations = new Emitter<ModelKind>();
  readonly directory: string;

  constructor(private readonly config: ModelStoreConfig) {
    this.directory = `${config.device.fileSystem.dataDirectory}/models`;
  }

  /** Checks sizes only: hashing a gigabyte at every launch takes seconds. */
  async loadAssets(defaultPair: ModelPair): Promise<void> {
    const { device, database } = this.config;
    await device.fileSystem.createDirectory(this.directory);
    const storedAssets = await database.executeSql<ModelAsset>(
      'SELECT * FROM model_assets',
    );
    this.state.setState({ assets: storedAssets });
    if (storedAssets.length === 0) {
      await this.adoptInstalledFiles();
    }
    for (const asset of storedAssets) {
      await (asset.state === 'ready'
        ? this.checkInstalledAsset(asset)
        : this.checkPendingAsset(asset));
    }
    if (!findSelectedPair(device.modelCatalog, this.getAssets())) {
      await this.selectPair(defaultPair);
    }
    await this.removeUnusedFiles();
  }

  getAssets(): ModelAsset[] {
    return this.state.getState().assets;
  }

  getModelPath(kind: ModelKind): string | null {
    const asset = findInstalledAsset(this.getAssets(), kind);
    return asset ? this.getInstalledPath(asset) : null;
  }

  getPartialPath(asset: ModelAsset): string {
    return `${this.getInstalledPath(asset)}.partial`;
  }

  async verifyModel(kind: ModelKind): Promise<void> {
    const { fileSystem } = this.config.device;
    const asset = findInstalledAsset(this.getAssets(), kind);
    if (asset && (await this.checkInstalledAsset(asset))) {
      const sha256 = await fileSystem.computeSha256(
        this.getInstalledPath(asset),
      );
      if (sha256 !== asset.sha256) {
        await this.uninstallAsset(asset, 'corrupt');
      }
    }
  }

  /** Installed models stay in use until their replacements are verified. */
  async selectPair(
    pair: ModelPair,
    { forceDownload = false } = {},
  ): Promise<void> {
    const assets = MODEL_KINDS.flatMap(kind => {
      const installed = findInstalledAsset(this.getAssets(), kind);
      const pending = findPendingAsset(this.getAssets(), kind);
      if (installed?.sha256 === pair[kind].sha256 && !forceDownload) {
        return [installed];
      }
      const target =
        pending?.sha256 === pair[kind].sha256
          ? pending
          : buildAbsentAsset(kind, pair[kind]);
      return installed ? [installed, target] : [target];
    });
    await this.saveAssets(assets);
    await this.removeUnusedFiles();
  }

  updatePendingAsset(
    kind: ModelKind,
    changes: Partial<Pick<ModelAsset, 'state' | 'downloadedBytes'>>,
  ): Promise<void> {
    const pending = findPendingAsset(this.getAssets(), kind);
    return this.saveAssets(
      this.getAssets().map(asset =>
        asset === pending ? { ...asset, ...changes } : asset,
      ),
    );
  }

  /** Call it only after the partial file's checksum has passed. */
  async installAsset(asset: ModelAsset): Promise<void> {
    const { binaryFiles } = this.config.device;
    await binaryFiles.syncFile(this.getPartialPath(asset));
    await binaryFiles.renameFile(
      this.getPartialPath(asset),
      this.getInstalledPath(asset),
    );
    await this.markInstalled(asset);
    await this.removeUnusedFiles();
    this.installations.emitEvent(asset.kind);
  }

  async saveAssets(assets: ModelAsset[]): Promise<void> {
    this.state.setState({ assets });
    await this.config.database.runTransaction([], async transaction => {
      await transaction.executeSql('DELETE FROM model_assets');
      await insertRows(
        transaction,
        'model_assets',
        assets.map(asset => ({ ...asset })),
      );
    });
  }

  private getInstalledPath(asset: ModelAsset): string {
    return `${this.directory}/${asset.fileName}`;
  }

  /** Only a verified file gets its final name, so it needs no second hash. */
  private async adoptInstalledFiles(): Promise<void> {
    const { modelCatalog, fileSystem } = this.config.device;
    for (const asset of modelCatalog.flatMap(pair =>
      MODEL_KINDS.map(kind => buildAbsentAsset(kind, pair[kind])),
    )) {
      if (
        (await fileSystem.getFileSize(this.getInstalledPath(asset))) ===
        asset.sizeBytes
      ) {
        await this.markInstalled(asset);
      }
    }
  }

  /** Returns whether the asset is still installed. */
  private async checkInstalledAsset(asset: ModelAsset): Promise<boolean> {
    const sizeBytes = await this.config.device.fileSystem.getFileSize(
      this.getInstalledPath(asset),
    );
    if (sizeBytes !== asset.sizeBytes) {
      await this.uninstallAsset(
        asset,
        sizeBytes === null ? 'absent' : 'corrupt',
      );
    }
    return sizeBytes === asset.sizeBytes;
  }

  private async checkPendingAsset(asset: ModelAsset): Promise<void> {
    const { fileSystem } = this.config.device;
    const partialBytes = await fileSystem.getFileSize(
      this.getPartialPath(asset),
    );
    const installedBytes = await fileSystem.getFileSize(
      this.getInstalledPath(asset),
    );
    if (
      asset.state === 'verifying' &&
      partialBytes === null &&
      installedBytes === asset.sizeBytes
    ) {
      // The process ended between the rename and the database write.
      await this.markInstalled(asset);
    } else if ((partialBytes ?? 0) < asset.downloadedBytes) {
      await this.updatePendingAsset(asset.kind, {
        downloadedBytes: partialBytes ?? 0,
      });
    }
  }

  private markInstalled(asset: ModelAsset): Promise<void> {
    return this.saveAssets([
      ...this.getAssets().filter(other => other.kind !== asset.kind),
      { ...asset, downloadedBytes: asset.sizeBytes, state: 'ready' },
    ]);
  }

  private async uninstallAsset(
    asset: ModelAsset,
    state: 'absent' | 'corrupt',
  ): Promise<void> {
    const pending = findPendingAsset(this.getAssets(), asset.kind);
    await this.saveAssets([
      ...this.getAssets().filter(other => other.kind !== asset.kind),
      pending ?? { ...asset, downloadedBytes: 0, state },
    ]);
    await this.config.device.fileSystem.removePath(
      this.getInstalledPath(asset),
    );
  }

  private removeUnusedFiles(): Promise<void> {
    const usedPaths = this.getAssets().map(asset =>
      asset.state === 'ready'
        ? this.getInstalledPath(asset)
        : this.getPartialPath(asset),
    );
    return removeOrphanFiles(
      this.config.device.fileSystem,
      this.directory,
      usedPaths,
    );
  }
}
