/** Loads the phone's model runtime and its adapters into this Node process. */
import { createRequire } from 'node:module';
import type { ModelRuntime } from '@sayleaf/model-runtime';
import { createRuntimeAdapters } from '../../src/native/runtime/runtime-adapters';
import type { RuntimeAdapters } from '../../src/native/runtime/runtime-adapters';
import { buildRuntime } from './build-runtime';
import type { BuildOptions } from './cmake';

/** The global that loading the addon defines. */
declare const NitroModulesProxy: {
  createHybridObject(name: 'ModelRuntime'): ModelRuntime;
};

const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Node does not see native threads, so a timer holds its event loop open. */
async function keepAliveDuring(call: () => unknown): Promise<unknown> {
  const timer = setInterval(() => {}, MAX_TIMER_DELAY_MS);
  try {
    return await call();
  } finally {
    clearInterval(timer);
  }
}

/** Every method of `adapter` must return a promise. */
function addKeepAlive<Adapter extends object>(adapter: Adapter): Adapter {
  const entries = Object.entries(adapter).map(([name, member]) => [
    name,
    typeof member === 'function'
      ? (...args: unknown[]) => keepAliveDuring(() => member(...args))
      : member,
  ]);
  return Object.fromEntries(entries);
}

/** Each call returns an independent runtime. It works on the main thread only. */
export async function loadNodeRuntime(
  options: BuildOptions = {},
): Promise<RuntimeAdapters> {
  createRequire(__filename)(await buildRuntime(options));
  const { transcriber, generator, audioCodec, binaryFiles } =
    createRuntimeAdapters(NitroModulesProxy.createHybridObject('ModelRuntime'));
  return {
    transcriber: addKeepAlive({
      ...transcriber,
      openAudio: async (path: string) =>
        addKeepAlive(await transcriber.openAudio(path)),
    }),
    generator: addKeepAlive(generator),
    audioCodec: addKeepAlive(audioCodec),
    binaryFiles: addKeepAlive(binaryFiles),
  };
}
