import ItemVideo from '@/components/video/ItemVideo';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {describeItem} from '@/services/records/itemDescription';
import type {Item} from '@/services/records/records';
import {hideDisabledFields} from '@/services/records/visibleFields';

import ItemPicture from './ItemPicture';

type Props = {
  item: Item;
  /** False for a neighbouring page, which shows only its thumbnail. */
  isCurrent?: boolean;
};

export default function ItemMedia({item, isCurrent = true}: Props) {
  const {enabledFields} = useEnabledFields();

  if (item.kind === 'video' && isCurrent) {
    return <ItemVideo item={item} />;
  }
  return (
    <ItemPicture
      item={item}
      label={describeItem(hideDisabledFields(item, enabledFields))}
      thumbnailOnly={!isCurrent}
    />
  );
}
