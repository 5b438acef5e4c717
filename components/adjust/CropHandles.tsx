import {View} from 'react-native';

import type {Rect, Size} from '@/services/capabilities/media';
import {moveCrop, resizeCrop} from '@/services/pictures/crop';

import CropDragArea from './CropDragArea';

// prettier-ignore
const CORNERS = [
  {isLeft: true, isTop: true, position: 'left-0 top-0', border: 'border-l-[3px] border-t-[3px]'},
  {isLeft: false, isTop: true, position: 'right-0 top-0', border: 'border-r-[3px] border-t-[3px]'},
  {isLeft: true, isTop: false, position: 'bottom-0 left-0', border: 'border-b-[3px] border-l-[3px]'},
  {isLeft: false, isTop: false, position: 'bottom-0 right-0', border: 'border-b-[3px] border-r-[3px]'},
];

type Props = {size: Size; crop: Rect; onChange: (crop: Rect) => void};

/** Drag a corner to resize the crop, or its inside to move it. */
export default function CropHandles(props: Props) {
  const {size, crop} = props;
  return (
    <View
      className="absolute"
      style={{
        left: crop.x * size.width,
        top: crop.y * size.height,
        width: crop.width * size.width,
        height: crop.height * size.height,
      }}
    >
      <CropDragArea
        {...props}
        applyOffset={moveCrop}
        className="inset-0 border border-white/70"
      />
      {CORNERS.map(({position, border, ...corner}) => (
        <CropDragArea
          key={position}
          {...props}
          applyOffset={(start, offset) => resizeCrop(start, corner, offset)}
          className={`h-11 max-h-[50%] w-11 max-w-[50%] ${position}`}
        >
          <View
            className={`absolute h-5 w-5 border-white ${position} ${border}`}
          />
        </CropDragArea>
      ))}
    </View>
  );
}
