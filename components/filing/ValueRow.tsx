import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import FieldRow from '@/components/common/FieldRow';
import Icon from '@/components/common/Icon';
import Pressable from '@/components/common/Pressable';

type Props = {label: string; value: string; onPress: () => void};

/** A row of a `Card` that opens an editor for its value. */
export default function ValueRow({label, value, onPress}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={value}
      onPress={onPress}
      className="active:opacity-60"
    >
      <FieldRow label={label}>
        <View className="flex-row items-center gap-2 py-3.5">
          <AppText tone={value ? 'ink' : 'soft'} className="flex-1">
            {value || 'None'}
          </AppText>
          <Icon name="chevron-forward" size={16} tone="soft" />
        </View>
      </FieldRow>
    </Pressable>
  );
}
