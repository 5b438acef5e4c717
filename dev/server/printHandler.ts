/** Stands in for expo-print: prints posted HTML to a PDF with Chromium. */

import {text as readText} from 'node:stream/consumers';

import {findChromium} from './chromium';
import type {LoopbackHandler} from './handler';

const POINTS_PER_INCH = 72;

/** The document runs no script and loads nothing. `pageSize` is in points. */
export async function printWithChromium(
  html: string,
  pageSize: {width: number; height: number},
): Promise<Buffer> {
  // Imported on first use, because it would slow the dev server's start.
  const {chromium} = await import('@playwright/test');
  const browser = await chromium.launch({executablePath: findChromium()});
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.route('**/*', route => route.abort());
    await page.setContent(html, {timeout: 0});
    return await page.pdf({
      width: `${pageSize.width / POINTS_PER_INCH}in`,
      height: `${pageSize.height / POINTS_PER_INCH}in`,
      preferCSSPageSize: true,
    });
  } finally {
    await browser.close();
  }
}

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
