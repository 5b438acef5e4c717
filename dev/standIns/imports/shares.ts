import type {
  IncomingFile,
  ShareListener,
} from '@/services/capabilities/imports';
import type {Unsubscribe} from '@/services/capabilities/system';
import {getExtension} from '@/utils/uri';

import {writeCacheFile} from '../storage/blobs';

const listeners = new Set<ShareListener>();

export function subscribeToShares(listener: ShareListener): Unsubscribe {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export async function copyToCache(file: File): Promise<IncomingFile> {
  const uri = await writeCacheFile(file, getExtension(file.name));
  return {name: file.name, uri, size: file.size, isTemporary: true};
}

/** Delivers copies of `files`, as the share extension does. */
export function shareFilesIn(files: File[], text: string): void {
  Promise.all(files.map(copyToCache)).then(
    copies => listeners.forEach(listener => listener.onShare(copies, text)),
    (error: unknown) => listeners.forEach(listener => listener.onError(error)),
  );
}
