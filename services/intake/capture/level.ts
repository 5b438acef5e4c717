/** The level's arithmetic. Angles are in degrees. */

import type {Gravity} from '@/services/capabilities/capture';

const LEVEL_TOLERANCE = 0.5;
// Wider than the tolerance, so that a trembling hand causes one tick.
const REARM_ANGLE = 1.5;
// Beyond this pitch the subject is a page or a ceiling, and roll is undefined.
const FLAT_PITCH = 70;

export type Attitude = {
  /** The nearest quarter turn clockwise from portrait: 0, 90, 180 or 270. */
  hold: number;
  /** Positive when the device is turned clockwise from its hold. */
  roll: number;
  /** Positive when the camera points above the horizon. */
  pitch: number;
};

function getAngle(opposite: number, adjacent: number): number {
  return (Math.atan2(opposite, adjacent) * 180) / Math.PI;
}

/** For a device held flat, roll and pitch are its tilts from horizontal. */
export function getAttitude({x, y, z}: Gravity): Attitude {
  const pitch = getAngle(z, Math.hypot(x, y));
  if (Math.abs(pitch) > FLAT_PITCH) {
    return {
      hold: 0,
      roll: getAngle(x, Math.abs(z)),
      pitch: getAngle(y * Math.sign(z), Math.abs(z)),
    };
  }
  const rotation = getAngle(x, -y);
  const nearestHold = Math.round(rotation / 90) * 90;
  return {hold: (nearestHold + 360) % 360, roll: rotation - nearestHold, pitch};
}

export function isLevel(angle: number): boolean {
  return Math.abs(angle) <= LEVEL_TOLERANCE;
}

/** Returns a function that is true each time its angle has just come level. */
export function createLevelDetector(): (angle: number) => boolean {
  let isArmed = false;
  return angle => {
    if (Math.abs(angle) > REARM_ANGLE) isArmed = true;
    if (!isArmed || !isLevel(angle)) return false;
    isArmed = false;
    return true;
  };
}
