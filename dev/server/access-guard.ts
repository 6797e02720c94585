/** Limits the dev process to its own page and its own data directory. */
import type { IncomingMessage } from 'node:http';
import { resolve, sep } from 'node:path';

/** The Host check also defeats DNS rebinding. */
export function isOwnHost({ headers, socket }: IncomingMessage): boolean {
  return ['127.0.0.1', 'localhost'].some(
    name => headers.host === `${name}:${socket.localPort}`,
  );
}

export function isFromOwnPage(request: IncomingMessage): boolean {
  const { origin, host, 'sec-fetch-site': fetchSite } = request.headers;
  return (
    isOwnHost(request) &&
    (origin === undefined
      ? fetchSite === 'same-origin'
      : origin === `http://${host}`)
  );
}

export function isInsideDirectory(directory: string, path: string): boolean {
  return resolve(path).startsWith(resolve(directory) + sep);
}
