import {Pressable, View} from 'react-native';

import AppText from '@/components/common/AppText';
import Icon from '@/components/common/Icon';
import Thumbnail from '@/components/common/Thumbnail';
import {getToggleProps} from '@/components/common/toggleProps';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {describeItem} from '@/services/archive/itemDescription';
import type {TrashedItem} from '@/services/archive/trash';
import {hideDisabledFields} from '@/services/archive/visibleFields';
import {formatCount} from '@/utils/format';

type Props = TrashedItem & {isSelected: boolean; onPress: () => void};

export default function TrashCell({
  item,
  remainingDays,
  isSelected,
  onPress,
}: Props) {
  const {enabledFields} = useEnabledFields();
  const description = describeItem(hideDisabledFields(item, enabledFields));
  const remainingTime = `${formatCount(remainingDays, 'day')} left`;

  return (
    <Pressable
      role="button"
      aria-label={`${description}, ${remainingTime}`}
      {...getToggleProps(isSelected)}
      onPress={onPress}
      className="flex-1 active:opacity-60"
    >
      <Thumbnail thumbName={item.thumbName} className="flex-1" />
      <View className="absolute bottom-1.5 left-1.5 rounded-full bg-black/60 px-2 py-0.5">
        <AppText variant="badge" tone="white">
          {remainingTime}
        </AppText>
      </View>
      {isSelected && (
        <View className="absolute right-1.5 top-1.5">
          <Icon name="checkmark-circle" tone="accent" />
        </View>
      )}
    </Pressable>
  );
}
