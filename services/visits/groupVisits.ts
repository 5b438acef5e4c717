/** A visit is a run of photos in capture order. It is computed, never stored. */

import find from 'lodash/find';

import {
  getDistanceMeters,
  hasRunEnded,
  type Run,
} from '@/services/intake/capture/runs';
import type {Item} from '@/services/records/records';
import {MS_PER_DAY} from '@/utils/dates';

import {dropStrayFixes, type Shot} from './strayFixes';

const MAX_RETURN_METERS = 100;

export type CapturePoint = Pick<
  Item,
  'id' | 'capturedAt' | 'isDateEstimated' | 'lat' | 'lng'
>;

type Visit = Run & {itemIds: string[]; startMs: number; lastFix: Shot['fix']};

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

function hasIdleGap(earlier: Shot, later: Shot): boolean {
  const run = {lastActivityMs: earlier.timeMs, origin: null};
  return hasRunEnded(run, later.timeMs, null);
}

function canShareVisit(earlier: Shot, later: Shot): boolean {
  return isSameDay(earlier.timeMs, later.timeMs) || !hasIdleGap(earlier, later);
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

function isReturn(visit: Visit, {startMs, origin}: Visit): boolean {
  if (!origin || !isSameDay(visit.lastActivityMs, startMs)) return false;
  // Otherwise a walk with a photo every 100 m would never end.
  if (hasRunEnded(visit, visit.lastActivityMs, origin)) return false;
  return [visit.origin, visit.lastFix].some(
    fix => fix && getDistanceMeters(fix, origin) <= MAX_RETURN_METERS,
  );
}

/** True if the shot at `index` is amid `run`, and the next fix is back inside it. */
function isOutlier(run: Run, shots: Shot[], index: number): boolean {
  const [shot, next] = shots.slice(index, index + 2);
  if (!shot || !next || hasIdleGap(shot, next)) return false;
  const nextFix = find(shots, 'fix', index + 1)?.fix ?? null;
  return nextFix !== null && !hasRunEnded(run, shot.timeMs, nextFix);
}

/** Cuts `shots` wherever Keep would end, except at a single distant fix. */
function splitRuns(shots: Shot[]): Visit[] {
  const runs: Visit[] = [];
  shots.forEach(({id, timeMs, fix}, index) => {
    const run = runs.at(-1);
    const hasEnded = !run || hasRunEnded(run, timeMs, fix);
    if (!run || (hasEnded && !isOutlier(run, shots, index))) {
      runs.push({
        itemIds: [id],
        startMs: timeMs,
        lastActivityMs: timeMs,
        origin: fix,
        lastFix: fix,
      });
      return;
    }
    run.itemIds.push(id);
    run.lastActivityMs = timeMs;
    run.origin ??= fix;
    if (fix && !hasEnded) run.lastFix = fix;
  });
  return runs;
}

/** The item ids of each visit, in capture order. A lone photo is a list of one. */
export function groupSegment(segment: Shot[]): string[][] {
  const visits: Visit[] = [];
  for (const run of splitRuns(dropStrayFixes(segment))) {
    const visit = visits.findLast(earlier => isReturn(earlier, run));
    if (visit) {
      visit.itemIds = visit.itemIds.concat(run.itemIds);
      visit.lastActivityMs = run.lastActivityMs;
    } else {
      visits.push(run);
    }
  }
  return visits.map(({itemIds}) => itemIds);
}
