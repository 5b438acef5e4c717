/** A visit is a run of photos in capture order. It is computed, never stored. */

import {
  getDistanceMeters,
  hasRunEnded,
  type Run,
} from '@/services/intake/capture/runs';
import type {Item} from '@/services/records/records';

import {dropStrayFixes, type Shot} from './strayFixes';

const MAX_RETURN_METERS = 100;
const MS_PER_DAY = 86_400_000;

export type CapturePoint = Pick<
  Item,
  'id' | 'capturedAt' | 'isDateEstimated' | 'lat' | 'lng'
>;

type Visit = {itemIds: string[]; run: Run; lastFix: Shot['fix']};

function toShot({id, capturedAt, lat, lng}: CapturePoint): Shot {
  return {
    id,
    // Wall-clock time, so that a camera that records no offset agrees with a phone.
    timeMs: Date.parse(`${capturedAt.slice(0, 19)}Z`),
    fix: lat === null || lng === null ? null : {lat, lng},
  };
}

function isSameDay(firstMs: number, secondMs: number): boolean {
  return Math.floor(firstMs / MS_PER_DAY) === Math.floor(secondMs / MS_PER_DAY);
}

function canShareVisit(earlier: Shot, later: Shot): boolean {
  const run = {lastActivityMs: earlier.timeMs, origin: null};
  return (
    isSameDay(earlier.timeMs, later.timeMs) ||
    !hasRunEnded(run, later.timeMs, null)
  );
}

/**
 * The shots in capture order, cut wherever no visit can continue, so that each
 * segment can be grouped alone. Points with an estimated date are omitted.
 */
export function splitSegments(points: CapturePoint[]): Shot[][] {
  const shots = points
    .filter(point => !point.isDateEstimated)
    .map(toShot)
    .sort((a, b) => a.timeMs - b.timeMs || (a.id < b.id ? -1 : 1));
  const segments: Shot[][] = [];
  for (const shot of shots) {
    const previous = segments.at(-1)?.at(-1);
    if (previous && canShareVisit(previous, shot)) segments.at(-1)?.push(shot);
    else segments.push([shot]);
  }
  return segments;
}

function isReturnTo({run, lastFix}: Visit, {timeMs, fix}: Shot): boolean {
  if (!fix || !isSameDay(run.lastActivityMs, timeMs)) return false;
  // Otherwise a walk with a photo every 100 m would never end.
  if (hasRunEnded({...run, lastActivityMs: timeMs}, timeMs, fix)) return false;
  return [run.origin, lastFix].some(
    visited => visited && getDistanceMeters(visited, fix) <= MAX_RETURN_METERS,
  );
}

/** The item ids of each visit, in capture order. A lone photo is a list of one. */
export function groupSegment(segment: Shot[]): string[][] {
  const visits: Visit[] = [];
  let visit: Visit | undefined;
  for (const shot of dropStrayFixes(segment)) {
    const {id, timeMs, fix} = shot;
    if (visit && hasRunEnded(visit.run, timeMs, fix)) {
      visit = visits.findLast(earlier => isReturnTo(earlier, shot));
    }
    const run = {lastActivityMs: timeMs, origin: visit?.run.origin ?? fix};
    if (visit) {
      visit.itemIds.push(id);
      visit.run = run;
      visit.lastFix = fix ?? visit.lastFix;
    } else {
      visit = {itemIds: [id], run, lastFix: fix};
      visits.push(visit);
    }
  }
  return visits.map(({itemIds}) => itemIds);
}
