import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import {useFontScale} from '@/hooks/useFontScale';

const MIN_TEXT_WIDTH = 120;

type Props = {values: (string | number)[]; onPress: () => void};

/** Keeps its height once there is nothing to fill, so the chips stay in place. */
export default function UseAllRow({values, onPress}: Props) {
  const hasValues = values.length > 0;
  const minTextWidth = MIN_TEXT_WIDTH * useFontScale();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
      <AppText
        variant="note"
        tone="soft"
        className="shrink grow"
        style={{flexBasis: minTextWidth}}
      >
        {hasValues
          ? `Fills in ${values.join(' · ')}`
          : 'Nothing more to fill in.'}
      </AppText>
      <Button
        label="Use all"
        icon="checkmark-done-outline"
        variant="compact"
        disabled={!hasValues}
        onPress={onPress}
      />
    </View>
  );
}
