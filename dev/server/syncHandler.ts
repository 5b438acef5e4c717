import type {LoopbackHandler} from './handler';

export const handleSyncRequest: LoopbackHandler = async (
  _request,
  response,
) => {
  response.writeHead(404).end();
};
