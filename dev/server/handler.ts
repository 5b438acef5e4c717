import type {IncomingMessage, ServerResponse} from 'node:http';

/** Answers requests under `/__dev/<name>`. A rejection becomes a 500. */
export type LoopbackHandler = (
  request: IncomingMessage,
  response: ServerResponse,
  url: URL,
) => Promise<void>;
