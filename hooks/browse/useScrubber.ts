import debounce from 'lodash/debounce';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
  type Ref,
} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {clamp, useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {GridResults} from '@/services/browse/gridItems';
import type {GridRow} from '@/services/browse/gridRows';

import type {GridListHandle} from './gridGeometry';
import {useScrubJump} from './useScrubJump';

const HIDE_DELAY_MS = 2000;

export type ScrubberHandle = {reportScroll: () => void};

type Options = {
  ref: Ref<ScrubberHandle>;
  list: GridListHandle;
  results: GridResults;
  rows: GridRow[];
  onDraggingChange: (isDragging: boolean) => void;
  /** How far the thumb can move. */
  trackLength: number;
};

/** A thumb that appears while the grid scrolls, and can be dragged through it. */
export function useScrubber({
  ref,
  list,
  results,
  rows,
  trackLength,
  onDraggingChange,
}: Options) {
  const rowCount = rows.length;
  const [isScrolling, setIsScrolling] = useState(false);
  const [draggedRowIndex, setDraggedRowIndex] = useState<number | null>(null);
  const fraction = useSharedValue(0);

  const hideLater = useMemo(
    () => debounce(() => setIsScrolling(false), HIDE_DELAY_MS),
    [],
  );
  const jumpToRow = useScrubJump(list, results, rows);
  useEffect(() => () => hideLater.cancel(), [hideLater]);

  function showBriefly() {
    setIsScrolling(true);
    hideLater();
  }

  useImperativeHandle(ref, () => ({
    reportScroll() {
      if (draggedRowIndex !== null) {
        // After a jump, FlashList may revise the row's estimated offset.
        void jumpToRow(draggedRowIndex);
        return;
      }
      fraction.set(Math.max(0, list.getFirstVisibleIndex()) / (rowCount - 1));
      showBriefly();
    },
  }));

  function dragTo(nextFraction: number) {
    const rowIndex = Math.round(nextFraction * (rowCount - 1));
    setDraggedRowIndex(rowIndex);
    onDraggingChange(true);
    void jumpToRow(rowIndex);
  }

  async function finishJump(index: number) {
    await jumpToRow.flush();
    await list.scrollToIndex({index, viewOffset: 1, animated: false});
    onDraggingChange(false);
  }

  function endDrag(translationY: number) {
    if (translationY !== 0 || draggedRowIndex !== null)
      void finishJump(Math.round(fraction.get() * (rowCount - 1)));
    setDraggedRowIndex(null);
    showBriefly();
  }

  const gesture = Gesture.Pan()
    .minDistance(0)
    .onChange(({changeY}) => {
      const nextFraction = clamp(fraction.get() + changeY / trackLength, 0, 1);
      fraction.set(nextFraction);
      scheduleOnRN(dragTo, nextFraction);
    })
    .onFinalize(({translationY}) => scheduleOnRN(endDrag, translationY));

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateY: fraction.get() * trackLength}],
  }));

  const isVisible = isScrolling || draggedRowIndex !== null;
  return {gesture, thumbStyle, isVisible, draggedRowIndex};
}
