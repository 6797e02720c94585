/** The Node half of one page's Device: files, SQLite and the engines. */
import { availableParallelism } from 'node:os';
import type { SqlConnection } from '../../src/device/sql';
import type { AudioSource } from '../../src/device/transcriber';
import type { EngineParts, EngineSet } from '../engines/types';
import { createNodeStorage, type NodeStorage } from '../node/node-storage';
import type { SessionInfo } from '../rpc/protocol';
import { createCallGuard, type CallGuard } from './call-guard';

type Target = Record<string, (...args: unknown[]) => unknown>;

const ENGINE_PART_NAMES = ['transcriber', 'generator', 'audioCodec'];

export class DeviceSession {
  private readonly storage: NodeStorage;
  private readonly isCallAllowed: CallGuard;
  /** Open connections and audio sources. The page refers to them by index. */
  private readonly handles: (SqlConnection | AudioSource)[] = [];
  private engineParts: Promise<EngineParts> | null = null;

  constructor(
    private readonly rootDirectory: string,
    private readonly engines: EngineSet,
  ) {
    this.storage = createNodeStorage(rootDirectory);
    this.isCallAllowed = createCallGuard({
      rootDirectory,
      modelCatalog: engines.modelCatalog,
    });
  }

  /** `method` is "<part or handle index>.<method name>". */
  async handleCall(method: string, args: unknown[]): Promise<unknown> {
    const [targetName = '', methodName = ''] = method.split('.');
    if (!this.isCallAllowed(methodName, args)) {
      throw new Error(
        `method=${method} is unknown or reaches outside the data directory`,
      );
    }
    const target = (await this.resolveTarget(targetName)) as Target;
    const result = await target[methodName]!(...args);
    const isHandle =
      methodName === 'openConnection' || methodName === 'openAudio';
    return isHandle
      ? this.handles.push(result as SqlConnection | AudioSource) - 1
      : result;
  }

  getSessionInfo(): SessionInfo {
    const { dataDirectory, cacheDirectory } = this.storage.fileSystem;
    return {
      dataDirectory,
      cacheDirectory,
      modelCatalog: this.engines.modelCatalog,
      coreCount: availableParallelism(),
    };
  }

  /** Resolves to the generator's context size once the engines are built. */
  async prepareEngines(
    onBuildProgress: (fraction: number) => void,
  ): Promise<number> {
    return (await this.loadEngineParts(onBuildProgress)).generator
      .contextTokenCount;
  }

  /** Releases what a killed app's process would. */
  async closeSession(): Promise<void> {
    await Promise.allSettled(
      this.handles.map(handle =>
        'closeAudio' in handle ? handle.closeAudio() : handle.closeConnection(),
      ),
    );
    // Not awaited: the engines may still be compiling.
    Promise.allSettled([
      this.engineParts?.then(parts =>
        Promise.all([
          parts.transcriber.unloadModel(),
          parts.generator.unloadModel(),
        ]),
      ),
    ]);
  }

  private loadEngineParts(
    onBuildProgress?: (fraction: number) => void,
  ): Promise<EngineParts> {
    this.engineParts ??= this.engines.loadParts(onBuildProgress);
    return this.engineParts;
  }

  private async resolveTarget(name: string): Promise<unknown> {
    if (name === 'session') {
      return this;
    }
    if (ENGINE_PART_NAMES.includes(name)) {
      return (await this.loadEngineParts())[name as keyof EngineParts];
    }
    return (
      this.storage[name as keyof NodeStorage] ?? this.handles[Number(name)]
    );
  }
}
