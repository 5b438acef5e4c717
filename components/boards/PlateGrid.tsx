import {
  memo,
  startTransition,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';
import type Animated from 'react-native-reanimated';
import type {AnimatedRef} from 'react-native-reanimated';
import Sortable, {type SortableGridRenderItem} from 'react-native-sortables';

import AppText from '@/components/common/AppText';
import type {Item} from '@/services/records/records';

import PlateCell from './PlateCell';

/** More plates than this get smaller cells, so that the options stay near. */
const MAX_FOUR_COLUMN_COUNT = 12;
const CELL_GAP = 2;
const SORTABLE_DELAY_MS = 400;

type Props = {
  items: Item[];
  /** Scrolls while a plate is dragged near its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onSelect: (itemId: string) => void;
  onMove: (itemId: string, targetId: string) => void;
};

function PlateGrid({items, scrollRef, onSelect, onMove}: Props) {
  const hasManyPlates = items.length > MAX_FOUR_COLUMN_COUNT;
  const columnCount = hasManyPlates ? 6 : 4;
  // Many draggable cells mount slowly, so plain ones show until the screen is open.
  const [isSortable, setIsSortable] = useState(!hasManyPlates);
  useEffect(() => {
    if (isSortable) return;
    const timer = setTimeout(
      () => startTransition(() => setIsSortable(true)),
      SORTABLE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isSortable]);

  // The release that ends a drag can also count as a press on the plate.
  const isDraggingRef = useRef(false);
  const handlePress = useCallback(
    (itemId: string) => {
      if (!isDraggingRef.current) onSelect(itemId);
    },
    [onSelect],
  );

  // Stable, so that the grid renders only the plates that have moved.
  const renderPlate = useCallback<SortableGridRenderItem<Item>>(
    ({item, index}) => (
      <PlateCell item={item} plateNumber={index + 1} onPress={handlePress} />
    ),
    [handlePress],
  );

  if (items.length === 0) {
    return (
      <View className="gap-1 rounded-card bg-stone p-5">
        <AppText variant="strong">This Board is empty</AppText>
        <AppText variant="note" tone="soft">
          Add photos to export it. A photo that you restore from Recently
          deleted returns to its place.
        </AppText>
      </View>
    );
  }

  return (
    <View className="overflow-hidden rounded-card">
      {isSortable ? (
        <Sortable.Grid
          data={items}
          columns={columnCount}
          columnGap={CELL_GAP}
          rowGap={CELL_GAP}
          overDrag="none"
          scrollableRef={scrollRef}
          renderItem={renderPlate}
          onDragStart={() => (isDraggingRef.current = true)}
          onActiveItemDropped={() => (isDraggingRef.current = false)}
          onDragEnd={({key, toIndex}) => onMove(key, items[toIndex]?.id ?? key)}
        />
      ) : (
        <View className="-m-px flex-row flex-wrap">
          {items.map((item, index) => (
            <View key={item.id} className="w-[16.66%] p-px">
              <PlateCell
                item={item}
                plateNumber={index + 1}
                onPress={onSelect}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

export default memo(PlateGrid);
