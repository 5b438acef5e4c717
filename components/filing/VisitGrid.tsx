import {FlashList} from '@shopify/flash-list';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Pressable from '@/components/common/Pressable';
import Thumbnail from '@/components/common/Thumbnail';
import {getToggleProps} from '@/components/common/toggleProps';
import {useIsTablet} from '@/hooks/useIsTablet';
import type {ItemPreview} from '@/services/archive/itemColumns';

type Props = {
  items: ItemPreview[];
  excludedIds: string[];
  onPressItem: (itemId: string) => void;
};

export default function VisitGrid({items, excludedIds, onPressItem}: Props) {
  const maxColumnCount = useIsTablet() ? 5 : 4;
  // A small visit has larger pictures.
  const columnCount = Math.min(
    maxColumnCount,
    Math.ceil(Math.sqrt(items.length + 1)),
  );

  function renderItem({item, index}: {item: ItemPreview; index: number}) {
    const isExcluded = excludedIds.includes(item.id);
    return (
      <Pressable
        role="button"
        aria-label={`Photo ${index + 1}`}
        {...getToggleProps(!isExcluded)}
        onPress={() => onPressItem(item.id)}
        className="items-center justify-center p-px active:opacity-60"
      >
        <Thumbnail
          thumbName={item.thumbName}
          className={`aspect-square w-full ${isExcluded ? 'opacity-20' : ''}`}
        />
        {isExcluded && (
          <AppText aria-hidden variant="badge" className="absolute">
            Left out
          </AppText>
        )}
      </Pressable>
    );
  }

  return (
    <View className="flex-1">
      <FlashList
        data={items}
        numColumns={columnCount}
        renderItem={renderItem}
        keyExtractor={item => item.id}
        maintainVisibleContentPosition={{disabled: true}}
      />
    </View>
  );
}
