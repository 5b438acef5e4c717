import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import Pressable from './Pressable';
import RowText from './RowText';

const THUMB_TRAVEL = 18;

type Props = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Explains the current state. */
  description?: string;
};

/** The whole row is the switch, so it is one large target with one name. */
export default function SwitchRow({
  label,
  value,
  onChange,
  description,
}: Props) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: 140})},
    ],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-4 py-2.5 active:opacity-60"
    >
      <RowText label={label} description={description} />
      <View
        className={`h-7 w-[46px] items-start rounded-full p-0.5 ${value ? 'bg-accent' : 'bg-rule'}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-white" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
