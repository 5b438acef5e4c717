/** The loopback handlers, shared by `npm run dev` and `npm run preview`. */

import type {IncomingMessage, ServerResponse} from 'node:http';

import {handlePrintRequest} from './printHandler';
import {handleSyncRequest} from './syncHandler';
import {handleVendorRequest} from './vendorHandler';

type Middleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next?: () => void,
) => void;

const HANDLERS = new Map([
  ['print', handlePrintRequest],
  ['sync', handleSyncRequest],
  ['vendor', handleVendorRequest],
]);

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

// Any page open in the developer's browser can send requests to loopback.
function isSameOrigin({headers}: IncomingMessage): boolean {
  const {host = '', origin = `http://${host}`} = headers;
  return LOOPBACK_HOST.test(host) && origin === `http://${host}`;
}

export function withLoopbackHandlers(fallback: Middleware): Middleware {
  return (request, response, next) => {
    const {url = '/'} = request;
    const handler = HANDLERS.get(/^\/__dev\/(\w+)/.exec(url)?.[1] ?? '');
    if (!handler) {
      fallback(request, response, next);
    } else if (!isSameOrigin(request)) {
      response.writeHead(403).end('Host and Origin must be this server');
    } else {
      handler(request, response, new URL(url, 'http://localhost')).catch(
        (error: unknown) => {
          response.statusCode = 500;
          response.end(String(error));
        },
      );
    }
  };
}
