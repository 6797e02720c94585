import { readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { ModelFile, ModelKind } from '../../src/device/model-catalog';
import { MODEL_CATALOG } from '../../src/models/model-catalog';
import { startModelServer, type ModelServer } from '../model-server';
import { computeSha256 } from '../node/node-file-system';
import { loadNodeRuntime } from '../runtime/load-runtime';
import type { EngineSet } from './types';

export type ModelPaths = Record<ModelKind, string>;

const EXTENSIONS: Record<ModelKind, string> = { stt: '.pt', llm: '.gguf' };

/** Prefers the smallest shipped model, then any file of the right type. */
function findModelPath(directory: string, kind: ModelKind): string {
  const fileNames = readdirSync(directory).filter(name =>
    name.endsWith(EXTENSIONS[kind]),
  );
  const fileName =
    MODEL_CATALOG.map(pair => pair[kind].fileName).find(name =>
      fileNames.includes(name),
    ) ?? fileNames[0];
  if (fileName === undefined) {
    throw new Error(
      `No ${EXTENSIONS[kind]} model file exists in directory=${directory}`,
    );
  }
  return join(directory, fileName);
}

/** Returns the files in MODELS_DIR, or undefined when it is not set. */
export function findLocalModels(): ModelPaths | undefined {
  const directory = process.env.MODELS_DIR;
  return directory
    ? {
        stt: findModelPath(directory, 'stt'),
        llm: findModelPath(directory, 'llm'),
      }
    : undefined;
}

async function describeLocalFile(
  path: string,
  modelServer: ModelServer,
): Promise<ModelFile> {
  const fileName = basename(path);
  return {
    displayName: fileName,
    license: 'Unknown',
    fileName,
    url: modelServer.getUrl(fileName),
    sizeBytes: statSync(path).size,
    sha256: await computeSha256(path),
  };
}

/** Local models are served on loopback, so Download works as it does on a phone. */
export async function startRealEngines(
  localModels = findLocalModels(),
): Promise<EngineSet> {
  const loadParts: EngineSet['loadParts'] = onProgress =>
    loadNodeRuntime({ onProgress });
  if (!localModels) {
    return {
      modelCatalog: MODEL_CATALOG,
      loadParts,
      closeEngineSet: async () => {},
    };
  }
  const modelServer = await startModelServer(
    Object.fromEntries(
      Object.values(localModels).map(path => [basename(path), path]),
    ),
  );
  const stt = await describeLocalFile(localModels.stt, modelServer);
  const llm = await describeLocalFile(localModels.llm, modelServer);
  const id =
    MODEL_CATALOG.find(pair => pair.stt.sha256 === stt.sha256)?.id ?? 'light';
  return {
    modelCatalog: [{ id, stt, llm }],
    loadParts,
    closeEngineSet: () => modelServer.closeServer(),
  };
}
