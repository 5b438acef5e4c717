import {StatusBar} from 'expo-status-bar';
import {useRef, type ReactNode} from 'react';
import {View} from 'react-native';
import type {ResumableZoomRefType} from 'react-native-zoom-toolkit';

import IconButton from '@/components/common/IconButton';
import SafeView from '@/components/common/SafeView';
import type {ItemPages} from '@/hooks/item/useItemDetail';

import ZoomablePicture from './ZoomablePicture';

const ZOOM_FACTOR = 2;

type Props = {
  pages: ItemPages;
  onClose: () => void;
  onTap?: () => void;
  /** Over the picture and under the buttons. */
  children?: ReactNode;
};

/** The picture alone on a black screen. */
export default function ZoomView({pages, onClose, onTap, children}: Props) {
  const zoomRef = useRef<ResumableZoomRefType>(null);

  function multiplyScale(factor: number) {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  return (
    <>
      <StatusBar style="light" />
      <View className="flex-1 overflow-hidden bg-black">
        <ZoomablePicture
          key={pages.item.id}
          pages={pages}
          zoomRef={zoomRef}
          onTap={onTap}
        />
      </View>
      {children}
      <SafeView edges={['top', 'left']} className="absolute left-3 top-3">
        <IconButton
          label="Close"
          icon="close"
          tone="white"
          onPress={onClose}
          className="bg-neutral-800/80"
        />
      </SafeView>
      <SafeView edges={['bottom']} className="absolute bottom-4 self-center">
        <View className="flex-row gap-2 rounded-full bg-neutral-800/80 px-2">
          <IconButton
            label="Previous"
            isRepeatable
            icon="chevron-back"
            tone="white"
            disabled={!pages.previousItem}
            onPress={pages.showPrevious}
          />
          <IconButton
            label="Zoom out"
            isRepeatable
            icon="remove"
            tone="white"
            onPress={() => multiplyScale(1 / ZOOM_FACTOR)}
          />
          <IconButton
            label="Zoom in"
            isRepeatable
            icon="add"
            tone="white"
            onPress={() => multiplyScale(ZOOM_FACTOR)}
          />
          <IconButton
            label="Next"
            isRepeatable
            icon="chevron-forward"
            tone="white"
            disabled={!pages.nextItem}
            onPress={pages.showNext}
          />
        </View>
      </SafeView>
    </>
  );
}
