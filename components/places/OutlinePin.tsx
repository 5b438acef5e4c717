import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';

import AppText from '@/components/common/AppText';
import Pressable from '@/components/common/Pressable';
import {LABEL_WIDTH, type LabelledPin} from '@/services/places/mapLabels';
import {formatPinName, PIN_SIZE} from '@/services/places/mapPins';

import PinBadge from './PinBadge';

type Props = {
  pin: LabelledPin;
  layerScale: DerivedValue<number>;
  /** False for a pin in the overscan, which must not take the focus. */
  isOnScreen: boolean;
  onPress: () => void;
};

export default function OutlinePin({
  pin,
  layerScale,
  isOnScreen,
  onPress,
}: Props) {
  const counterScale = useAnimatedStyle(() => ({
    transform: [{scale: 1 / layerScale.get()}],
  }));
  const frame = {
    position: 'absolute',
    left: pin.x - LABEL_WIDTH / 2,
    top: pin.y - PIN_SIZE.height / 2,
    width: LABEL_WIDTH,
    height: PIN_SIZE.height,
  } as const;

  return (
    <Animated.View
      aria-hidden={!isOnScreen}
      pointerEvents="box-none"
      style={[frame, counterScale]}
    >
      <Pressable
        role="button"
        aria-label={formatPinName(pin.itemCount)}
        accessibilityHint={pin.label}
        disabled={!isOnScreen}
        onPress={onPress}
        className="h-11 min-w-11 items-center justify-center self-center active:opacity-60"
      >
        <PinBadge itemCount={pin.itemCount} />
      </Pressable>
      {pin.label !== undefined && (
        <AppText
          aria-hidden
          variant="badge"
          numberOfLines={1}
          allowFontScaling={false}
          className="absolute inset-x-0 top-10 text-center"
        >
          {pin.label}
        </AppText>
      )}
    </Animated.View>
  );
}
