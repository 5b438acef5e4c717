import {View} from 'react-native';

import Chip from '@/components/common/Chip';

type Props = {label: string; onRemove: () => void};

export default function RemovableChip({label, onRemove}: Props) {
  return (
    // Limited, so that the cross of a long label stays on screen.
    <View className="max-w-[220px]">
      <Chip
        numberOfLines={1}
        label={label}
        accessibleName={`Remove filter: ${label}`}
        trailingIcon="close"
        onPress={onRemove}
      />
    </View>
  );
}
