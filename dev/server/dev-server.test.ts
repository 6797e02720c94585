import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { WebSocket } from 'ws';
import {
  addCleanup,
  createTemporaryDirectory,
} from '../../test/support/cleanup';
import { startCannedEngines } from '../engines/canned-engines';
import { RpcPeer } from '../rpc/rpc-peer';
import { startDevServer } from './dev-server';

let server;
let engines;
let rootDirectory;
let outsidePath;

beforeEach(async () => {
  rootDirectory = createTemporaryDirectory();
  outsidePath = join(createTemporaryDirectory(), 'outside.txt');
  writeFileSync(outsidePath, 'outside');
  writeFileSync(join(rootDirectory, 'inside.txt'), 'inside');
  engines = await startCannedEngines();
  server = await startDevServer({
    port: 0,
    rootDirectory,
    engineSets: { canned: engines },
    createPageHandler: async () => (_, response) => response.end(),
  });
  addCleanup(() =>
    Promise.all([server.closeServer(), engines.closeEngineSet()]),
  );
});

async function requestFile(path, headers) {
  const [response] = await once(
    get(`${server.url}/file?${new URLSearchParams({ path })}`, { headers }),
    'response',
  );
  return response.resume().statusCode;
}

async function connectPeer(origin) {
  const socket = new WebSocket(`${server.url}/device?engines=canned`, {
    origin,
  });
  const peer = new RpcPeer(text => socket.send(text));
  socket.on('message', data => peer.receiveText(String(data)));
  await once(socket, 'open');
  return peer;
}

test.each([
  ['its own page', { 'sec-fetch-site': 'same-origin' }, 200],
  ['another site', { 'sec-fetch-site': 'cross-site' }, 403],
  [
    'another host name',
    { 'sec-fetch-site': 'same-origin', host: 'other.invalid' },
    403,
  ],
])(
  'a file request from %s gets its status',
  async (_, headers, expectedStatus) => {
    expect(await requestFile(join(rootDirectory, 'inside.txt'), headers)).toBe(
      expectedStatus,
    );
  },
);

test('a file outside the data directory is refused', async () => {
  expect(await requestFile(outsidePath, { origin: server.url })).toBe(403);
});

test('a socket from another origin is refused', async () => {
  await expect(connectPeer('http://other.invalid')).rejects.toMatchObject({
    code: 'ECONNRESET',
  });
});

test.each([
  ['fileSystem.readText', () => [outsidePath]],
  ['sqlDriver.openConnection', () => ['../outside.sqlite']],
  [
    'rangeDownloader.downloadRange',
    () => [
      {
        url: engines.modelServer.getUrl('unlisted'),
        destinationPath: join(rootDirectory, 'canned/file'),
      },
    ],
  ],
  ['session.closeSession', () => []],
])('%s cannot reach beyond the notebook', async (method, createArgs) => {
  const peer = await connectPeer(server.url);

  await expect(peer.callMethod(method, createArgs())).rejects.toThrow(
    /unknown or reaches outside/,
  );
});
