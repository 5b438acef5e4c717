import {useEffect, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {getSwipeStep} from './swipe';
import type {ItemPages} from './useItemDetail';

const ANIMATION = {duration: 200, easing: Easing.out(Easing.cubic)};
const ACTIVATION_OFFSET = 12;
const OVERSCROLL_FACTOR = 0.25;

/**
 * Pages sit at absolute indexes along one strip, so a page that becomes the
 * current one is neither moved nor mounted again.
 */
export function usePagerGesture(pages: ItemPages, pageWidth: number) {
  const {item, previousItem, nextItem, showPrevious, showNext} = pages;
  const [position, setPosition] = useState({itemId: item.id, pageIndex: 0});
  const {pageIndex} = position;
  if (position.itemId !== item.id) {
    const step = position.itemId === nextItem?.id ? -1 : 1;
    setPosition({itemId: item.id, pageIndex: pageIndex + step});
  }

  const offsetInPages = useSharedValue(0);
  useEffect(() => {
    offsetInPages.set(withTiming(pageIndex, ANIMATION));
  }, [offsetInPages, pageIndex]);

  const hasPrevious = previousItem !== undefined;
  const hasNext = nextItem !== undefined;
  const panGesture = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .failOffsetY([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .onUpdate(({translationX}) => {
      const hasPage = translationX < 0 ? hasNext : hasPrevious;
      const distance = translationX * (hasPage ? 1 : OVERSCROLL_FACTOR);
      offsetInPages.set(pageIndex - distance / pageWidth);
    })
    .onEnd((event, isCompleted) => {
      const swipeStep = isCompleted ? getSwipeStep(event) : 0;
      const step = (swipeStep > 0 ? hasNext : hasPrevious) ? swipeStep : 0;
      offsetInPages.set(withTiming(pageIndex + step, ANIMATION));
      if (step !== 0) scheduleOnRN(step > 0 ? showNext : showPrevious);
    });

  return {pageIndex, panGesture, offsetInPages};
}
