/** Replaces the blurred thumbnails that release 1.0.0 made of very long pictures. */

import {getItem} from '@/services/archive/items';
import {
  listUncheckedElongatedIds,
  markThumbnailChecked,
} from '@/services/database/elongatedItems';
import {getDisplayFile, getThumbnailFile} from '@/services/media/mediaFiles';
import {hasMediaFile} from '@/services/media/mediaIntegrity';
import {enlargeThumbnail} from '@/services/pictures/enlargeThumbnail';

import type {BackgroundTask} from './taskRunner';

export const thumbnailTask: BackgroundTask = {
  name: 'thumbnail',
  startDelayMs: 3000,
  // More can arrive by sync or from a backup.
  retryDelayMs: 10 * 60_000,
  pausesForCamera: true,
  waitsForIdle: true,

  listPendingKeys: ({archive}) => listUncheckedElongatedIds(archive.db),

  async runStep(context, itemId) {
    const {db, files} = context.archive;
    const item = await getItem(context.archive, itemId);
    const thumbnail = item && getThumbnailFile(item);
    if (!thumbnail) return false;
    if (item.kind === 'photo') {
      for (const file of [thumbnail, getDisplayFile(item)]) {
        if (!(await hasMediaFile(files, file))) return false;
      }
      await enlargeThumbnail(context, item, thumbnail);
    }
    await markThumbnailChecked(db, itemId, thumbnail.name);
    return true;
  },
};
