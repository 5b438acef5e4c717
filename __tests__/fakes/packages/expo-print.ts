/** Like the library: US Letter by default, and the file goes to cache/Print. */

import {randomUUID} from 'node:crypto';

import {sandboxFiles} from '../phoneState';

export const printToFileAsync = jest.fn(async ({width = 612, height = 792}) => {
  const directoryUri = `${sandboxFiles.cacheUri}/Print`;
  const uri = `${directoryUri}/${randomUUID()}.pdf`;
  if (width <= 0 || height <= 0) {
    throw new Error('widthMils and heightMils must be greater than zero');
  }
  await sandboxFiles.createDirectory(directoryUri);
  await sandboxFiles.write(uri, `%PDF-1.4\n/MediaBox [0 0 ${width} ${height}]`);
  return {uri, numberOfPages: 1};
});
