import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';

type Props = {values: (string | number)[]; onPress: () => void};

/** Keeps its height once there is nothing to fill, so the chips stay in place. */
export default function UseAllRow({values, onPress}: Props) {
  const hasValues = values.length > 0;
  return (
    <View className="flex-row items-center gap-3">
      <AppText variant="note" tone="soft" className="flex-1">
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
