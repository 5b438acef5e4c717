import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {memo, useState} from 'react';
import {Keyboard, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import SafeView from '@/components/common/SafeView';
import {SINGLE_BATCH_PROPS} from '@/constants/lists';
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
  const {list, setList, layout, scrubberRef, isRowBlank, ...grid} =
    useGridList(props);
  const [isScrubbing, setIsScrubbing] = useState(false);

  function beginScrollDrag() {
    Keyboard.dismiss();
    grid.fillAllRows();
  }

  function handleScrubbingChange(isDragging: boolean) {
    grid.addRemainingRows();
    setIsScrubbing(isDragging);
  }

  function renderRow({item: row, index, target}: ListRenderItemInfo<GridRow>) {
    if (row.kind === 'cells' && isRowBlank(row)) {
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
          <YearJumpButton
            list={list}
            yearStarts={layout.yearStarts}
            onOpen={grid.addRemainingRows}
          />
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
            data={grid.rows}
            initialScrollIndex={grid.initialRowIndex}
            renderItem={renderRow}
            keyExtractor={grid.getRowKey}
            getItemType={getRowKind}
            drawDistance={isScrubbing ? 0 : DRAW_DISTANCE}
            overrideProps={SINGLE_BATCH_PROPS}
            stickyHeaderIndices={grid.headerIndexes}
            ListFooterComponent={FOOTER}
            onCommitLayoutEffect={grid.handleLayoutCommit}
            onScroll={grid.handleScroll}
            scrollEnabled={grid.isScrollEnabled}
            showsVerticalScrollIndicator={false}
            onScrollBeginDrag={beginScrollDrag}
            keyboardShouldPersistTaps="handled"
          />
        </View>
      </GestureDetector>
      {list && layout.rows.length >= MIN_SCRUBBER_ROW_COUNT && (
        <YearScrubber
          ref={scrubberRef}
          list={list}
          results={results}
          layout={layout}
          onDraggingChange={handleScrubbingChange}
        />
      )}
    </View>
  );
}

// Each keystroke renders the parent before its results have changed.
export default memo(GridList);
