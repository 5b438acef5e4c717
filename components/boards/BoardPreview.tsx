import clamp from 'lodash/clamp';
import {useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import AppText from '@/components/common/AppText';
import IconButton from '@/components/common/IconButton';
import {describeOutput} from '@/services/boards/boardDescription';
import type {BoardLayout} from '@/services/boards/layout/page';

import PagePreview from './PagePreview';

const SWIPE_DISTANCE = 24;

type Props = {layout: BoardLayout};

/** The live preview. A journal's pages turn by swipe or by button. */
export default function BoardPreview({layout}: Props) {
  const [requestedIndex, setPageIndex] = useState(0);
  const pageCount = Math.max(1, layout.pages.length);
  const pageIndex = clamp(requestedIndex, 0, pageCount - 1);
  const swipeGesture = Gesture.Pan()
    .enabled(pageCount > 1)
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({translationX}) =>
      setPageIndex(pageIndex - Math.sign(translationX)),
    );

  return (
    <View className="flex-1 gap-3">
      <GestureDetector gesture={swipeGesture}>
        <View
          accessible
          role="img"
          aria-label={
            layout.pages.length > 0
              ? `${layout.format.label} preview`
              : 'Empty Board'
          }
          collapsable={false}
          className="flex-1"
        >
          <View className="pointer-events-none flex-1">
            <PagePreview layout={layout} pageIndex={pageIndex} />
          </View>
        </View>
      </GestureDetector>
      <View className="items-center">
        {pageCount > 1 && (
          <View className="flex-row items-center gap-2">
            <IconButton
              label="Previous page"
              icon="chevron-back"
              disabled={pageIndex === 0}
              onPress={() => setPageIndex(pageIndex - 1)}
            />
            <AppText variant="mono" aria-live="polite">
              {`Page ${pageIndex + 1} of ${pageCount}`}
            </AppText>
            <IconButton
              label="Next page"
              icon="chevron-forward"
              disabled={pageIndex === pageCount - 1}
              onPress={() => setPageIndex(pageIndex + 1)}
            />
          </View>
        )}
        <AppText variant="mono" tone="soft" className="text-center">
          {describeOutput(layout.format)}
        </AppText>
      </View>
    </View>
  );
}
