import {useState, type Ref} from 'react';
import {PixelRatio, View} from 'react-native';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';

import CellCaption from '@/components/grid/CellCaption';
import {getAspectRatio} from '@/components/item/aspectRatio';
import ItemPicture from '@/components/item/ItemPicture';
import {getDisplayEdge} from '@/services/pictures/displayCopy';
import {describeItem} from '@/services/records/itemDescription';
import type {Item} from '@/services/records/records';
import {limitSize} from '@/utils/imageSize';

const MAX_SCALE = 8;

type Props = {item: Item; zoomRef: Ref<ResumableZoomRefType>};

export default function ComparePane({item, zoomRef}: Props) {
  const [paneSize, setPaneSize] = useState({width: 0, height: 0});
  const size = fitContainer(getAspectRatio(item), paneSize);
  // At half the edge, four pictures take the memory of one in detail.
  const decodedWidth = limitSize(item, getDisplayEdge(item) / 2).width;

  return (
    <View role="group" aria-label={describeItem(item)} className="flex-1">
      <View
        onLayout={event => setPaneSize(event.nativeEvent.layout)}
        className="flex-1 overflow-hidden bg-stone"
      >
        {size.width > 0 && (
          <ResumableZoom ref={zoomRef} extendGestures maxScale={MAX_SCALE}>
            <View style={size}>
              <ItemPicture
                item={item}
                resolutionScale={Math.max(
                  1,
                  decodedWidth / (size.width * PixelRatio.get()),
                )}
              />
            </View>
          </ResumableZoom>
        )}
      </View>
      <CellCaption item={item} />
    </View>
  );
}
