import {
  useCameraControls,
  useTiltControls,
} from '@/dev/controls/cameraControls';
import type {Gravity} from '@/services/capabilities/capture';
import type {Unsubscribe} from '@/services/capabilities/system';

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

function getGravity(): Gravity {
  const tilt = useTiltControls.getState();
  const roll = toRadians(tilt.roll);
  const pitch = toRadians(tilt.pitch);
  return {
    x: Math.sin(roll) * Math.cos(pitch),
    y: -Math.cos(roll) * Math.cos(pitch),
    z: Math.sin(pitch),
  };
}

export function watchGravity(
  listener: (gravity: Gravity) => void,
): Unsubscribe {
  listener(getGravity());
  return useTiltControls.subscribe(() => listener(getGravity()));
}

export async function playHapticTick(): Promise<void> {
  useCameraControls.setState(({hapticTickCount}) => ({
    hapticTickCount: hapticTickCount + 1,
  }));
}
