/** What the page and the dev process agree on, beyond Device's interfaces. */
import type { ModelCatalog } from '../../src/device/model-catalog';

export const DEVICE_SOCKET_PATH = '/device';
/** GET and PUT of the file named by the `path` query parameter. */
export const FILE_ROUTE_PATH = '/file';

/** The localStorage key of the dev panel's settings. */
export const SIMULATION_STORAGE_KEY = 'sayleaf.simulation';

export interface SessionInfo {
  dataDirectory: string;
  cacheDirectory: string;
  modelCatalog: ModelCatalog;
  coreCount: number;
}
