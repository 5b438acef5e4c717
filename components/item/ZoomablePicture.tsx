import type {RefObject} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';

import {getSwipeStep} from '@/hooks/item/swipe';
import type {ItemPages} from '@/hooks/item/useItemDetail';
import {getDisplayEdge} from '@/services/pictures/displayCopy';
import {limitSize} from '@/utils/imageSize';

import {getAspectRatio} from './aspectRatio';
import ItemPicture from './ItemPicture';

const MAX_SCALE = 8;
const MAX_SWIPE_SCALE = 1.01;

type Props = {
  pages: ItemPages;
  zoomRef: RefObject<ResumableZoomRefType | null>;
  onTap?: () => void;
};

/** Pinch, double tap and drag. While the picture is whole, a drag is a swipe. */
export default function ZoomablePicture({pages, zoomRef, onTap}: Props) {
  const {item, showPrevious, showNext} = pages;
  const windowSize = useWindowDimensions();
  const size = fitContainer(getAspectRatio(item), windowSize);
  const decodedWidth = limitSize(item, getDisplayEdge(item)).width;
  // A long screenshot or a panorama can be enlarged until it fills the window.
  const fillScale = Math.max(
    windowSize.width / size.width,
    windowSize.height / size.height,
  );

  return (
    <ResumableZoom
      ref={zoomRef}
      extendGestures
      maxScale={Math.max(MAX_SCALE, fillScale)}
      panMode="friction"
      onTap={onTap}
      onPanEnd={event => {
        const scale = zoomRef.current?.getState().scale ?? 1;
        const step = scale > MAX_SWIPE_SCALE ? 0 : getSwipeStep(event);
        if (step > 0) showNext();
        if (step < 0) showPrevious();
      }}
    >
      <View style={size}>
        <ItemPicture
          item={item}
          resolutionScale={Math.max(
            1,
            decodedWidth / (size.width * windowSize.scale),
          )}
        />
      </View>
    </ResumableZoom>
  );
}
