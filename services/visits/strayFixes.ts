import type {GeoPoint} from '@/services/capabilities/places';
import {getDistanceMeters, hasRunEnded} from '@/services/intake/capture/runs';

// Travel between two sites: the time to leave and arrive, and a speed in town.
const TRAVEL_OVERHEAD_MS = 2 * 60_000;
const TRAVEL_METERS_PER_MS = 0.015;

export type Shot = {id: string; timeMs: number; fix: GeoPoint | null};

type LocatedShot = Shot & {fix: GeoPoint};

function isSameRun(earlier?: LocatedShot, later?: LocatedShot): boolean {
  if (!earlier || !later) return false;
  // The idle time is left out: only the distance is in question.
  const run = {lastActivityMs: later.timeMs, origin: earlier.fix};
  return !hasRunEnded(run, later.timeMs, later.fix);
}

function isUnreachable(shot: LocatedShot, neighbour?: LocatedShot): boolean {
  if (!neighbour) return false;
  const travelMs =
    Math.abs(shot.timeMs - neighbour.timeMs) - TRAVEL_OVERHEAD_MS;
  return (
    getDistanceMeters(shot.fix, neighbour.fix) > travelMs * TRAVEL_METERS_PER_MS
  );
}

/** Far from both neighbours, and out of reach of two fixes that agree. */
function isStray(
  shot: LocatedShot,
  index: number,
  shots: LocatedShot[],
): boolean {
  const previous = shots[index - 1];
  const next = shots[index + 1];
  if (isSameRun(previous, shot) || isSameRun(shot, next)) return false;
  return (
    (isSameRun(shots[index - 2], previous) && isUnreachable(shot, previous)) ||
    (isSameRun(next, shots[index + 2]) && isUnreachable(shot, next))
  );
}

/** `shots` must be in capture order. A shot without its fix joins a visit by time. */
export function dropStrayFixes(shots: Shot[]): Shot[] {
  const locatedShots = shots.filter(
    (shot): shot is LocatedShot => shot.fix !== null,
  );
  const strayShots = new Set<Shot>(locatedShots.filter(isStray));
  return shots.map(shot =>
    strayShots.has(shot) ? {...shot, fix: null} : shot,
  );
}
