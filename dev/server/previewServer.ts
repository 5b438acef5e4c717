import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import {withLoopbackHandlers} from './middleware';

const BUILD_DIRECTORY = path.resolve(__dirname, '../dist');

/** Serves the output of `npm run preview:build` on loopback. */
export async function startPreviewServer(port: number): Promise<Server> {
  const serveBuild = sirv(BUILD_DIRECTORY, {
    dev: true,
    etag: true,
    single: true,
  });
  const server = createServer(withLoopbackHandlers(serveBuild));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
