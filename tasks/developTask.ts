/** Items without a thumbnail are the queue, so it survives a restart. */

import {and, eq, isNull} from 'drizzle-orm';

import {subscribeToChanges} from '@/services/archive/archive';
import {updateItems} from '@/services/archive/items';
import {getMediaUri, getOriginalFile} from '@/services/archive/mediaFiles';
import {findRecords} from '@/services/archive/recordRows';
import {items} from '@/services/archive/schema/records';
import type {Unsubscribe} from '@/services/capabilities/system';
import {createThumbnail} from '@/services/pictures/thumbnail';
import type {Services} from '@/services/services';

import {createSerialRunner} from './serialRunner';

async function developPendingItems(services: Services<'images'>) {
  const {archive} = services;
  const isPending = and(isNull(items.thumbName), eq(items.deleted, false));
  for (const item of await findRecords(archive.db, 'item', isPending)) {
    const uri = getMediaUri(archive.files, getOriginalFile(item));
    const fields = {
      thumbName: await createThumbnail(services, item.id, uri),
      contentHash: await archive.files.computeHash(uri),
    };
    await updateItems(archive, [item.id], fields, 'background');
  }
}

export function startDevelopTask(
  services: Services<'images'>,
  onError: (error: unknown) => void,
): Unsubscribe {
  const requestRun = createSerialRunner(
    () => developPendingItems(services),
    onError,
  );
  requestRun();
  return subscribeToChanges(services.archive, requestRun);
}
