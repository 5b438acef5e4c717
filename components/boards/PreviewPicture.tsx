import {Image} from 'expo-image';
import {PixelRatio, View} from 'react-native';

import Thumbnail from '@/components/common/Thumbnail';
import {useServices} from '@/hooks/useServices';
import type {PlacedPicture} from '@/services/boards/layout/page';
import {getDisplayFile, getMediaUri} from '@/services/media/mediaFiles';

/** In pixels. A thumbnail that is shown larger than this looks blurred. */
const MAX_THUMBNAIL_EDGE = 800;
const COVER_PARENT = {
  position: 'absolute',
  width: '100%',
  height: '100%',
} as const;

/** `scale` is the page's without zoom, which would load every full file at once. */
type Props = {picture: PlacedPicture; scale: number};

const toPercent = (fraction: number) => `${100 * fraction}%` as const;

/** The whole picture, offset so that its frame clips it to the crop. */
export default function PreviewPicture({picture, scale}: Props) {
  const {files} = useServices().archive;
  const {plate, frame, crop} = picture;
  const width = (frame.width * scale) / crop.width;
  const height = (frame.height * scale) / crop.height;
  const needsFullFile =
    plate.item.kind === 'photo' &&
    Math.max(width, height) * PixelRatio.get() > MAX_THUMBNAIL_EDGE;

  return (
    <View
      className="absolute"
      style={{
        left: toPercent(-crop.x / crop.width),
        top: toPercent(-crop.y / crop.height),
        width: toPercent(1 / crop.width),
        height: toPercent(1 / crop.height),
      }}
    >
      <Thumbnail thumbName={plate.item.thumbName} className="flex-1" />
      {needsFullFile && (
        <Image
          accessibilityLabel=""
          source={getMediaUri(files, getDisplayFile(plate.item))}
          cachePolicy="none"
          // Decodes at the view's size, so it need not wait in the decode queue.
          enforceEarlyResizing
          style={COVER_PARENT}
        />
      )}
    </View>
  );
}
