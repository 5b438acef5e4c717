import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import type {Size} from '@/services/capabilities/media';

/**
 * The scale at which a page fits the view that is given `onLayout`, inside
 * `margin`. It is negative until the view has been measured.
 */
export function usePageScale(pageSize: Size, margin: number) {
  const [bounds, setBounds] = useState<Size>({width: 0, height: 0});
  const fitScale = Math.min(
    (bounds.width - 2 * margin) / pageSize.width,
    (bounds.height - 2 * margin) / pageSize.height,
  );

  function onLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A hidden view measures zero, and should come back as it was.
    if (layout.width > 0) setBounds(layout);
  }

  return {bounds, fitScale, onLayout};
}
