import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { assertInsideDirectory } from '../node/paths';
import { PATH_ARGUMENT_INDEXES, type Procedures } from './procedures';

interface DeviceRouteOptions {
  rootDirectory: string;
  uploadDirectory: string;
  procedures: Procedures;
}

type RequestHandler = (request: IncomingMessage, response: ServerResponse) => Promise<void>;

/** The host check stops a page that has rebound its own domain name to the loopback address. */
function isSameOrigin({ headers }: IncomingMessage): boolean {
  const isLoopbackHost = /^(127\.0\.0\.1|localhost):\d+$/.test(headers.host ?? '');
  return isLoopbackHost && headers['sec-fetch-site'] === 'same-origin';
}

/** Serves `/file?path=`, `/upload` and `/<procedure name>`, relative to its mount point. */
export function createDeviceRoutes({
  rootDirectory,
  uploadDirectory,
  procedures,
}: DeviceRouteOptions): RequestHandler {
  async function callProcedure(name: string, args: unknown[]): Promise<unknown> {
    if (!Object.hasOwn(PATH_ARGUMENT_INDEXES, name)) {
      throw new Error(`Unknown procedure: name=${name}`);
    }
    const procedureName = name as keyof Procedures;
    for (const index of PATH_ARGUMENT_INDEXES[procedureName]) {
      assertInsideDirectory(rootDirectory, args[index] as string);
    }
    return Reflect.apply(procedures[procedureName], procedures, args);
  }

  async function getResponseBody(request: IncomingMessage): Promise<Buffer | string> {
    const url = new URL(request.url ?? '/', 'http://localhost');
    if (url.pathname === '/file') {
      const path = url.searchParams.get('path') ?? '';
      assertInsideDirectory(rootDirectory, path);
      return readFile(path);
    }
    if (url.pathname === '/upload') {
      const path = `${uploadDirectory}/${randomUUID()}`;
      await pipeline(request, createWriteStream(path));
      return JSON.stringify(path);
    }
    const result = await callProcedure(url.pathname.slice(1), (await json(request)) as unknown[]);
    return JSON.stringify(result ?? null);
  }

  return async (request, response) => {
    response.setHeader('Content-Type', 'application/octet-stream');
    if (!isSameOrigin(request)) {
      response.writeHead(403).end('Only same-origin requests are accepted');
      return;
    }
    try {
      response.end(await getResponseBody(request));
    } catch (error) {
      response.writeHead(400).end((error as Error).message);
    }
  };
}
