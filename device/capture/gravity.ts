import {DeviceMotion, type DeviceMotionMeasurement} from 'expo-sensors';
import {Dimensions, Platform} from 'react-native';

import type {Gravity} from '@/services/capabilities/capture';
import type {Unsubscribe} from '@/services/capabilities/system';

const UPDATE_INTERVAL_MS = 50;

/** Some Android tablets have their sensor axes aligned to landscape. */
function hasLandscapeAxes(displayRotation: number): boolean {
  const {width, height} = Dimensions.get('screen');
  const isLandscape = width > height;
  const isRotated = Math.abs(displayRotation) === 90;
  return Platform.OS === 'android' && isLandscape !== isRotated;
}

function toGravity(motion: Partial<DeviceMotionMeasurement>): Gravity | null {
  const {acceleration, accelerationIncludingGravity: total} = motion;
  // Android leaves out each sensor until it has reported once.
  if (!acceleration || !total) return null;
  const x = total.x - acceleration.x;
  const y = total.y - acceleration.y;
  const z = total.z - acceleration.z;
  return hasLandscapeAxes(motion.orientation ?? 0)
    ? {x: -y, y: x, z}
    : {x, y, z};
}

export function watchGravity(
  listener: (gravity: Gravity) => void,
): Unsubscribe {
  DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
  const subscription = DeviceMotion.addListener(motion => {
    const gravity = toGravity(motion);
    if (gravity) listener(gravity);
  });
  return () => subscription.remove();
}
