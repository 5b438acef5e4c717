import {Image} from 'expo-image';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Icon from '@/components/common/Icon';
import OriginalDownload from '@/components/sync/OriginalDownload';
import {useFullPicture} from '@/hooks/item/useFullPicture';
import {useServices} from '@/hooks/useServices';
import {getMediaUri, getThumbnailFile} from '@/services/media/mediaFiles';
import type {Item} from '@/services/records/records';

const FILL_PARENT = {
  position: 'absolute',
  width: '100%',
  height: '100%',
} as const;

type Props = {
  item: Item;
  /** The accessible name. */
  label?: string;
  thumbnailOnly?: boolean;
  /** Decodes at this multiple of the view's size, to stay sharp when zoomed. */
  resolutionScale?: number;
};

/** Fills its parent. The thumbnail shows until the full picture covers it. */
export default function ItemPicture({
  item,
  label,
  thumbnailOnly = false,
  resolutionScale = 1,
}: Props) {
  const {files} = useServices().archive;
  const {uri, isMissing, isUnreadable, reportLoadError} = useFullPicture(item);
  const thumbnailFile = getThumbnailFile(item);

  return (
    <View
      pointerEvents="box-none"
      className="flex-1 items-center justify-center"
    >
      <View
        {...(label && {accessible: true, role: 'img', 'aria-label': label})}
        aria-hidden={thumbnailOnly}
        className="absolute inset-0"
      >
        <View
          pointerEvents="none"
          className="flex-1 items-center justify-center"
        >
          {thumbnailFile && (
            <Image
              accessibilityLabel=""
              source={getMediaUri(files, thumbnailFile)}
              contentFit="contain"
              cachePolicy="memory"
              style={FILL_PARENT}
            />
          )}
          {!thumbnailOnly && uri !== null && (
            <Image
              accessibilityLabel=""
              source={uri}
              contentFit="contain"
              cachePolicy="none"
              onError={reportLoadError}
              // expo-image decodes to the layout size, whatever the transform.
              style={{
                position: 'absolute',
                width: `${100 * resolutionScale}%`,
                height: `${100 * resolutionScale}%`,
                transform: [{scale: 1 / resolutionScale}],
              }}
            />
          )}
        </View>
      </View>
      {isMissing && !thumbnailOnly && <OriginalDownload itemId={item.id} />}
      {isUnreadable && (
        <View
          role="status"
          className="mx-5 flex-row items-center gap-2 rounded-sheet bg-black/70 px-3.5 py-2"
        >
          <Icon name="alert-circle-outline" size={16} tone="white" />
          <AppText variant="note" tone="white" className="shrink">
            This device cannot open the full picture
          </AppText>
        </View>
      )}
    </View>
  );
}
