import type { Device } from '../../src/device/device';
import { createNodeArchiver } from './node-archiver';
import { createNodeBinaryFiles } from './node-binary-files';
import { createNodeFileSystem } from './node-file-system';
import { createNodeKeyValueStore } from './node-key-value-store';
import { createNodeRangeDownloader } from './node-range-downloader';
import { createNodeSqlDriver } from './node-sql-driver';

export type NodeStorage = Pick<
  Device,
  | 'fileSystem'
  | 'binaryFiles'
  | 'archiver'
  | 'sqlDriver'
  | 'keyValueStore'
  | 'rangeDownloader'
>;

/** The parts of a Device that write files, all under `rootDirectory`. */
export function createNodeStorage(rootDirectory: string): NodeStorage {
  const fileSystem = createNodeFileSystem(rootDirectory);
  return {
    fileSystem,
    binaryFiles: createNodeBinaryFiles(),
    archiver: createNodeArchiver(),
    sqlDriver: createNodeSqlDriver(fileSystem.dataDirectory),
    keyValueStore: createNodeKeyValueStore(rootDirectory),
    rangeDownloader: createNodeRangeDownloader(),
  };
}
