import {memo} from 'react';
import {Pressable, View} from 'react-native';

import AppText from '@/components/common/AppText';
import Thumbnail from '@/components/common/Thumbnail';
import {getToggleProps} from '@/components/common/toggleProps';
import {describeItem} from '@/services/records/itemDescription';
import type {Item} from '@/services/records/records';

type Props = {
  item: Item;
  plateNumber: number;
  isSelected: boolean;
  onPress: (itemId: string) => void;
};

function PlateCell({item, plateNumber, isSelected, onPress}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={`Plate ${plateNumber}, ${describeItem(item)}`}
      accessibilityHint="Shows the buttons that move or remove it"
      {...getToggleProps(isSelected)}
      onPress={() => onPress(item.id)}
      className="active:opacity-80"
    >
      <Thumbnail thumbName={item.thumbName} className="aspect-square" />
      <View
        className={`absolute inset-0 items-start justify-end border-4 p-0.5 ${isSelected ? 'border-accent' : 'border-transparent'}`}
      >
        <View className="min-w-5 items-center rounded-full bg-black/70 px-1.5 py-0.5">
          <AppText variant="badge" tone="white">
            {plateNumber}
          </AppText>
        </View>
      </View>
    </Pressable>
  );
}

export default memo(PlateCell);
