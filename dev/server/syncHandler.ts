/** Serves named sync directories: `POST /__dev/sync/<operation>?directory=&path=`. */

import {existsSync} from 'node:fs';
import {mkdir} from 'node:fs/promises';
import type {IncomingMessage} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';

import type {LoopbackHandler} from './handler';
import {
  ForbiddenPathError,
  openPlainDirectory,
  resolveInside,
} from './plainDirectory';

/** Outside the project, where Metro would watch every synced file. */
export const SYNC_ROOT_DIRECTORY = path.join(tmpdir(), 'spolia-sync');

/** Returns the response body, or null when there is none. */
async function runOperation(request: IncomingMessage, url: URL) {
  const rootDirectory = resolveInside(
    SYNC_ROOT_DIRECTORY,
    url.searchParams.get('directory') ?? '',
  );
  const directory = openPlainDirectory(rootDirectory);
  const entryPath = url.searchParams.get('path') ?? '';
  const operation = path.posix.basename(url.pathname);

  switch (operation) {
    case 'create':
      await mkdir(rootDirectory, {recursive: true, mode: 0o700});
      return null;
    case 'status':
      return existsSync(rootDirectory) ? '' : null;
    case 'list':
      return JSON.stringify(await directory.listDirectory(entryPath));
    case 'read':
      return directory.readFile(entryPath);
    case 'write':
      await directory.writeFile(entryPath, request);
      return null;
    case 'remove':
      await directory.removeEntry(entryPath);
      return null;
    default:
      throw new Error(`Unknown sync operation ${operation}`);
  }
}

export const handleSyncRequest: LoopbackHandler = async (
  request,
  response,
  url,
) => {
  // A GET from another site's <img> has no Origin for the middleware to refuse.
  if (request.method !== 'POST') {
    response.writeHead(405, {Allow: 'POST'}).end();
    return;
  }
  try {
    const body = await runOperation(request, url);
    // A missing file is not a 404, which the browser would log as an error.
    if (body === null) response.writeHead(204).end();
    else response.writeHead(200).end(body);
  } catch (error) {
    if (!(error instanceof ForbiddenPathError)) throw error;
    response.writeHead(403).end(error.message);
  }
};
