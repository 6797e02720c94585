/** `npm run dev` */
import { join, resolve } from 'node:path';
import { startCannedEngines } from '../engines/canned-engines';
import { startRealEngines } from '../engines/real-engines';
import { startDevServer } from './dev-server';
import { createViteConfig, PROJECT_DIRECTORY } from './vite-config';

const DEFAULT_PORT = 5173;
const SOURCE_ENTRIES = [
  'App.tsx',
  'global.css',
  'package.json',
  'src',
  'dev',
  'node_modules',
];

async function runDevServer(): Promise<void> {
  const { createServer } = await import('vite');
  const { url } = await startDevServer({
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    rootDirectory: resolve(PROJECT_DIRECTORY, '.sayleaf'),
    engineSets: {
      real: await startRealEngines(),
      canned: await startCannedEngines(),
    },
    async createPageHandler(server) {
      const vite = await createServer({
        ...createViteConfig('development'),
        server: {
          middlewareMode: true,
          ws: { server },
          cors: false,
          fs: {
            allow: SOURCE_ENTRIES.map(entry => join(PROJECT_DIRECTORY, entry)),
          },
          watch: { ignored: ['**/build/**', '**/third_party/**'] },
        },
      });
      return vite.middlewares;
    },
  });
  console.log(`Sayleaf is running at ${url}`);
}

runDevServer().catch(error => {
  console.error(error.message);
  process.exit(1);
});
