/** Builds the phone's screens for a browser. The only alias is the renderer. */
import { resolve } from 'node:path';
import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import type { InlineConfig, Plugin } from 'vite';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');
export const PAGE_BUILD_DIRECTORY = resolve(PROJECT_DIRECTORY, 'build/page');
const PAGE_DIRECTORY = resolve(PROJECT_DIRECTORY, 'dev/browser');

// Libraries ship their browser builds as `.web.*` files.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' } as const;
const WORKLET_SOURCE_PATTERN =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller))\/.*\.js$|^(?!.*node_modules).*\/src\/.*\.tsx$/;

const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: WORKLET_SOURCE_PATTERN,
      code: /worklet|useAnimated|useDerivedValue/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: {
          plugins: filename.endsWith('.tsx') ? ['jsx', 'typescript'] : ['jsx'],
        },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
        sourceMaps: true,
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export function createViteConfig(
  mode: 'development' | 'production',
): InlineConfig {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };
  return {
    configFile: false,
    mode,
    root: PAGE_DIRECTORY,
    logLevel: 'warn',
    define,
    plugins: [{ ...workletsPlugin, enforce: 'pre' }],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
    css: {
      postcss: {
        plugins: [
          tailwindcss(resolve(PROJECT_DIRECTORY, 'tailwind.config.ts')),
        ],
      },
    },
    optimizeDeps: {
      include: ['nativewind/jsx-dev-runtime'],
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        plugins: [workletsPlugin],
      },
    },
    build: {
      outDir: PAGE_BUILD_DIRECTORY,
      emptyOutDir: true,
      assetsInlineLimit: 0,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 5000,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        checks: { moduleLevelDirective: false, pluginTimings: false },
        input: ['index.html', 'app.html'].map(page =>
          resolve(PAGE_DIRECTORY, page),
        ),
      },
    },
  };
}
