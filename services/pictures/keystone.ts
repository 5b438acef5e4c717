/** What the Straighten verticals slider does to a picture. */

import type {Size} from '@/services/capabilities/media';
import type {Edits} from '@/services/records/records';
import {toDegrees, toRadians} from '@/utils/angles';

/** The camera's pitch, in degrees, that a `perspective` of 1 corrects. */
export const MAX_PITCH = 45;
/** The camera's roll, in degrees, at the end of the Horizon slider. */
export const MAX_ROLL = 15;

const FULL_FRAME_DIAGONAL_MM = Math.hypot(36, 24);

/**
 * Moves (x, y) to (x, stretch × y) / (1 + convergence × y), in diagonals from
 * the centre. That is the picture that the camera would take if held level.
 */
export type Keystone = {convergence: number; stretch: number};

/** In degrees, upwards. `focalLength` is in 35 mm terms. */
export function getPitch(convergence: number, focalLength: number): number {
  return toDegrees(
    Math.atan((convergence * focalLength) / FULL_FRAME_DIAGONAL_MM),
  );
}

/** Edits of release 1.0.0: a `perspective` of 1 halves the top and keeps the height. */
function getFixedHeightKeystone(
  {width, height}: Size,
  perspective: number,
): Keystone {
  const depthAtEdge = perspective / (4 - Math.abs(perspective));
  return {
    convergence: (2 * depthAtEdge * Math.hypot(width, height)) / height,
    stretch: 1 - depthAtEdge ** 2,
  };
}

export function getKeystone(
  size: Size,
  {perspective, focalLength}: Edits,
): Keystone {
  if (!focalLength) return getFixedHeightKeystone(size, perspective);
  const pitch = toRadians(perspective * MAX_PITCH);
  return {
    convergence: (Math.tan(pitch) * FULL_FRAME_DIAGONAL_MM) / focalLength,
    stretch: 1 / Math.cos(pitch),
  };
}
