/**
 * Like the library: US Letter by default, and the file goes to cache/Print. On
 * Android, HTML of over 20 MiB in base64 prints as one blank page.
 */

import {randomUUID} from 'node:crypto';

import {Platform} from 'react-native';

import {printEmptyPages} from '../../support/boardPdf';
import {sandboxFiles} from '../phoneState';

const MAX_DATA_URL_LENGTH = 20 * 1024 * 1024;

export const printToFileAsync = jest.fn(
  async ({html, width = 612, height = 792}) => {
    const directoryUri = `${sandboxFiles.cacheUri}/Print`;
    const uri = `${directoryUri}/${randomUUID()}.pdf`;
    if (width <= 0 || height <= 0) {
      throw new Error('widthMils and heightMils must be greater than zero');
    }
    const isDropped =
      Platform.OS === 'android' &&
      (Buffer.byteLength(html) * 4) / 3 > MAX_DATA_URL_LENGTH;
    const pdf = await printEmptyPages(isDropped ? '' : html, {width, height});
    await sandboxFiles.createDirectory(directoryUri);
    await sandboxFiles.write(uri, pdf);
    return {uri, numberOfPages: 1};
  },
);
