/** The Device parts that run in the dev process, reached over a WebSocket. */
import { createStore } from 'zustand/vanilla';
import { MEGABYTE } from '../../src/common/units';
import type { Device } from '../../src/device/device';
import type { SqlConnection } from '../../src/device/sql';
import type { AudioSource } from '../../src/device/transcriber';
import type { EngineKind } from '../engines/types';
import type { NodeStorage } from '../node/node-storage';
import {
  DEVICE_SOCKET_PATH,
  FILE_ROUTE_PATH,
  type SessionInfo,
} from '../rpc/protocol';
import { RpcPeer } from '../rpc/rpc-peer';
import { simulationStore } from './simulation-store';

/** A safe lower bound, used until the built runtime reports its own size. */
const CONTEXT_TOKEN_COUNT_BEFORE_BUILD = 2048;
const DISCONNECTED_MESSAGE =
  'The dev process stopped, or the app is open in another tab. Reload this page.';

export const engineStatusStore = createStore<{
  buildFraction: number;
  isReady: boolean;
  errorMessage: string | null;
}>(() => ({
  buildFraction: 0,
  isReady: false,
  errorMessage: null,
}));

export type RemoteParts = NodeStorage &
  Pick<Device, 'transcriber' | 'generator' | 'audioCodec' | 'modelCatalog'>;

export function getFileUrl(path: string): string {
  return `${FILE_ROUTE_PATH}?${new URLSearchParams({ path })}`;
}

async function connectPeer(engineKind: EngineKind): Promise<RpcPeer> {
  const socket = new WebSocket(
    `ws://${location.host}${DEVICE_SOCKET_PATH}?engines=${engineKind}`,
  );
  const peer = new RpcPeer(text => {
    if (socket.readyState !== WebSocket.OPEN) {
      throw new Error(DISCONNECTED_MESSAGE);
    }
    socket.send(text);
  });
  socket.onmessage = event => peer.receiveText(event.data);
  await new Promise((resolve, reject) => {
    socket.onopen = resolve;
    socket.onclose = () => {
      reject(new Error(DISCONNECTED_MESSAGE));
      peer.closePeer(DISCONNECTED_MESSAGE);
      engineStatusStore.setState({ errorMessage: DISCONNECTED_MESSAGE });
    };
  });
  return peer;
}

/** Every member that `localMembers` lacks becomes a remote method. */
function createProxy<Part extends object>(
  peer: RpcPeer,
  targetName: string | number,
  localMembers: Partial<Part> = {},
): Part {
  return new Proxy(localMembers as Part, {
    get(target, name: string) {
      // `await` probes for `then`, which must not look like a method.
      if (name in target || name === 'then') {
        return Reflect.get(target, name);
      }
      return (...args: unknown[]) =>
        peer.callMethod(
          `${targetName}.${name}`,
          args.filter(arg => arg !== undefined),
        );
    },
  });
}

export async function connectRemoteParts(
  engineKind: EngineKind,
): Promise<{ parts: RemoteParts; coreCount: number }> {
  const peer = await connectPeer(engineKind);
  const { dataDirectory, cacheDirectory, modelCatalog, coreCount } =
    await peer.callMethod<SessionInfo>('session.getSessionInfo', []);

  const generatorMembers = {
    contextTokenCount: CONTEXT_TOKEN_COUNT_BEFORE_BUILD,
  };
  peer
    .callMethod<number>('session.prepareEngines', [
      (buildFraction: number) => engineStatusStore.setState({ buildFraction }),
    ])
    .then(
      contextTokenCount => {
        generatorMembers.contextTokenCount = contextTokenCount;
        engineStatusStore.setState({ isReady: true });
      },
      error => engineStatusStore.setState({ errorMessage: error.message }),
    );

  const parts: RemoteParts = {
    modelCatalog,
    fileSystem: createProxy<Device['fileSystem']>(peer, 'fileSystem', {
      dataDirectory,
      cacheDirectory,
      async getFreeBytes() {
        const { freeMegabytes } = simulationStore.getState();
        return freeMegabytes === null
          ? peer.callMethod('fileSystem.getFreeBytes', [])
          : freeMegabytes * MEGABYTE;
      },
    }),
    binaryFiles: createProxy(peer, 'binaryFiles'),
    archiver: createProxy(peer, 'archiver'),
    keyValueStore: createProxy(peer, 'keyValueStore'),
    rangeDownloader: createProxy(peer, 'rangeDownloader'),
    audioCodec: createProxy(peer, 'audioCodec'),
    generator: createProxy<Device['generator']>(
      peer,
      'generator',
      generatorMembers,
    ),
    transcriber: createProxy<Device['transcriber']>(peer, 'transcriber', {
      openAudio: async path =>
        createProxy<AudioSource>(
          peer,
          await peer.callMethod<number>('transcriber.openAudio', [path]),
        ),
    }),
    sqlDriver: {
      openConnection: async fileName =>
        createProxy<SqlConnection>(
          peer,
          await peer.callMethod<number>('sqlDriver.openConnection', [fileName]),
        ),
    },
  };
  return { parts, coreCount };
}
