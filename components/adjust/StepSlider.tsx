import Slider from '@react-native-community/slider';
import clamp from 'lodash/clamp';
import round from 'lodash/round';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import IconButton from '@/components/common/IconButton';
import SectionLabel from '@/components/common/SectionLabel';
import {usePalette} from '@/hooks/usePalette';
import {formatSignedNumber} from '@/utils/formatSignedNumber';

const SLIDER_STYLE = {flex: 1, height: 44};

type Props = {
  label: string;
  decreaseLabel: string;
  increaseLabel: string;
  /** The range is from -`limit` to `limit`. */
  limit: number;
  fractionDigits: number;
  buttonStep: number;
  unit?: string;
  value: number;
  onChange: (value: number) => void;
  onSlidingChange: (isSliding: boolean) => void;
};

/** A slider that is centred on 0, between two buttons that step it. */
export default function StepSlider({
  label,
  decreaseLabel,
  increaseLabel,
  limit,
  fractionDigits,
  buttonStep,
  unit = '',
  value,
  onChange,
  onSlidingChange,
}: Props) {
  const palette = usePalette();
  const shownValue = round(value, fractionDigits);

  function changeValue(next: number) {
    const nextValue = clamp(round(next, fractionDigits), -limit, limit);
    // Auto's value is finer than a step, and stays until the slider really moves.
    if (nextValue !== shownValue) onChange(nextValue);
  }

  return (
    <View>
      <View className="flex-row items-center justify-between px-5">
        <SectionLabel>{label}</SectionLabel>
        <AppText variant="mono" tone={shownValue === 0 ? 'soft' : 'accent'}>
          {formatSignedNumber(shownValue, fractionDigits) + unit}
        </AppText>
      </View>
      <View className="flex-row items-center px-2">
        <IconButton
          label={decreaseLabel}
          icon="remove"
          isRepeatable
          onPress={() => changeValue(shownValue - buttonStep)}
        />
        <Slider
          accessibilityLabel={label}
          aria-valuemin={-limit}
          aria-valuemax={limit}
          aria-valuenow={shownValue}
          // The range starts at 0, because the slider treats that as no value.
          maximumValue={2 * limit}
          step={1 / 10 ** fractionDigits}
          value={shownValue + limit}
          onValueChange={position => changeValue(position - limit)}
          onSlidingStart={() => onSlidingChange(true)}
          onSlidingComplete={() => onSlidingChange(false)}
          minimumTrackTintColor={palette.rule}
          maximumTrackTintColor={palette.rule}
          thumbTintColor={palette.ink}
          style={SLIDER_STYLE}
        />
        <IconButton
          label={increaseLabel}
          icon="add"
          isRepeatable
          onPress={() => changeValue(shownValue + buttonStep)}
        />
      </View>
    </View>
  );
}
