import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {memo} from 'react';
import {Keyboard, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import SafeView from '@/components/common/SafeView';
import {useGridList, type GridListOptions} from '@/hooks/browse/useGridList';
import type {GridRow} from '@/services/browse/gridRows';

import CellRow from './CellRow';
import SectionHeader from './SectionHeader';
import SectionSelectButton from './SectionSelectButton';
import YearJumpButton from './YearJumpButton';
import YearScrubber from './YearScrubber';

const MIN_SCRUBBER_ROW_COUNT = 30;
const DRAW_DISTANCE = 250;
const FOOTER = <SafeView edges={['bottom']} />;

const getRowKind = (row: GridRow) => row.kind;

type Props = GridListOptions & {onLongPressItem?: (itemId: string) => void};

function GridList(props: Props) {
  const {results, selectedIds, onChangeSelection, onLongPressItem} = props;
  const {list, setList, layout, scrubberRef, ...grid} = useGridList(props);

  function renderRow({item: row, index, target}: ListRenderItemInfo<GridRow>) {
    if (row.kind === 'cells' && !row.shape && grid.isResizing) {
      // These rows are only scrolled past, so they load and mount no cells.
      const style = {aspectRatio: layout.columnCount};
      return <View className="w-full bg-stone" style={style} />;
    }
    if (row.kind === 'cells') {
      return (
        <CellRow
          results={results}
          row={row}
          columnCount={layout.columnCount}
          selectedIds={selectedIds}
          onPressItem={grid.pressItem}
          onLongPressItem={onLongPressItem}
        />
      );
    }
    const label = layout.formatSection(row.section);
    const isSticky = target === 'StickyHeader';
    return (
      <SectionHeader
        label={label}
        itemCount={row.itemCount}
        isCovered={index === 0 && !isSticky}
      >
        {isSticky && layout.yearStarts.length > 1 && (
          <YearJumpButton list={list} yearStarts={layout.yearStarts} />
        )}
        {selectedIds && onChangeSelection && (
          <SectionSelectButton
            query={results.query}
            section={row.section}
            label={label}
            selectedIds={selectedIds}
            onChangeSelection={onChangeSelection}
          />
        )}
      </SectionHeader>
    );
  }

  return (
    <View className="flex-1 overflow-hidden bg-sheet">
      <GestureDetector gesture={grid.gesture} touchAction="pan-y">
        <View collapsable={false} className="flex-1">
          <FlashList
            ref={setList}
            data={layout.rows}
            initialScrollIndex={grid.initialRowIndex}
            renderItem={renderRow}
            keyExtractor={grid.getRowKey}
            getItemType={getRowKind}
            drawDistance={DRAW_DISTANCE}
            stickyHeaderIndices={layout.headerIndexes}
            ListFooterComponent={FOOTER}
            onScroll={grid.handleScroll}
            scrollEnabled={grid.isScrollEnabled}
            showsVerticalScrollIndicator={false}
            onScrollBeginDrag={() => Keyboard.dismiss()}
            keyboardShouldPersistTaps="handled"
          />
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
