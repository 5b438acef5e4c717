import Slider from '@react-native-community/slider';
import clamp from 'lodash/clamp';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import IconButton from '@/components/common/IconButton';
import SectionLabel from '@/components/common/SectionLabel';
import {usePalette} from '@/hooks/usePalette';
import {formatSignedNumber} from '@/utils/formatSignedNumber';

const LABEL = 'Straighten verticals';
const MAX_PERCENT = 100;
const BUTTON_STEP_PERCENT = 5;
const SLIDER_STYLE = {flex: 1, height: 44};

type Props = {
  /** From -1 to 1. Positive corrects a camera that pointed upwards. */
  value: number;
  onChange: (value: number) => void;
};

export default function StraightenSlider({value, onChange}: Props) {
  const palette = usePalette();
  const percent = Math.round(value * MAX_PERCENT);
  const setPercent = (next: number) =>
    onChange(clamp(next / MAX_PERCENT, -1, 1));

  return (
    <View>
      <View className="flex-row items-center justify-between px-5">
        <SectionLabel>{LABEL}</SectionLabel>
        <AppText variant="mono" tone={percent === 0 ? 'soft' : 'accent'}>
          {formatSignedNumber(percent, 0)}
        </AppText>
      </View>
      <View className="flex-row items-center px-2">
        <IconButton
          label="Straighten less"
          icon="remove"
          onPress={() => setPercent(percent - BUTTON_STEP_PERCENT)}
        />
        <Slider
          accessibilityLabel={LABEL}
          aria-valuemin={-MAX_PERCENT}
          aria-valuemax={MAX_PERCENT}
          aria-valuenow={percent}
          // The range starts at 0, because the slider treats that as no value.
          maximumValue={2 * MAX_PERCENT}
          step={1}
          value={percent + MAX_PERCENT}
          onValueChange={position => setPercent(position - MAX_PERCENT)}
          minimumTrackTintColor={palette.rule}
          maximumTrackTintColor={palette.rule}
          thumbTintColor={palette.ink}
          style={SLIDER_STYLE}
        />
        <IconButton
          label="Straighten more"
          icon="add"
          onPress={() => setPercent(percent + BUTTON_STEP_PERCENT)}
        />
      </View>
    </View>
  );
}
