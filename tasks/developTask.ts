/** Develops each item that has no thumbnail. */

import {getItem, listUndevelopedIds} from '@/services/archive/items';
import {getLocalValue, setLocalValue} from '@/services/database/localValues';
import {getMediaUri, getOriginalFile} from '@/services/media/mediaFiles';
import {developItem} from '@/services/pictures/develop';
import {filterChanges} from '@/services/records/records';
import {isDiskFullError, logError, UserFacingError} from '@/utils/errors';

import type {BackgroundTask} from './taskRunner';

const ADVICE =
  'Its original is kept, and Spolia will try again. If it never appears, the file is damaged.';
const LOW_SPACE_ADVICE =
  'Its original is safe. Free up some space, and Spolia will finish it.';

export const developTask: BackgroundTask = {
  name: 'develop',
  // Quick File opens before the work on its shot begins.
  startDelayMs: 250,
  retryDelayMs: 5 * 60_000,
  isTriggeredBy: changes =>
    filterChanges(changes, 'item').some(({next}) => next.thumbName === null),

  // One at a time, so that a fresh shot does not wait behind a backlog.
  listPendingKeys: ({archive}, skippedIds) =>
    listUndevelopedIds(archive, skippedIds, 1),

  async runStep(context, itemId) {
    const {files} = context.archive;
    const item = await getItem(context.archive, itemId);
    if (
      !item ||
      !(await files.getInfo(getMediaUri(files, getOriginalFile(item))))
    )
      return false;
    await developItem(context, item);
    return true;
  },

  // Only an item's first failure is shown, also across launches.
  async reportFailure({archive, showError}, itemId, error) {
    const key = `developFailure.${itemId}`;
    if ((await getLocalValue(archive.db, key)) !== null) {
      return logError(`Item ${itemId} failed to develop again`, error);
    }
    showError(
      'A picture is saved, but could not be developed',
      // With a full disk as its cause, the message would be that of an unsaved shot.
      isDiskFullError(error)
        ? new UserFacingError(LOW_SPACE_ADVICE)
        : new UserFacingError(ADVICE, {cause: error}),
    );
    await setLocalValue(archive.db, key, String(error));
  },
};
