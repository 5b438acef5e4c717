import times from 'lodash/times';
import {memo} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {useRowItems} from '@/hooks/browse/useRowItems';
import type {GridResults} from '@/services/browse/gridItems';
import type {GridRow} from '@/services/browse/gridRows';
import type {Selection} from '@/services/browse/selection';

import ItemCell from './ItemCell';
import WholePictureRow from './WholePictureRow';

const MIN_LABELLED_CELL_WIDTH = 80;

type Props = {
  results: GridResults;
  row: GridRow;
  columnCount: number;
  selectedIds?: Selection;
  onPressItem: (itemId: string) => void;
  onLongPressItem?: (itemId: string) => void;
};

function CellRow({
  results,
  row,
  columnCount,
  selectedIds,
  onPressItem,
  onLongPressItem,
}: Props) {
  const items = useRowItems(results, row);
  const cellWidth = useWindowDimensions().width / columnCount;

  // Keyed by column, so that a recycled row reuses its image views.
  function renderCell(columnIndex: number) {
    const item = items[columnIndex];
    if (!item) {
      const fill = columnIndex < row.itemCount ? 'bg-stone' : 'bg-sheet';
      return <View key={columnIndex} className={`flex-1 ${fill}`} />;
    }
    return (
      <ItemCell
        key={columnIndex}
        item={item}
        isCompact={cellWidth < MIN_LABELLED_CELL_WIDTH}
        isSelected={selectedIds?.has(item.id)}
        onPress={onPressItem}
        onLongPress={onLongPressItem}
      />
    );
  }

  if (row.shape) {
    return (
      <WholePictureRow
        shape={row.shape}
        items={items}
        renderCell={renderCell}
      />
    );
  }
  return (
    <View
      className="w-full flex-row gap-0.5 pb-0.5"
      style={{aspectRatio: columnCount}}
    >
      {times(columnCount, renderCell)}
    </View>
  );
}

export default memo(CellRow);
