import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {memo} from 'react';
import {Keyboard, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import SafeView from '@/components/common/SafeView';
import {useGridList} from '@/hooks/browse/useGridList';
import type {GridResults} from '@/services/browse/gridItems';
import type {GridRow} from '@/services/browse/gridRows';
import type {Selection} from '@/services/browse/selection';

import CellRow from './CellRow';
import MonthHeader from './MonthHeader';
import MonthSelectButton from './MonthSelectButton';
import YearJumpButton from './YearJumpButton';
import YearScrubber from './YearScrubber';

const MIN_SCRUBBER_ROW_COUNT = 30;
const FILL_PARENT = {flex: 1};
const FOOTER = <SafeView edges={['bottom']} />;

const getRowKind = (row: GridRow) => row.kind;

type Props = {
  results: GridResults;
  selectedIds?: Selection;
  onChangeSelection?: (selection: Selection) => void;
  onPressItem: (itemId: string) => void;
  onLongPressItem?: (itemId: string) => void;
};

function GridList({onChangeSelection, ...cellProps}: Props) {
  const {results, selectedIds} = cellProps;
  const {list, setList, layout, scrubberRef, ...grid} = useGridList(
    results,
    selectedIds,
    onChangeSelection,
  );

  function renderRow({item: row, index, target}: ListRenderItemInfo<GridRow>) {
    if (row.kind === 'cells') {
      return (
        <CellRow row={row} columnCount={layout.columnCount} {...cellProps} />
      );
    }
    const isSticky = target === 'StickyHeader';
    return (
      <MonthHeader row={row} isCovered={index === 0 && !isSticky}>
        {isSticky && layout.yearStarts.length > 1 && (
          <YearJumpButton list={list} yearStarts={layout.yearStarts} />
        )}
        {selectedIds && onChangeSelection && (
          <MonthSelectButton
            query={results.query}
            month={row.month}
            selectedIds={selectedIds}
            onChangeSelection={onChangeSelection}
          />
        )}
      </MonthHeader>
    );
  }

  return (
    <View className="flex-1 overflow-hidden bg-sheet">
      <GestureDetector gesture={grid.gesture} touchAction="pan-y">
        <View collapsable={false} className="flex-1">
          <Animated.View style={[FILL_PARENT, grid.pinchStyle]}>
            <FlashList
              ref={setList}
              data={layout.rows}
              renderItem={renderRow}
              keyExtractor={grid.getRowKey}
              getItemType={getRowKind}
              stickyHeaderIndices={layout.headerIndexes}
              ListFooterComponent={FOOTER}
              onScroll={grid.handleScroll}
              scrollEnabled={grid.isScrollEnabled}
              showsVerticalScrollIndicator={false}
              onScrollBeginDrag={() => Keyboard.dismiss()}
              keyboardShouldPersistTaps="handled"
            />
          </Animated.View>
        </View>
      </GestureDetector>
      {list && layout.rows.length >= MIN_SCRUBBER_ROW_COUNT && (
        <YearScrubber ref={scrubberRef} list={list} layout={layout} />
      )}
    </View>
  );
}

// Each keystroke renders the parent before its results have changed.
export default memo(GridList);
