import type {IncomingFile} from '@/services/capabilities/imports';

import {copyToCache} from './shares';

// Chromium gives every copied picture in this format.
const MEDIA_TYPE = 'image/png';

export async function pasteImage(): Promise<IncomingFile | null> {
  const items = await navigator.clipboard.read().catch((error: unknown) => {
    // As on iOS, a refused paste looks like an empty clipboard.
    if (error instanceof DOMException && error.name === 'NotAllowedError')
      return [];
    throw error;
  });
  const item = items.find(({types}) => types.includes(MEDIA_TYPE));
  if (!item) return null;
  const content = await item.getType(MEDIA_TYPE);
  return copyToCache(new File([content], 'Pasted picture.png'));
}
