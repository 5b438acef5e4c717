import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import type {Point} from '@/services/capabilities/capture';
import type {Rect, Size} from '@/services/capabilities/media';

type Props = {
  /** The size of the whole picture on screen. */
  size: Size;
  crop: Rect;
  /** `offset` is the drag so far, in fractions of `size`. */
  applyOffset: (startCrop: Rect, offset: Point) => Rect;
  onChange: (crop: Rect) => void;
  className: string;
  children?: ReactNode;
};

export default function CropDragArea({
  size,
  crop,
  applyOffset,
  onChange,
  className,
  children,
}: Props) {
  const [startCrop, setStartCrop] = useState<Rect | null>(null);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(() => setStartCrop(crop))
    .onUpdate(({translationX, translationY}) => {
      const offset = {
        x: translationX / size.width,
        y: translationY / size.height,
      };
      onChange(applyOffset(startCrop ?? crop, offset));
    })
    .onFinalize(() => setStartCrop(null));

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} className={`absolute ${className}`}>
        {children}
      </View>
    </GestureDetector>
  );
}
