import {useState, type Ref} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import AppText from '@/components/common/AppText';
import Icon from '@/components/common/Icon';
import {FLOATING_SHADOW} from '@/constants/theme';
import type {GridListHandle} from '@/hooks/browse/gridGeometry';
import {useScrubber, type ScrubberHandle} from '@/hooks/browse/useScrubber';
import type {GridResults} from '@/services/browse/gridItems';
import type {GridLayout} from '@/services/browse/gridRows';

import YearLabels from './YearLabels';

const THUMB_HEIGHT = 48;

type Props = {
  ref: Ref<ScrubberHandle>;
  list: GridListHandle;
  results: GridResults;
  layout: GridLayout;
  onDraggingChange: (isDragging: boolean) => void;
};

/** Hidden from screen readers, which use "Jump to year". */
export default function YearScrubber({layout, ...options}: Props) {
  const [height, setHeight] = useState(0);
  const trackLength = Math.max(1, height - THUMB_HEIGHT);
  const {gesture, thumbStyle, isVisible, draggedRowIndex} = useScrubber({
    ...options,
    rows: layout.rows,
    trackLength,
  });
  const draggedRow =
    draggedRowIndex === null ? null : layout.rows[draggedRowIndex];

  return (
    <View
      aria-hidden
      pointerEvents="box-none"
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      className="absolute bottom-6 left-0 right-0 top-14 items-end"
    >
      {draggedRow && <YearLabels layout={layout} trackLength={trackLength} />}
      {isVisible && (
        <GestureDetector gesture={gesture}>
          <Animated.View testID="year-scrubber" style={thumbStyle}>
            <View
              className="min-w-11 flex-row items-center justify-end gap-[72px]"
              style={{height: THUMB_HEIGHT}}
            >
              {draggedRow && (
                <View className="rounded-full bg-ink px-4 py-2">
                  <AppText
                    variant="strong"
                    tone="paper"
                    maxFontSizeMultiplier={1.4}
                  >
                    {layout.formatSection(draggedRow.section)}
                  </AppText>
                </View>
              )}
              <View
                className="h-full w-8 items-center justify-center rounded-l-full bg-sheet pl-1"
                style={{boxShadow: FLOATING_SHADOW}}
              >
                <Icon name="chevron-expand" size={18} />
              </View>
            </View>
          </Animated.View>
        </GestureDetector>
      )}
    </View>
  );
}
