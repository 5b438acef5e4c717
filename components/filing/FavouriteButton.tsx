import IconButton from '@/components/common/IconButton';
import {FIELD_LABELS} from '@/constants/fields';

type Props = {isFavourite: boolean; onChange: (isFavourite: boolean) => void};

export default function FavouriteButton({isFavourite, onChange}: Props) {
  return (
    <IconButton
      label={FIELD_LABELS.favourite}
      icon={isFavourite ? 'heart' : 'heart-outline'}
      tone={isFavourite ? 'accent' : 'ink'}
      selected={isFavourite}
      onPress={() => onChange(!isFavourite)}
      className="-mr-2.5"
    />
  );
}
