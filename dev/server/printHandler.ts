import type {LoopbackHandler} from './handler';

export const handlePrintRequest: LoopbackHandler = async (
  _request,
  response,
) => {
  response.writeHead(404).end();
};
