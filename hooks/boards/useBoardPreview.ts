import clamp from 'lodash/clamp';
import inRange from 'lodash/inRange';
import {useEffect, useRef, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import type {
  PanGestureEvent,
  ResumableZoomRefType,
} from 'react-native-zoom-toolkit';

import {getSwipeStep} from '@/hooks/item/swipe';
import type {BoardLayout} from '@/services/boards/layout/page';

import {usePageScale} from './usePageScale';

const PAGE_MARGIN = 20;
/** In screen points. The preview zooms until captions are this large. */
const READABLE_FONT_SIZE = 15;
const MIN_MAX_ZOOM = 2;

export function useBoardPreview(
  {format, pages}: BoardLayout,
  selectedId: string | null,
  onSelect: (itemId: string | null) => void,
) {
  const {bounds, fitScale, onLayout} = usePageScale(format.size, PAGE_MARGIN);
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [settledZoom, setSettledZoom] = useState(1);
  const maxZoom = Math.max(
    MIN_MAX_ZOOM,
    READABLE_FONT_SIZE / (format.captionSize * fitScale),
  );
  const zoom = clamp(settledZoom, 1, maxZoom);
  // Another format starts with its whole page in view.
  const [zoomedLabel, setZoomedLabel] = useState(format.label);
  if (zoomedLabel !== format.label) {
    setZoomedLabel(format.label);
    setSettledZoom(1);
  }
  useEffect(() => zoomRef.current?.reset(false), [zoomedLabel]);

  const [requestedIndex, setRequestedIndex] = useState(0);
  const selectedPageIndex = pages.findIndex(page =>
    page.pictures.some(({plate}) => plate.item.id === selectedId),
  );
  if (selectedPageIndex !== -1 && selectedPageIndex !== requestedIndex) {
    setRequestedIndex(selectedPageIndex);
  }
  const pageCount = Math.max(1, pages.length);
  const pageIndex = clamp(requestedIndex, 0, pageCount - 1);

  function turnPage(step: number) {
    onSelect(null);
    setRequestedIndex(pageIndex + step);
  }

  function selectPlateAt(point: {x: number; y: number}) {
    if (!zoomRef.current) return;
    const {translateX, translateY, scale} = zoomRef.current.getState();
    const x =
      format.size.width / 2 +
      (point.x - bounds.width / 2 - translateX) / (scale * fitScale);
    const y =
      format.size.height / 2 +
      (point.y - bounds.height / 2 - translateY) / (scale * fitScale);
    const picture = pages[pageIndex]?.pictures.find(
      ({frame}) =>
        inRange(x - frame.x, frame.width) && inRange(y - frame.y, frame.height),
    );
    onSelect(picture?.plate.item.id ?? null);
  }

  return {
    zoomRef,
    pageIndex,
    pageCount,
    fitScale,
    zoom,
    maxZoom,
    onLayout,
    turnPage,
    tapGesture: Gesture.Tap()
      .maxDistance(10)
      .runOnJS(true)
      // eslint-disable-next-line react-hooks/refs -- The handler runs on a tap, not in render.
      .onStart(selectPlateAt),
    handleGestureEnd: () =>
      setSettledZoom(zoomRef.current?.getState().scale ?? 1),
    handlePanEnd: (event: PanGestureEvent) => {
      const step = getSwipeStep(event);
      if (zoom === 1 && step !== 0) turnPage(step);
    },
    zoomTo: (nextZoom: number) => {
      zoomRef.current?.zoom(nextZoom);
      setSettledZoom(nextZoom);
    },
  };
}
