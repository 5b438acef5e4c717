/** Gives shots their coordinates without ever making the shutter wait. */

import type {Archive} from '@/services/archive/archive';
import {updateItems} from '@/services/archive/items';
import type {LocationFix} from '@/services/capabilities/capture';
import type {Item} from '@/services/records/records';

const MAX_FIX_AGE_MS = 2 * 60_000;
const MAX_FIX_DELAY_MS = 30_000;

type Coordinates = Pick<Item, 'lat' | 'lng'>;
type UnlocatedShot = {takenAtMs: number; savedItem: Promise<Item>};

export type ShotLocator = ReturnType<typeof createShotLocator>;

export function createShotLocator(archive: Archive) {
  let latestFix: LocationFix | null = null;
  const unlocatedShots: UnlocatedShot[] = [];

  const getAgeMs = (timestampMs: number) => archive.getTime() - timestampMs;

  function getRecentFix(): LocationFix | null {
    return latestFix && getAgeMs(latestFix.timestampMs) < MAX_FIX_AGE_MS
      ? latestFix
      : null;
  }

  /** Starts `saveShot` at once, with a recent fix if there is one. */
  function locateShot(
    saveShot: (coordinates: Coordinates) => Promise<Item>,
  ): Promise<Item> {
    const fix = getRecentFix();
    const savedItem = saveShot({lat: fix?.lat ?? null, lng: fix?.lng ?? null});
    if (!fix) unlocatedShots.push({takenAtMs: archive.getTime(), savedItem});
    return savedItem;
  }

  /** Also attaches `fix` to the last 30 seconds' shots that have none. */
  async function receiveFix(fix: LocationFix): Promise<void> {
    if (latestFix && fix.timestampMs < latestFix.timestampMs) return;
    latestFix = fix;
    if (!getRecentFix()) return;
    const outcomes = await Promise.allSettled(
      unlocatedShots
        .splice(0)
        .filter(shot => getAgeMs(shot.takenAtMs) <= MAX_FIX_DELAY_MS)
        .map(shot => shot.savedItem),
    );
    // The caller of `locateShot` reports a shot that failed.
    const ids = outcomes.flatMap(outcome =>
      outcome.status === 'fulfilled' ? outcome.value.id : [],
    );
    if (ids.length === 0) return;
    await updateItems(archive, ids, {lat: fix.lat, lng: fix.lng}, 'background');
  }

  return {getRecentFix, locateShot, receiveFix};
}
