import {Image} from 'expo-image';
import {useState} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Icon from '@/components/common/Icon';
import {useServices} from '@/hooks/useServices';
import {
  getDisplayFile,
  getMediaUri,
  getThumbnailFile,
} from '@/services/archive/mediaFiles';
import type {Item} from '@/services/archive/records';
import {useMediaStore} from '@/store/mediaStore';

const FILL_PARENT = {
  position: 'absolute',
  width: '100%',
  height: '100%',
} as const;

type Props = {
  item: Item;
  thumbnailOnly?: boolean;
  /** Decodes at this multiple of the view's size, to stay sharp when zoomed. */
  resolutionScale?: number;
};

/** Fills its parent. The thumbnail shows until the full picture covers it. */
export default function ItemPicture({
  item,
  thumbnailOnly = false,
  resolutionScale = 1,
}: Props) {
  const {files} = useServices().archive;
  const uri = getMediaUri(files, getDisplayFile(item));
  const thumbnailFile = getThumbnailFile(item);
  // A new media revision means that files have arrived, so loading is retried.
  const attemptKey = useMediaStore(state => `${state.revision}:${uri}`);
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const isMissing = failedAttemptKey === attemptKey;

  return (
    <View pointerEvents="none" className="flex-1 items-center justify-center">
      {thumbnailFile && (
        <Image
          accessibilityLabel=""
          source={getMediaUri(files, thumbnailFile)}
          contentFit="contain"
          cachePolicy="memory"
          style={FILL_PARENT}
        />
      )}
      {!thumbnailOnly && !isMissing && (
        <Image
          accessibilityLabel=""
          source={uri}
          contentFit="contain"
          cachePolicy="none"
          onError={() => setFailedAttemptKey(attemptKey)}
          // expo-image decodes to the layout size, whatever the transform.
          style={{
            position: 'absolute',
            width: `${100 * resolutionScale}%`,
            height: `${100 * resolutionScale}%`,
            transform: [{scale: 1 / resolutionScale}],
          }}
        />
      )}
      {isMissing && (
        <View
          role="status"
          className="mx-5 flex-row items-center gap-2 rounded-sheet bg-black/70 px-3.5 py-2"
        >
          <Icon name="cloud-download-outline" size={16} tone="white" />
          <AppText variant="note" tone="white" className="shrink">
            Waiting for the full picture to sync
          </AppText>
        </View>
      )}
    </View>
  );
}
