/** The calls that the page may make, and the paths that each one touches. */
import { basename } from 'node:path';
import { z } from 'zod';
import type { ModelCatalog } from '../../src/device/model-catalog';
import { isInsideDirectory } from './access-guard';

export interface CallScope {
  rootDirectory: string;
  modelCatalog: ModelCatalog;
}

const METHODS_WITHOUT_PATHS = [
  'getSessionInfo',
  'prepareEngines',
  'prepareDirectories',
  'getFreeBytes',
  'getItem',
  'setItem',
  'removeItem',
  'closeConnection',
  'unloadModel',
  'countTokens',
  'generateText',
  'detectSpeech',
  'transcribeWindow',
  'closeAudio',
];
const METHODS_WITH_ONE_PATH = [
  'createDirectory',
  'listDirectory',
  'getFileSize',
  'removePath',
  'readText',
  'writeText',
  'computeSha256',
  'readBytes',
  'writeBytes',
  'truncateFile',
  'syncFile',
  'listEntries',
  'loadModel',
  'openAudio',
  'measureDurationMs',
  'measureLevels',
];
const METHODS_WITH_TWO_PATHS = [
  'copyFile',
  'appendFile',
  'renameFile',
  'encodeAac',
];

export type CallGuard = (methodName: string, args: unknown[]) => boolean;

export function createCallGuard({
  rootDirectory,
  modelCatalog,
}: CallScope): CallGuard {
  const path = z
    .string()
    .refine(value => isInsideDirectory(rootDirectory, value));
  const modelUrl = z.enum(
    modelCatalog.flatMap(pair => [pair.stt.url, pair.llm.url]),
  );
  // The schemas of each method's leading arguments.
  const schemasByMethod = new Map<string, z.ZodType[]>([
    [
      'openConnection',
      [z.string().refine(fileName => basename(fileName) === fileName)],
    ],
    // These two statements can name a file.
    [
      'executeSql',
      [z.string().refine(sql => !/\b(attach|vacuum)\b/i.test(sql))],
    ],
    ['downloadRange', [z.object({ url: modelUrl, destinationPath: path })]],
    [
      'createArchive',
      [z.object({ archivePath: path, sourcePaths: z.array(path) })],
    ],
    [
      'extractArchive',
      [z.object({ archivePath: path, outputDirectory: path })],
    ],
  ]);
  METHODS_WITHOUT_PATHS.forEach(name => schemasByMethod.set(name, []));
  METHODS_WITH_ONE_PATH.forEach(name => schemasByMethod.set(name, [path]));
  METHODS_WITH_TWO_PATHS.forEach(name =>
    schemasByMethod.set(name, [path, path]),
  );

  return (methodName, args) =>
    schemasByMethod
      .get(methodName)
      ?.every((schema, index) => schema.safeParse(args[index]).success) ??
    false;
}
