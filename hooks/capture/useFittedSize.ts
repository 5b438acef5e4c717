import {useState} from 'react';
import {useWindowDimensions, type LayoutChangeEvent} from 'react-native';

import type {Size} from '@/services/capabilities/media';

/** The largest size of `ratio` (width ÷ height) in the view given `onLayout`. */
export function useFittedSize(ratio: number) {
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size>();
  const bounds = measuredSize ?? windowSize;
  const width = Math.min(bounds.width, bounds.height * ratio);
  return {
    size: {width, height: width / ratio},
    onLayout: (event: LayoutChangeEvent) =>
      setMeasuredSize(event.nativeEvent.layout),
  };
}
