import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Rect, Size} from '@/services/capabilities/media';

type Props = {size: Size; crop: Rect; children: ReactNode};

/** Darkens its parent outside `crop`, and lays `children` out inside it. */
export default function CropMask({size, crop, children}: Props) {
  return (
    <View
      className="pointer-events-none absolute inset-0 border-black/70"
      style={{
        borderLeftWidth: crop.x * size.width,
        borderTopWidth: crop.y * size.height,
        borderRightWidth: Math.max(0, 1 - crop.x - crop.width) * size.width,
        borderBottomWidth: Math.max(0, 1 - crop.y - crop.height) * size.height,
      }}
    >
      {children}
    </View>
  );
}
