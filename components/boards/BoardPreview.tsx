import {memo} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {ResumableZoom} from 'react-native-zoom-toolkit';

import AppText from '@/components/common/AppText';
import BarTextScope from '@/components/common/BarTextScope';
import IconButton from '@/components/common/IconButton';
import {useBoardPreview} from '@/hooks/boards/useBoardPreview';
import {describeOutput} from '@/services/boards/boardDescription';
import type {BoardLayout} from '@/services/boards/layout/page';

import PagePreview from './PagePreview';

type Props = {
  layout: BoardLayout;
  selectedId: string | null;
  onSelect: (itemId: string | null) => void;
};

/** The live preview. It zooms and turns pages, and a tap selects a plate. */
function BoardPreview({layout, selectedId, onSelect}: Props) {
  const {zoomRef, pageIndex, pageCount, zoom, maxZoom, fitScale, ...preview} =
    useBoardPreview(layout, selectedId, onSelect);
  const {format, pages} = layout;

  return (
    <>
      <GestureDetector gesture={preview.tapGesture}>
        <View
          accessible
          role="img"
          aria-label={
            pages.length > 0 ? `${format.label} preview` : 'Empty Board'
          }
          collapsable={false}
          onLayout={preview.onLayout}
          className="flex-1 overflow-hidden"
        >
          {fitScale > 0 && (
            <ResumableZoom
              ref={zoomRef}
              extendGestures
              tapsEnabled={false}
              maxScale={maxZoom}
              onPanEnd={preview.handlePanEnd}
              onGestureEnd={preview.handleGestureEnd}
            >
              <View
                className="pointer-events-none items-center justify-center"
                style={{
                  width: format.size.width * fitScale,
                  height: format.size.height * fitScale,
                }}
              >
                {/* Laid out at its zoomed size, so that text stays sharp. */}
                <View
                  className="absolute"
                  style={{transform: [{scale: 1 / zoom}]}}
                >
                  <PagePreview
                    layout={layout}
                    pageIndex={pageIndex}
                    scale={fitScale}
                    zoom={zoom}
                    selectedId={selectedId}
                  />
                </View>
              </View>
            </ResumableZoom>
          )}
        </View>
      </GestureDetector>
      <BarTextScope>
        {pageCount > 1 && (
          <View className="flex-row items-center justify-center gap-2">
            <IconButton
              label="Previous page"
              isRepeatable
              icon="chevron-back"
              disabled={pageIndex === 0}
              onPress={() => preview.turnPage(-1)}
            />
            <AppText variant="mono" aria-live="polite">
              {`Page ${pageIndex + 1} of ${pageCount}`}
            </AppText>
            <IconButton
              label="Next page"
              isRepeatable
              icon="chevron-forward"
              disabled={pageIndex === pageCount - 1}
              onPress={() => preview.turnPage(1)}
            />
          </View>
        )}
        <View className="flex-row items-center justify-center gap-2 pb-2">
          <IconButton
            label="Zoom out"
            isRepeatable
            icon="remove"
            disabled={zoom === 1}
            onPress={() => preview.zoomTo(zoom / 2)}
          />
          <AppText variant="mono" tone="soft" className="shrink text-center">
            {describeOutput(format)}
          </AppText>
          <IconButton
            label="Zoom in"
            isRepeatable
            icon="add"
            disabled={zoom === maxZoom}
            onPress={() => preview.zoomTo(zoom * 2)}
          />
        </View>
      </BarTextScope>
    </>
  );
}

export default memo(BoardPreview);
