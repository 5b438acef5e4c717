/** Items with coordinates and no name are the queue, so it survives a restart. */

import {subscribeToChanges} from '@/services/archive/archive';
import type {Unsubscribe} from '@/services/capabilities/system';
import {getSettings} from '@/services/database/settingsRecord';
import {
  applyPlaceName,
  fetchPlaceName,
  listUnnamedPoints,
  needsPlaceName,
} from '@/services/places/placeNames';
import {filterChanges, type RecordChange} from '@/services/records/records';
import type {Services} from '@/services/services';

import {createSerialRunner} from './serialRunner';

// Apple throttles its geocoder at about 50 requests a minute.
const DEFAULT_TIMING = {requestIntervalMs: 1500, retryDelayMs: 120_000};

function isRelevant(changes: RecordChange[]): boolean {
  return (
    filterChanges(changes, 'settings').length > 0 ||
    filterChanges(changes, 'item').some(
      ({previous, next}) =>
        needsPlaceName(next) && !(previous && needsPlaceName(previous)),
    )
  );
}

export async function namePendingPlaces(
  services: Services<'reverseGeocode'>,
  signal: AbortSignal,
  requestIntervalMs: number,
): Promise<void> {
  const {archive} = services;
  async function isAllowed() {
    const {enabledFields} = await getSettings(archive.db);
    return enabledFields.includes('place') && !signal.aborted;
  }

  if (!(await isAllowed())) return;
  for (const {cachedName, ...point} of await listUnnamedPoints(archive)) {
    if (cachedName === null) {
      // Waiting before each request keeps the rate limit across restarts too.
      await new Promise(resolve => setTimeout(resolve, requestIntervalMs));
    }
    if (signal.aborted || !(await isAllowed())) return;
    const placeName = cachedName ?? (await fetchPlaceName(services, point));
    if (placeName) await applyPlaceName(archive, point, placeName, signal);
  }
}

/** After a failure, which is normal offline, nothing runs until the retry. */
export function startPlaceNameTask(
  services: Services<'reverseGeocode'>,
  onError: (error: unknown) => void,
  {requestIntervalMs, retryDelayMs} = DEFAULT_TIMING,
): Unsubscribe {
  const controller = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const requestRun = createSerialRunner(async () => {
    if (retryTimer !== undefined || controller.signal.aborted) return;
    await namePendingPlaces(services, controller.signal, requestIntervalMs);
  }, scheduleRetry);

  function scheduleRetry(error: unknown) {
    onError(error);
    if (controller.signal.aborted) return;
    retryTimer = setTimeout(() => {
      retryTimer = undefined;
      requestRun();
    }, retryDelayMs);
  }

  requestRun();
  const unsubscribe = subscribeToChanges(services.archive, changes => {
    if (isRelevant(changes)) requestRun();
  });
  return () => {
    controller.abort();
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
