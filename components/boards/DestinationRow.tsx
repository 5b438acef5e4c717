import difference from 'lodash/difference';
import {View} from 'react-native';

import Pressable from '@/components/common/Pressable';
import RowText from '@/components/common/RowText';
import Thumbnail from '@/components/common/Thumbnail';
import {MAX_BOARD_ITEMS} from '@/constants/boardFormats';
import {useBoardContent} from '@/hooks/boards/useBoardContent';
import {useBoardEditor} from '@/hooks/boards/useBoardEditor';
import {
  getBoardTitle,
  summarizeBoard,
} from '@/services/boards/boardDescription';
import type {Board} from '@/services/records/records';

type Props = {
  board: Board;
  itemIds: string[];
  onAdded: (board: Board, addedCount: number) => void;
};

function describeCapacity(capacity: number, newCount: number): string {
  if (newCount === 0) return ' · has these already';
  if (capacity === 0) return ' · full';
  return newCount > capacity ? ` · room for the first ${capacity}` : '';
}

/** An existing Board that the selection can be added to. */
export default function DestinationRow({board, itemIds, onAdded}: Props) {
  const items = useBoardContent(board.id)?.items;
  const editor = useBoardEditor(board.id);
  const itemCount = (items ?? board.itemIds).length;
  const capacity = Math.max(0, MAX_BOARD_ITEMS - itemCount);
  // A selection can hold 50,000 ids, and only its start can matter here.
  const leadingIds = itemIds.slice(0, board.itemIds.length + capacity + 1);
  const newIds = difference(leadingIds, board.itemIds);

  function addItems() {
    const addedIds = newIds.slice(0, capacity);
    editor.addItems(addedIds, () => onAdded(board, addedIds.length));
  }

  return (
    <Pressable
      role="button"
      disabled={capacity === 0}
      onPress={addItems}
      className={`flex-row items-center gap-3 active:opacity-60 ${capacity === 0 ? 'opacity-40' : ''}`}
    >
      <View className="h-14 w-14 bg-stone">
        {items?.[0] && (
          <Thumbnail thumbName={items[0].thumbName} className="flex-1" />
        )}
      </View>
      <RowText
        label={getBoardTitle(board)}
        description={
          summarizeBoard(board, itemCount) +
          describeCapacity(capacity, newIds.length)
        }
      />
    </Pressable>
  );
}
