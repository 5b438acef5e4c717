import {Image} from 'expo-image';
import {useRef} from 'react';
import {PixelRatio, View} from 'react-native';

import type {CaptureRequest} from '@/hooks/boards/useBoardExport';

import PageView from './PageView';

const FILL_FRAME = {flex: 1};

type Props = CaptureRequest;

/**
 * A feed image at one screen pixel for each of its own, under the screen's
 * content. Calls `onReady` once every picture shows, as a capture does not wait.
 */
export default function FeedCaptureView({image, onReady, onError}: Props) {
  const viewRef = useRef<View>(null);
  const displayedPlatesRef = useRef(new Set<number>());

  function handleDisplay(plateNumber: number) {
    const displayedCount = displayedPlatesRef.current.add(plateNumber).size;
    if (displayedCount === image.pictureUris.length && viewRef.current) {
      onReady(viewRef.current);
    }
  }

  return (
    <View className="absolute inset-0 overflow-hidden">
      <View ref={viewRef} collapsable={false} className="absolute">
        <PageView
          page={image.page}
          size={image.size}
          scale={1 / PixelRatio.get()}
          renderPicture={({plate}, index) => (
            <Image
              accessibilityLabel=""
              source={image.pictureUris[index]}
              contentFit="fill"
              cachePolicy="none"
              loading="eager"
              style={FILL_FRAME}
              onDisplay={() => handleDisplay(plate.number)}
              onError={({error}) =>
                onError(
                  new Error(`Plate ${plate.number} did not load: ${error}`),
                )
              }
            />
          )}
        />
      </View>
    </View>
  );
}
