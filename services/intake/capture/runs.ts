/** A run is a series of shots of one subject, all filed alike. */

const IDLE_TIMEOUT_MS = 20 * 60_000;
const MAX_DISTANCE_METERS = 250;
const METERS_PER_DEGREE = 111_195;
/** A fix less accurate than this comes from a cell tower or is approximate. */
const PRECISE_ACCURACY_METERS = 100;

type Position = {lat: number; lng: number; accuracyMeters?: number};

export type Run = {
  lastActivityMs: number;
  /** Null until the first fix of the run. */
  origin: Position | null;
};

export function getRemainingMs(run: Run, nowMs: number): number {
  return run.lastActivityMs + IDLE_TIMEOUT_MS - nowMs;
}

/** Treats the ground as flat, which it is over a few hundred metres. */
export function getDistanceMeters(from: Position, to: Position): number {
  const lngDifference = ((to.lng - from.lng + 540) % 360) - 180;
  const eastDegrees = lngDifference * Math.cos((from.lat * Math.PI) / 180);
  return Math.hypot(eastDegrees, to.lat - from.lat) * METERS_PER_DEGREE;
}

function hasMovedAway(origin: Position, position: Position): boolean {
  // Indoors a coarse fix can jump further than the limit on its own.
  const errorMeters = Math.max(
    origin.accuracyMeters ?? 0,
    position.accuracyMeters ?? 0,
  );
  const marginMeters = errorMeters > PRECISE_ACCURACY_METERS ? errorMeters : 0;
  return (
    getDistanceMeters(origin, position) >= MAX_DISTANCE_METERS + marginMeters
  );
}

/** The rule that ends both Keep and a visit: idle too long, or too far away. */
export function hasRunEnded(
  run: Run,
  nowMs: number,
  position: Position | null,
): boolean {
  if (getRemainingMs(run, nowMs) <= 0) return true;
  return (
    run.origin !== null &&
    position !== null &&
    hasMovedAway(run.origin, position)
  );
}

/** Returns null once `run` has ended. The first position becomes its origin. */
export function updateRun<Value extends Run>(
  run: Value | null,
  nowMs: number,
  position: Position | null,
): Value | null {
  if (!run || hasRunEnded(run, nowMs, position)) return null;
  return position && !run.origin ? {...run, origin: position} : run;
}
