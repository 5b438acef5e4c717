import {useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {useOriginalUri} from '@/hooks/capture/useOriginalUri';
import type {ItemPages} from '@/hooks/item/useItemDetail';
import {usePagerGesture} from '@/hooks/item/usePagerGesture';

import ItemMedia from './ItemMedia';
import PagerPage from './PagerPage';
import PictureButton from './PictureButton';
import ZoomOverlay from './ZoomOverlay';

type Props = {pages: ItemPages};

/** Fills its parent. A swipe changes item, and a tap or pinch opens the zoom. */
export default function ItemPager({pages}: Props) {
  const {item, previousItem, nextItem} = pages;
  const [width, setWidth] = useState(0);
  const [isZoomOpen, setIsZoomOpen] = useState(false);
  const {pageIndex, panGesture, offsetInPages} = usePagerGesture(pages, width);

  const isPhoto = item.kind === 'photo';
  // Swiping from a zoomed photo to a video returns to the video's player.
  if (isZoomOpen && !isPhoto) setIsZoomOpen(false);

  // An absent picture has a button over it, which must get the tap.
  const hasOriginal = useOriginalUri(item) !== null;
  const openZoom = () => setIsZoomOpen(true);
  const gesture = Gesture.Race(
    panGesture,
    Gesture.Pinch().enabled(isPhoto).runOnJS(true).onStart(openZoom),
    Gesture.Tap()
      .enabled(isPhoto && hasOriginal)
      .maxDistance(10)
      .runOnJS(true)
      .onStart(openZoom),
  );

  return (
    <View
      className="flex-1 overflow-hidden bg-stone"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} className="flex-1">
          {[previousItem, item, nextItem].map(
            (pageItem, index) =>
              pageItem && (
                <PagerPage
                  key={pageItem.id}
                  pageIndex={pageIndex + index - 1}
                  offsetInPages={offsetInPages}
                >
                  <ItemMedia item={pageItem} isCurrent={pageItem === item} />
                </PagerPage>
              ),
          )}
        </View>
      </GestureDetector>
      <PictureButton
        label="Previous"
        isRepeatable
        icon="chevron-back"
        disabled={!previousItem}
        onPress={pages.showPrevious}
        className="left-0 top-1/2 -mt-6"
      />
      <PictureButton
        label="Next"
        isRepeatable
        icon="chevron-forward"
        disabled={!nextItem}
        onPress={pages.showNext}
        className="right-0 top-1/2 -mt-6"
      />
      {isPhoto && (
        <PictureButton
          label="Zoom"
          icon="expand-outline"
          onPress={openZoom}
          className="bottom-0 right-0"
        />
      )}
      {isZoomOpen && (
        <ZoomOverlay pages={pages} onClose={() => setIsZoomOpen(false)} />
      )}
    </View>
  );
}
