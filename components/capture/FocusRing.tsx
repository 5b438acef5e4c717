import {View} from 'react-native';

import type {Size} from '@/services/capabilities/media';
import {useViewfinderStore} from '@/store/viewfinderStore';

type Props = {size: Size};

/** Shown for exactly as long as the camera holds the point. */
export default function FocusRing({size}: Props) {
  const point = useViewfinderStore(state => state.focusPoint);
  if (!point) return null;
  return (
    <View
      role="img"
      aria-label="Focus point"
      className="pointer-events-none absolute -ml-8 -mt-8 h-16 w-16 rounded-full border-2 border-accent"
      style={{left: point.x * size.width, top: point.y * size.height}}
    />
  );
}
