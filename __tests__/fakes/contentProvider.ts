/** Another Android app's provider, which serves each file through a pipe. */

import {toUri} from '../support/nodeFiles';

const CONTENT_PREFIX = 'content://other.app';

export const isContentUri = (uri: string) => uri.startsWith(CONTENT_PREFIX);

export function toContentUri(filePath: string) {
  return toUri(filePath).replace('file://', CONTENT_PREFIX);
}

/** The file that a stream from `uri` reads. */
export function resolveStreamUri(uri: string) {
  return uri.replace(CONTENT_PREFIX, 'file://');
}
