/** Stands in for expo-print: prints posted HTML to a PDF with Chromium. */

import {text as readText} from 'node:stream/consumers';

import type {LoopbackHandler} from './handler';
import {printWithChromium} from './printWithChromium';

export const handlePrintRequest: LoopbackHandler = async (
  request,
  response,
  url,
) => {
  const width = Number(url.searchParams.get('width'));
  const height = Number(url.searchParams.get('height'));
  const isValidSize = [width, height].every(
    length => Number.isInteger(length) && length > 0,
  );
  if (request.method !== 'POST' || !isValidSize) {
    response
      .writeHead(400)
      .end('Expected a POST with positive integer width and height');
    return;
  }
  const pdf = await printWithChromium(await readText(request), {width, height});
  response.writeHead(200, {'Content-Type': 'application/pdf'}).end(pdf);
};
