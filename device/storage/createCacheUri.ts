import {randomUUID} from 'expo-crypto';

import {joinUri} from '@/utils/uri';

import {files} from './files';

export function createCacheUri(extension: string): string {
  return joinUri(files.cacheUri, `${randomUUID()}.${extension}`);
}
