/** A loopback model host with Range support and injectable faults. */
import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export type ServerFault =
  | 'disconnect'
  | 'stall'
  | 'ignoreRange'
  | 'redirect'
  | 'corrupt'
  | 'loginPage'
  | 404
  | 416
  | 503;

export interface ServedRequest {
  fileName: string;
  firstByte: number;
}

/** File content, or the path of a file that holds it. */
export type ServedFile = Buffer | string;

export interface ModelServer {
  readonly requests: ServedRequest[];
  /** Assign to it to make selected requests fail. */
  selectFault(request: ServedRequest): ServerFault | null;
  getUrl(fileName: string): string;
  closeServer(): Promise<void>;
}

function getSize(file: ServedFile): number {
  return typeof file === 'string' ? statSync(file).size : file.length;
}

async function readRange(
  file: ServedFile,
  start: number,
  end: number,
): Promise<Buffer> {
  return typeof file === 'string'
    ? buffer(createReadStream(file, { start, end }))
    : file.subarray(start, end + 1);
}

function sendBody(
  response: ServerResponse,
  body: Buffer,
  fault: ServerFault | null,
): void {
  response.setHeader('Content-Length', body.length);
  const firstHalf = body.subarray(0, body.length / 2);
  if (fault === 'stall') {
    response.write(firstHalf);
  } else if (fault === 'disconnect') {
    response.write(firstHalf, () => response.destroy());
  } else {
    response.end(fault === 'corrupt' ? body.map(byte => byte ^ 0xff) : body);
  }
}

export async function startModelServer(
  files: Record<string, ServedFile>,
): Promise<ModelServer> {
  const filesByName = new Map(Object.entries(files));

  async function handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    const fileName = decodeURIComponent(url.pathname.slice(1));
    const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.range ?? '');
    const firstByte = Number(range?.[1] ?? 0);
    modelServer.requests.push({ fileName, firstByte });

    const file = filesByName.get(fileName);
    const fault = modelServer.selectFault({ fileName, firstByte });
    if (file === undefined) {
      response.writeHead(404).end();
    } else if (typeof fault === 'number') {
      response.writeHead(fault).end();
    } else if (fault === 'loginPage') {
      response
        .writeHead(200, { 'Content-Type': 'text/html' })
        .end('<h1>Sign in</h1>');
    } else if (fault === 'redirect' && !url.searchParams.has('signed')) {
      response.writeHead(302, { Location: `${url.pathname}?signed` }).end();
    } else if (!range || fault === 'ignoreRange') {
      sendBody(response, await readRange(file, 0, getSize(file) - 1), fault);
    } else if (firstByte >= getSize(file)) {
      response.writeHead(416).end();
    } else {
      const lastByte = Math.min(
        Number(range[2] || Infinity),
        getSize(file) - 1,
      );
      response.statusCode = 206;
      response.setHeader(
        'Content-Range',
        `bytes ${firstByte}-${lastByte}/${getSize(file)}`,
      );
      sendBody(response, await readRange(file, firstByte, lastByte), fault);
    }
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch(error => response.destroy(error));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  const modelServer: ModelServer = {
    requests: [],
    selectFault: () => null,
    getUrl: fileName =>
      `http://127.0.0.1:${port}/${encodeURIComponent(fileName)}`,
    async closeServer() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
  return modelServer;
}
