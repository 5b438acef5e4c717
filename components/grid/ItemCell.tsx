import {memo} from 'react';
import {Pressable, View} from 'react-native';

import AppText from '@/components/common/AppText';
import Icon from '@/components/common/Icon';
import Thumbnail from '@/components/common/Thumbnail';
import {getToggleProps} from '@/components/common/toggleProps';
import {describeItem} from '@/services/archive/itemDescription';
import type {GridItem} from '@/services/browse/gridItems';
import {formatDuration} from '@/utils/format';

type Props = {
  item: GridItem;
  /** Undefined outside select mode. */
  isSelected?: boolean;
  onPress: (itemId: string) => void;
  onLongPress?: (itemId: string) => void;
};

function formatBadge({kind, durationSec, status}: GridItem): string {
  const videoLabel =
    durationSec === null ? 'Video' : formatDuration(durationSec);
  return [kind === 'video' && videoLabel, status !== 'filed' && 'To file']
    .filter(Boolean)
    .join(' · ');
}

function ItemCell({item, isSelected, onPress, onLongPress}: Props) {
  const badge = formatBadge(item);
  return (
    <Pressable
      role="button"
      aria-label={describeItem(item)}
      {...getToggleProps(isSelected)}
      onPress={() => onPress(item.id)}
      onLongPress={onLongPress && (() => onLongPress(item.id))}
      className="flex-1 active:opacity-60"
    >
      <Thumbnail
        thumbName={item.thumbName}
        className="pointer-events-none flex-1"
      />
      {isSelected && (
        <View className="absolute inset-0 border-[3px] border-accent bg-black/25" />
      )}
      {badge !== '' && (
        <View className="absolute bottom-1.5 left-1.5 max-w-[90%] rounded-full bg-black/70 px-1.5 py-0.5">
          <AppText
            variant="badge"
            tone="white"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {badge}
          </AppText>
        </View>
      )}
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
