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

import type {GridListHandle} from './gridGeometry';

const HIDE_DELAY_MS = 2000;
const SCROLL_PAUSE_MS = 70;
const SCROLL_INTERVAL_MS = 200;

export type ScrubberHandle = {reportScroll: () => void};

type Options = {
  ref: Ref<ScrubberHandle>;
  list: GridListHandle;
  rowCount: number;
  /** How far the thumb can move. */
  trackLength: number;
};

/** A thumb that appears while the grid scrolls, and can be dragged through it. */
export function useScrubber({ref, list, rowCount, trackLength}: Options) {
  const [isScrolling, setIsScrolling] = useState(false);
  const [draggedRowIndex, setDraggedRowIndex] = useState<number | null>(null);
  const fraction = useSharedValue(0);

  const hideLater = useMemo(
    () => debounce(() => setIsScrolling(false), HIDE_DELAY_MS),
    [],
  );
  const scrollToRow = useMemo(
    () =>
      debounce(
        (index: number) => {
          // `scrollToIndex` would render several screens on the way.
          const offset = list.getLayout(index)?.y ?? 0;
          list.scrollToOffset({offset, animated: false});
        },
        SCROLL_PAUSE_MS,
        {maxWait: SCROLL_INTERVAL_MS},
      ),
    [list],
  );
  useEffect(() => () => hideLater.cancel(), [hideLater]);
  useEffect(() => () => scrollToRow.cancel(), [scrollToRow]);

  function showBriefly() {
    setIsScrolling(true);
    hideLater();
  }

  useImperativeHandle(ref, () => ({
    reportScroll() {
      if (draggedRowIndex !== null) return;
      fraction.set(Math.max(0, list.getFirstVisibleIndex()) / (rowCount - 1));
      showBriefly();
    },
  }));

  function dragTo(nextFraction: number) {
    const rowIndex = Math.round(nextFraction * (rowCount - 1));
    setDraggedRowIndex(rowIndex);
    scrollToRow(rowIndex);
  }

  function endDrag() {
    scrollToRow.flush();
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
    .onFinalize(() => scheduleOnRN(endDrag));

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateY: fraction.get() * trackLength}],
  }));

  const isVisible = isScrolling || draggedRowIndex !== null;
  return {gesture, thumbStyle, isVisible, draggedRowIndex};
}
