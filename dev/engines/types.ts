import type { Device } from '../../src/device/device';
import type { ModelCatalog } from '../../src/device/model-catalog';

export type EngineKind = 'real' | 'canned';

export type EngineParts = Pick<
  Device,
  'transcriber' | 'generator' | 'audioCodec'
> &
  Partial<Pick<Device, 'binaryFiles'>>;

/** A pair of engines with the model files that they accept. */
export interface EngineSet {
  modelCatalog: ModelCatalog;
  /** The real engines compile on first use, which takes minutes. */
  loadParts(onBuildProgress?: (fraction: number) => void): Promise<EngineParts>;
  closeEngineSet(): Promise<void>;
}
