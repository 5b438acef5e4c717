import clamp from 'lodash/clamp';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import {useAttitude} from '@/hooks/capture/useAttitude';
import {useWindowShape} from '@/hooks/useWindowShape';
import {isLevel} from '@/services/intake/capture/level';
import {formatSignedNumber} from '@/utils/formatSignedNumber';

const POINTS_PER_DEGREE = 4;
const MAX_PITCH_OFFSET = 48;
// Keeps the lines visible against a white wall.
const LINE_SHADOW = '0 0 2px rgba(0, 0, 0, 0.5)';

const getFill = (angle: number) => (isLevel(angle) ? 'bg-accent' : 'bg-white');

/** The long line stays horizontal, and the short one follows the horizon. */
export default function LevelIndicator() {
  const attitude = useAttitude();
  const {isLandscape} = useWindowShape();
  if (!attitude) return null;

  const {hold, roll, pitch} = attitude;
  // With rotation locked, the window does not turn with the device.
  const hasWindowTurned = (hold % 180 !== 0) === isLandscape;
  const rotation = -roll - (hasWindowTurned ? 0 : hold);
  const offset = clamp(
    pitch * POINTS_PER_DEGREE,
    -MAX_PITCH_OFFSET,
    MAX_PITCH_OFFSET,
  );
  const isAligned = isLevel(roll) && isLevel(pitch);
  const reading = `Roll ${formatSignedNumber(roll)}° · Pitch ${formatSignedNumber(pitch)}°`;

  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <View
        accessible
        role="img"
        aria-label={isAligned ? 'The camera is level' : reading}
        className="h-40 w-64 items-center justify-center"
        style={{transform: [{rotate: `${rotation}deg`}]}}
      >
        <View
          className={`h-0.5 w-40 ${getFill(roll)}`}
          style={{boxShadow: LINE_SHADOW}}
        />
        {!isAligned && (
          <>
            <View
              className={`absolute h-0.5 w-12 ${getFill(pitch)}`}
              style={{
                boxShadow: LINE_SHADOW,
                transform: [{translateY: offset}],
              }}
            />
            <View className="absolute bottom-0 rounded-full bg-black/60 px-2.5">
              <AppText variant="mono" tone="white" maxFontSizeMultiplier={1.2}>
                {reading}
              </AppText>
            </View>
          </>
        )}
      </View>
    </View>
  );
}
