/** Serves the page, its device socket and its files on loopback. */
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
  type Server,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import sendFile from 'send';
import { WebSocketServer, type WebSocket } from 'ws';
import type { EngineKind, EngineSet } from '../engines/types';
import { DEVICE_SOCKET_PATH, FILE_ROUTE_PATH } from '../rpc/protocol';
import { RpcPeer } from '../rpc/rpc-peer';
import { isFromOwnPage, isInsideDirectory, isOwnHost } from './access-guard';
import { DeviceSession } from './device-session';

export interface DevServerOptions {
  port: number;
  /** Holds one notebook for each kind of engine. */
  rootDirectory: string;
  engineSets: Partial<Record<EngineKind, EngineSet>>;
  createPageHandler(server: Server): Promise<RequestListener>;
}

export interface DevServer {
  url: string;
  closeServer(): Promise<void>;
}

function parseUrl(request: IncomingMessage): URL {
  return new URL(`http://127.0.0.1/${request.url?.slice(1)}`);
}

function handleFileRequest(
  rootDirectory: string,
  request: IncomingMessage,
  response: ServerResponse,
): void {
  const path = parseUrl(request).searchParams.get('path') ?? '';
  if (!isFromOwnPage(request) || !isInsideDirectory(rootDirectory, path)) {
    response.writeHead(403).end();
  } else if (request.method === 'PUT') {
    pipeline(request, createWriteStream(path)).then(
      () => response.end(),
      () => response.writeHead(500).end(),
    );
  } else {
    response.setHeader('Cache-Control', 'no-store');
    sendFile(request, encodeURI(path), { dotfiles: 'allow' }).pipe(response);
  }
}

async function serveSession(
  socket: WebSocket,
  session: DeviceSession,
): Promise<void> {
  const peer = new RpcPeer(
    text => socket.send(text),
    (method, args) => session.handleCall(method, args),
  );
  socket.on('message', data =>
    peer.receiveText(String(data)).catch(() => socket.terminate()),
  );
  await once(socket, 'close').catch(() => socket.terminate());
  peer.closePeer('The page closed');
  await session.closeSession();
}

export async function startDevServer({
  port,
  rootDirectory,
  engineSets,
  createPageHandler,
}: DevServerOptions): Promise<DevServer> {
  const server = createServer();
  const socketServer = new WebSocketServer({ noServer: true });
  const handlePageRequest = await createPageHandler(server);
  let sessionCompletion = Promise.resolve();

  async function closeSession(): Promise<void> {
    socketServer.clients.forEach(client => client.terminate());
    await sessionCompletion;
  }

  server.on('request', (request, response) => {
    if (!isOwnHost(request)) {
      response.writeHead(403).end();
    } else if (parseUrl(request).pathname === FILE_ROUTE_PATH) {
      handleFileRequest(rootDirectory, request, response);
    } else {
      handlePageRequest(request, response);
    }
  });

  server.on('upgrade', async (request, rawSocket, head) => {
    const url = parseUrl(request);
    if (url.pathname !== DEVICE_SOCKET_PATH) {
      return;
    }
    const kind =
      url.searchParams.get('engines') === 'canned' ? 'canned' : 'real';
    const engines = engineSets[kind];
    if (!engines || !isFromOwnPage(request)) {
      rawSocket.destroy();
      return;
    }
    // As on a phone, only one instance of the app has the notebook open.
    await closeSession();
    socketServer.handleUpgrade(request, rawSocket, head, socket => {
      sessionCompletion = serveSession(
        socket,
        new DeviceSession(join(rootDirectory, kind), engines),
      );
    });
  });

  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async closeServer() {
      await closeSession();
      server.close();
      server.closeAllConnections();
    },
  };
}
