import {useState, type Ref} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import AppText from '@/components/common/AppText';
import Icon from '@/components/common/Icon';
import {FLOATING_SHADOW} from '@/constants/theme';
import type {GridListHandle} from '@/hooks/browse/gridGeometry';
import {useScrubber, type ScrubberHandle} from '@/hooks/browse/useScrubber';
import {placeYearLabels, type GridLayout} from '@/services/browse/gridRows';

const THUMB_HEIGHT = 48;
const MIN_LABEL_SPACING = 26;

type Props = {
  ref: Ref<ScrubberHandle>;
  list: GridListHandle;
  layout: GridLayout;
};

/** Hidden from screen readers, which use "Jump to year". */
export default function YearScrubber({ref, list, layout}: Props) {
  const [height, setHeight] = useState(0);
  const trackLength = Math.max(1, height - THUMB_HEIGHT);
  const {gesture, thumbStyle, isVisible, draggedRowIndex} = useScrubber({
    ref,
    list,
    rowCount: layout.rows.length,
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
      {draggedRow &&
        placeYearLabels(layout, trackLength, MIN_LABEL_SPACING).map(
          ({year, y}) => (
            <View
              key={year}
              className="absolute right-11 mt-[13px] rounded-full bg-sheet px-2 py-0.5"
              style={{top: y}}
            >
              <AppText variant="mono" maxFontSizeMultiplier={1.2}>
                {year}
              </AppText>
            </View>
          ),
        )}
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
