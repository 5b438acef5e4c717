import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import IconButton from '@/components/common/IconButton';
import {navigateBack} from '@/hooks/navigation';

type Props = {
  disabled: boolean;
  onSave: () => void;
  /** Omit for a photo that has not been adjusted. */
  onRevert?: () => void;
};

export default function AdjustHeader({disabled, onSave, onRevert}: Props) {
  return (
    <View className="flex-row items-center gap-1 py-1.5 pl-2.5 pr-5">
      <IconButton label="Close" icon="close-outline" onPress={navigateBack} />
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        className="flex-1"
      >
        Adjust
      </AppText>
      {onRevert && (
        <Button
          label="Revert"
          variant="link"
          disabled={disabled}
          onPress={onRevert}
          className="mr-1"
        />
      )}
      <Button
        label="Save"
        variant="compact"
        disabled={disabled}
        onPress={onSave}
      />
    </View>
  );
}
