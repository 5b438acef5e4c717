import {chromium} from 'playwright-core';

import {findChromium} from './chromium';

const POINTS_PER_INCH = 72;

/** The document runs no script and loads nothing. `pageSize` is in points. */
export async function printWithChromium(
  html: string,
  pageSize: {width: number; height: number},
): Promise<Buffer> {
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
