/** Tracks which models are in memory. The scheduler serializes all calls. */
import { AppError } from '../common/app-error';
import { GIGABYTE } from '../common/units';
import type { Engine } from '../device/engine';
import type { ModelKind } from '../device/model-catalog';
import type { SystemInfo } from '../device/system';
import type { ModelProvider } from './types';

/** A "6 GB" phone reports less, since the kernel reserves a part. */
const AMPLE_MEMORY_BYTES = 5.4 * GIGABYTE;
/** Memory bandwidth, not arithmetic, limits both engines beyond this. */
const MAX_THREAD_COUNT = 6;

export function hasAmpleMemory(systemInfo: SystemInfo): boolean {
  return systemInfo.totalMemoryBytes >= AMPLE_MEMORY_BYTES;
}

export function selectThreadCount(systemInfo: SystemInfo): number {
  return Math.min(systemInfo.performanceCoreCount, MAX_THREAD_COUNT);
}

export interface ModelLoaderConfig {
  engines: Record<ModelKind, Engine>;
  models: ModelProvider;
  systemInfo: SystemInfo;
}

export class ModelLoader {
  private readonly loadedModels = new Map<
    ModelKind,
    { path: string; useGpu: boolean }
  >();

  constructor(private readonly config: ModelLoaderConfig) {}

  async ensureModelLoaded(kind: ModelKind, useGpu: boolean): Promise<void> {
    const { engines, models, systemInfo } = this.config;
    const path = this.requireModelPath(kind);
    const loadedModel = this.loadedModels.get(kind);
    if (loadedModel?.path === path && loadedModel.useGpu === useGpu) {
      return;
    }

    const conserveMemory = !hasAmpleMemory(systemInfo);
    if (conserveMemory) {
      await this.unloadModels();
    }
    this.loadedModels.delete(kind);
    const threadCount = selectThreadCount(systemInfo);
    try {
      await engines[kind].loadModel(path, {
        threadCount,
        useGpu,
        conserveMemory,
      });
    } catch (error) {
      await models.verifyModel(kind);
      this.requireModelPath(kind);
      throw error;
    }
    this.loadedModels.set(kind, { path, useGpu });
  }

  async unloadModels(retainedKind?: ModelKind): Promise<void> {
    for (const kind of [...this.loadedModels.keys()]) {
      if (kind !== retainedKind) {
        this.loadedModels.delete(kind);
        await this.config.engines[kind].unloadModel();
      }
    }
  }

  private requireModelPath(kind: ModelKind): string {
    const path = this.config.models.getModelPath(kind);
    if (path === null) {
      throw new AppError('error.modelMissing');
    }
    return path;
  }
}
