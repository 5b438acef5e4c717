import {View} from 'react-native';

import Icon from '@/components/common/Icon';

type Props = {isSelected: boolean};

/** Sits in the top right corner of a picture that can be chosen. */
export default function CheckBadge({isSelected}: Props) {
  return (
    <View
      className={`absolute right-2 top-2 h-6 w-6 items-center justify-center rounded-full border-2 border-white ${isSelected ? 'bg-accent' : 'bg-black/20'}`}
    >
      {isSelected && <Icon name="checkmark" size={15} tone="paper" />}
    </View>
  );
}
