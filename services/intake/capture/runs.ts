/** A run is a series of shots of one subject, all filed alike. */

import pick from 'lodash/pick';
import union from 'lodash/union';

import type {Archive} from '@/services/archive/archive';
import {updateItems} from '@/services/archive/items';
import type {LocationFix} from '@/services/capabilities/capture';
import {listFilingLabels} from '@/services/records/filing';
import type {Item} from '@/services/records/records';

const IDLE_TIMEOUT_MS = 20 * 60_000;
const MAX_DISTANCE_METERS = 250;
const METERS_PER_DEGREE = 111_195;
/** A fix less accurate than this comes from a cell tower or is approximate. */
const PRECISE_ACCURACY_METERS = 100;

export type Run = {
  lastActivityMs: number;
  /** Null until the first fix of the run. */
  origin: LocationFix | null;
};

/** What each shot of a run takes from the one before. */
export function pickRepeatedFields(item: Item): Partial<Item> {
  return pick(item, ['type', 'category', 'value', 'title', 'author', 'year']);
}

/** "Element · Circulation · Stair". The room is not repeated. */
export function formatRepeatedFiling(item: Item): string {
  return listFilingLabels({...item, room: null}).join(' · ');
}

/** "Same as last". The shot also keeps its own projects. */
export async function fileLikeItem(
  archive: Archive,
  itemId: string,
  lastItem: Item,
): Promise<void> {
  await updateItems(archive, [itemId], current => ({
    ...pickRepeatedFields(lastItem),
    projectIds: union(lastItem.projectIds, current.projectIds),
  }));
}

export function getRemainingMs(run: Run, nowMs: number): number {
  return run.lastActivityMs + IDLE_TIMEOUT_MS - nowMs;
}

/** Treats the ground as flat, which it is over a few hundred metres. */
function getDistanceMeters(from: LocationFix, to: LocationFix): number {
  const lngDifference = ((to.lng - from.lng + 540) % 360) - 180;
  const eastDegrees = lngDifference * Math.cos((from.lat * Math.PI) / 180);
  return Math.hypot(eastDegrees, to.lat - from.lat) * METERS_PER_DEGREE;
}

function hasMovedAway(origin: LocationFix, fix: LocationFix): boolean {
  // Indoors a coarse fix can jump further than the limit on its own.
  const errorMeters = Math.max(origin.accuracyMeters, fix.accuracyMeters);
  const marginMeters = errorMeters > PRECISE_ACCURACY_METERS ? errorMeters : 0;
  return getDistanceMeters(origin, fix) >= MAX_DISTANCE_METERS + marginMeters;
}

/** Returns null once `run` has been idle too long or the user has left. */
export function updateRun(
  run: Run | null,
  nowMs: number,
  fix: LocationFix | null,
): Run | null {
  if (!run || getRemainingMs(run, nowMs) <= 0) return null;
  if (!fix) return run;
  if (!run.origin) return {...run, origin: fix};
  return hasMovedAway(run.origin, fix) ? null : run;
}
