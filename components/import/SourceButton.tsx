import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Icon, {type IconName} from '@/components/common/Icon';
import Pressable from '@/components/common/Pressable';

type Props = {
  label: string;
  description: string;
  icon: IconName;
  disabled: boolean;
  onPress: () => void;
};

export default function SourceButton({
  label,
  description,
  icon,
  disabled,
  onPress,
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={description}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-[62px] flex-row items-center gap-4 rounded-card bg-stone px-4 py-2.5 active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={26} />
      <View className="flex-1">
        <AppText variant="strong">{label}</AppText>
        <AppText variant="note" tone="soft">
          {description}
        </AppText>
      </View>
    </Pressable>
  );
}
