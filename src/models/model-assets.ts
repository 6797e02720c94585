/**
 * The ModelAsset record. A kind has at most two: the installed one, whose state
 * is 'ready', and a pending one that replaces it once verified.
 */
import type {
  ModelCatalog,
  ModelFile,
  ModelKind,
  ModelPair,
} from '../device/model-catalog';
import type { SystemInfo } from '../device/system';
import { hasAmpleMemory } from '../engines/model-loader';

export interface ModelAsset {
  kind: ModelKind;
  fileName: string;
  sizeBytes: number;
  sha256: string;
  downloadedBytes: number;
  state:
    'absent' | 'downloading' | 'paused' | 'verifying' | 'ready' | 'corrupt';
}

/** In download order: notes can be transcribed before the larger file arrives. */
export const MODEL_KINDS: readonly ModelKind[] = ['stt', 'llm'];

export function findInstalledAsset(
  assets: readonly ModelAsset[],
  kind: ModelKind,
): ModelAsset | undefined {
  return assets.find(asset => asset.kind === kind && asset.state === 'ready');
}

export function findPendingAsset(
  assets: readonly ModelAsset[],
  kind: ModelKind,
): ModelAsset | undefined {
  return assets.find(asset => asset.kind === kind && asset.state !== 'ready');
}

export function listPendingAssets(assets: readonly ModelAsset[]): ModelAsset[] {
  return MODEL_KINDS.flatMap(kind => findPendingAsset(assets, kind) ?? []);
}

/** The assets that will be installed once every download has finished. */
export function listTargetAssets(assets: readonly ModelAsset[]): ModelAsset[] {
  return MODEL_KINDS.flatMap(
    kind =>
      findPendingAsset(assets, kind) ?? findInstalledAsset(assets, kind) ?? [],
  );
}

export function areModelsInstalled(assets: readonly ModelAsset[]): boolean {
  return MODEL_KINDS.every(kind => findInstalledAsset(assets, kind));
}

export function getDownloadProgress(assets: readonly ModelAsset[]): {
  downloadedBytes: number;
  totalBytes: number;
} {
  const targets = listTargetAssets(assets);
  return {
    downloadedBytes: targets.reduce(
      (sum, asset) => sum + asset.downloadedBytes,
      0,
    ),
    totalBytes: targets.reduce((sum, asset) => sum + asset.sizeBytes, 0),
  };
}

export function buildAbsentAsset(
  kind: ModelKind,
  { fileName, sizeBytes, sha256 }: ModelFile,
): ModelAsset {
  return {
    kind,
    fileName,
    sizeBytes,
    sha256,
    downloadedBytes: 0,
    state: 'absent',
  };
}

export function findModelFile(
  catalog: ModelCatalog,
  asset: ModelAsset,
): ModelFile | undefined {
  return catalog
    .map(pair => pair[asset.kind])
    .find(file => file.sha256 === asset.sha256);
}

export function findSelectedPair(
  catalog: ModelCatalog,
  assets: readonly ModelAsset[],
): ModelPair | undefined {
  const targetHashes = listTargetAssets(assets).map(asset => asset.sha256);
  return catalog.find(pair =>
    MODEL_KINDS.every(kind => targetHashes.includes(pair[kind].sha256)),
  );
}

export function recommendPair(
  catalog: ModelCatalog,
  systemInfo: SystemInfo,
): ModelPair {
  const standardPair = catalog.find(pair => pair.id === 'standard');
  const isCapable =
    hasAmpleMemory(systemInfo) && systemInfo.hasInt8MatrixMultiply;
  return isCapable && standardPair ? standardPair : catalog[0];
}
