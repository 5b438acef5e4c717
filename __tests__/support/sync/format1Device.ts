/** Puts into a simulated cloud what a device on release 1.0.0 would have. */

import stringify from 'safe-stable-stringify';

import {getMediaUri, listMediaFiles} from '@/services/media/mediaFiles';
import {hashText} from '@/services/records/recordText';
import {getMediaPath} from '@/services/sync/storePaths';

import {readFormat1Record} from '../format1';
import {createMemoryFiles} from './memoryStorage';
import {writeItemMedia} from './testItems';

const ITEM_ID = 'aa-format-1';

export async function publishFormat1Item({cloud, clock, itemIds, mediaByUri}) {
  const files = createMemoryFiles(mediaByUri);
  const item = {
    ...readFormat1Record('unsent'),
    ...(await writeItemMedia({files}, ITEM_ID)),
    id: ITEM_ID,
  };
  itemIds.push(ITEM_ID);
  for (const file of listMediaFiles(item)) {
    cloud.files.set(
      getMediaPath(file),
      mediaByUri.get(getMediaUri(files, file)),
    );
  }
  for (const [index, title] of [null, 'Baths'].entries()) {
    const updatedAtMs = clock.nowMs + index;
    const text = stringify({
      ...item,
      title,
      updatedAt: new Date(updatedAtMs).toISOString(),
    });
    cloud.files.set(
      `records/released/0/${index}.${ITEM_ID}.${updatedAtMs}.${hashText(text)}.json`,
      text,
    );
  }
}
