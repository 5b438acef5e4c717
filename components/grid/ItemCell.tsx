import {Pressable} from 'react-native';

import Thumbnail from '@/components/common/Thumbnail';
import {describeItem} from '@/services/archive/itemDescription';
import type {GridItem} from '@/services/browse/gridItems';

type Props = {item: GridItem; onPress: (item: GridItem) => void};

export default function ItemCell({item, onPress}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={describeItem(item)}
      onPress={() => onPress(item)}
      className="flex-1 active:opacity-60"
    >
      <Thumbnail thumbName={item.thumbName} className="flex-1" />
    </Pressable>
  );
}
