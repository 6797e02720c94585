/** The production build of the page, for browser tests and benchmarks. */
import createStaticHandler from 'sirv';
import {
  startDevServer,
  type DevServer,
  type DevServerOptions,
} from './dev-server';
import { createViteConfig, PAGE_BUILD_DIRECTORY } from './vite-config';

export async function buildPage(): Promise<void> {
  const { build } = await import('vite');
  await build(createViteConfig('production'));
}

export function serveBuiltPage(
  options: Pick<DevServerOptions, 'rootDirectory' | 'engineSets'>,
): Promise<DevServer> {
  return startDevServer({
    ...options,
    port: 0,
    createPageHandler: async () => createStaticHandler(PAGE_BUILD_DIRECTORY),
  });
}
