/** Names the items that have coordinates and no place name. */

import type {GeoPoint} from '@/services/capabilities/places';
import {listEnabledFields} from '@/services/database/settingsRecord';
import {listUnnamedPoints} from '@/services/database/unnamedItems';
import {
  applyPlaceName,
  fetchPlaceName,
  needsPlaceName,
} from '@/services/places/placeNames';
import {filterChanges} from '@/services/records/records';
import {waitUnlessAborted} from '@/utils/cancellation';

import type {BackgroundTask, TaskContext} from './taskRunner';

// Apple throttles its geocoder at about 50 requests a minute.
const REQUEST_INTERVAL_MS = 1500;

async function isPlaceEnabled({archive}: TaskContext) {
  return (await listEnabledFields(archive.db)).includes('place');
}

async function requestPlaceName(
  context: TaskContext,
  point: GeoPoint,
  signal: AbortSignal,
) {
  if ((await context.device.network.getType()) === 'none') return null;
  // Waiting before each request keeps the rate limit across restarts too.
  await waitUnlessAborted(REQUEST_INTERVAL_MS, signal);
  const isAllowed = !signal.aborted && (await isPlaceEnabled(context));
  return isAllowed ? fetchPlaceName(context, point) : null;
}

export const placeNameTask: BackgroundTask = {
  name: 'placeName',
  startDelayMs: 0,
  retryDelayMs: 120_000,
  // Its writes would queue ahead of the shutter's.
  pausesForCamera: true,
  isTriggeredBy: changes =>
    filterChanges(changes, 'settings').length > 0 ||
    filterChanges(changes, 'item').some(
      ({previous, next}) =>
        needsPlaceName(next) &&
        !(previous && needsPlaceName(previous) && previous.lat === next.lat),
    ),

  async listPendingKeys(context) {
    if (!(await isPlaceEnabled(context))) return [];
    return (await listUnnamedPoints(context.archive)).map(point =>
      JSON.stringify(point),
    );
  },

  async runStep(context, key, signal) {
    const {cachedName, ...point} = JSON.parse(key) as GeoPoint & {
      cachedName: string | null;
    };
    const placeName =
      cachedName ?? (await requestPlaceName(context, point, signal));
    if (placeName)
      await applyPlaceName(context.archive, point, placeName, signal);
    return placeName !== null;
  },
};
