import type {RgbaImage} from '@/services/capabilities/media';
import {getPitch, MAX_ROLL} from '@/services/pictures/keystone';
import {toDegrees, toRadians} from '@/utils/angles';
import {createYielder} from '@/utils/timeSlicing';

import {isTrustworthy} from './confidence';
import {findSegments} from './segments';
import {findVanishingPoint, type VanishingPoint} from './vanishingPoint';

/** How the camera was held, in degrees: clockwise, and upwards. */
export type Tilt = {roll: number; pitch: number};

function getTilt(
  {intercept, slope}: VanishingPoint,
  focalLength: number,
): Tilt {
  return {
    roll: toDegrees(Math.atan(intercept)),
    pitch: getPitch(slope / Math.hypot(1, intercept), focalLength),
  };
}

/** A gable or a corridor's floor converges too, as walls do only in a steep view. */
function getTiltPrior({roll, pitch}: Tilt): number {
  return Math.abs(roll) <= MAX_ROLL ? Math.cos(toRadians(pitch)) ** 2 : 0;
}

/** Null without trustworthy verticals. `focalLength` is in 35 mm terms. */
export async function findTilt(
  image: RgbaImage,
  focalLength: number,
  signal?: AbortSignal,
): Promise<Tilt | null> {
  const yieldIfDue = createYielder(signal);
  const segments = await findSegments(image, yieldIfDue);
  const getPrior = (point: VanishingPoint) =>
    getTiltPrior(getTilt(point, focalLength));
  const point = await findVanishingPoint(segments, getPrior, yieldIfDue);
  if (!point || !isTrustworthy(point, getPrior(point), segments)) return null;
  return getTilt(point, focalLength);
}
