import {View} from 'react-native';

import Icon, {type IconName} from '@/components/common/Icon';
import Pressable from '@/components/common/Pressable';

type Props = {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
  isRepeatable?: boolean;
  /** The position within the picture. */
  className: string;
};

/** A small disc in a 48 pt target. It is invisible while disabled. */
export default function PictureButton({
  label,
  icon,
  onPress,
  disabled = false,
  isRepeatable,
  className,
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      className={`absolute h-12 w-12 items-center justify-center active:opacity-60 ${className}`}
    >
      {!disabled && (
        <View className="h-7 w-7 items-center justify-center rounded-full bg-black/50">
          <Icon name={icon} size={15} tone="white" />
        </View>
      )}
    </Pressable>
  );
}
