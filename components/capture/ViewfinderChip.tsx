import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Icon, {type IconName} from '@/components/common/Icon';
import Pressable from '@/components/common/Pressable';

type Props = {
  label: string;
  icon: IconName;
  trailingIcon?: IconName;
  onPress: () => void;
};

/** A chip that stays legible over any scene. */
export default function ViewfinderChip({
  label,
  icon,
  trailingIcon,
  onPress,
}: Props) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="max-w-full py-1.5 active:opacity-60"
    >
      <View className="min-h-8 flex-row items-center gap-1.5 rounded-full bg-neutral-800/80 px-3">
        <Icon name={icon} size={15} tone="white" />
        <AppText
          variant="control"
          tone="white"
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} tone="white" />}
      </View>
    </Pressable>
  );
}
