import {createContext, memo, useContext} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Icon from '@/components/common/Icon';
import Pressable from '@/components/common/Pressable';
import Thumbnail from '@/components/common/Thumbnail';
import {describeItem} from '@/services/records/itemDescription';
import type {Item} from '@/services/records/records';

/** A context, because a new prop would render the whole sortable grid again. */
export const CroppedIdsContext = createContext<string[]>([]);

type Props = {
  item: Item;
  plateNumber: number;
  onPress: (itemId: string) => void;
};

function CropBadge({itemId}: {itemId: string}) {
  if (!useContext(CroppedIdsContext).includes(itemId)) return null;
  return (
    <View className="absolute right-1 top-1 rounded-full bg-accent p-1">
      <Icon name="crop" size={12} tone="paper" />
    </View>
  );
}

function PlateCell({item, plateNumber, onPress}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={`Plate ${plateNumber}, ${describeItem(item)}`}
      accessibilityHint="Shows its size, crop and caption, and the buttons that move or remove it"
      onPress={() => onPress(item.id)}
      className="active:opacity-80"
    >
      <Thumbnail thumbName={item.thumbName} className="aspect-square" />
      <View className="absolute inset-0 items-start justify-end p-1">
        <View className="min-w-5 items-center rounded-full bg-black/70 px-1.5 py-0.5">
          <AppText variant="badge" tone="white">
            {plateNumber}
          </AppText>
        </View>
        <CropBadge itemId={item.id} />
      </View>
    </Pressable>
  );
}

export default memo(PlateCell);
