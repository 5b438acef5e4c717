import {memo} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import Pressable from '@/components/common/Pressable';
import ThumbnailImage from '@/components/common/ThumbnailImage';
import {getToggleProps} from '@/components/common/toggleProps';
import {describeItem} from '@/services/records/itemDescription';
import type {GridItem} from '@/services/search/cells';

import CellBadge from './CellBadge';

type Props = {
  item: GridItem;
  isCompact?: boolean;
  /** Undefined outside select mode. */
  isSelected?: boolean;
  onPress: (itemId: string) => void;
  onLongPress?: (itemId: string) => void;
};

function ItemCell({
  item,
  isCompact = false,
  isSelected,
  onPress,
  onLongPress,
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={describeItem(item)}
      {...getToggleProps(isSelected)}
      onPress={() => onPress(item.id)}
      onLongPress={onLongPress && (() => onLongPress(item.id))}
      className="flex-1 items-center justify-center bg-stone active:opacity-60"
    >
      <ThumbnailImage thumbName={item.thumbName} />
      {isSelected && (
        <View className="absolute inset-0 border-[3px] border-accent bg-black/25" />
      )}
      <CellBadge item={item} isCompact={isCompact} />
      {isSelected !== undefined && (
        <View
          className={`absolute right-1.5 top-1.5 h-[22px] w-[22px] items-center justify-center rounded-full border-[1.5px] border-white ${isSelected ? 'bg-accent' : 'bg-black/25'}`}
        >
          {isSelected && <Icon name="checkmark" size={15} tone="paper" />}
        </View>
      )}
    </Pressable>
  );
}

export default memo(ItemCell);
