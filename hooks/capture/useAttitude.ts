import {useEffect, useState} from 'react';

import {useServices} from '@/hooks/useServices';
import {
  createLevelDetector,
  getAttitude,
  type Attitude,
} from '@/services/intake/capture/level';
import {logError} from '@/utils/errors';

/** Null without sensors. Ticks each time roll or pitch comes level. */
export function useAttitude(): Attitude | null {
  const {device} = useServices();
  const [attitude, setAttitude] = useState<Attitude | null>(null);

  useEffect(() => {
    const detectLevelRoll = createLevelDetector();
    const detectLevelPitch = createLevelDetector();
    return device.watchGravity(gravity => {
      const next = getAttitude(gravity);
      const hasRollLevelled = detectLevelRoll(next.roll);
      const hasPitchLevelled = detectLevelPitch(next.pitch);
      setAttitude(next);
      if (!hasRollLevelled && !hasPitchLevelled) return;
      device
        .playHapticTick()
        .catch((error: unknown) => logError('playHapticTick failed', error));
    });
  }, [device]);

  return attitude;
}
