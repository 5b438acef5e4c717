import {Pressable} from 'react-native';

import Icon from '@/components/common/Icon';
import {getToggleProps} from '@/components/common/toggleProps';
import {FIELD_LABELS} from '@/constants/fields';

type Props = {isFavourite: boolean; onChange: (isFavourite: boolean) => void};

export default function FavouriteButton({isFavourite, onChange}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={FIELD_LABELS.favourite}
      {...getToggleProps(isFavourite)}
      onPress={() => onChange(!isFavourite)}
      className="-mr-2.5 h-11 w-11 items-center justify-center active:opacity-60"
    >
      <Icon
        name={isFavourite ? 'heart' : 'heart-outline'}
        size={24}
        tone={isFavourite ? 'accent' : 'ink'}
      />
    </Pressable>
  );
}
