import {Image} from 'expo-image';
import {useState} from 'react';
import {View} from 'react-native';

import {useServices} from '@/hooks/useServices';
import {getMediaUri, getThumbnailFile} from '@/services/media/mediaFiles';
import {useMediaStore} from '@/store/mediaStore';

import Icon from './Icon';

const FILL_PARENT = {width: '100%', height: '100%'} as const;

type Props = {
  thumbName: string | null;
  /** Sets the size and shape. */
  className: string;
};

/** Shows a waiting icon until the file has been developed or has synced. */
export default function Thumbnail({thumbName, className}: Props) {
  const {files} = useServices().archive;
  const [failure, setFailure] = useState<{name: string; revision: number}>();
  const isMissing = useMediaStore(
    state => failure?.name === thumbName && failure.revision === state.revision,
  );
  const file = getThumbnailFile({thumbName});

  return (
    <View
      className={`items-center justify-center overflow-hidden bg-stone ${className}`}
    >
      {file && !isMissing ? (
        <Image
          accessibilityLabel=""
          source={getMediaUri(files, file)}
          recyclingKey={file.name}
          loading="eager"
          cachePolicy="memory"
          style={FILL_PARENT}
          onError={() =>
            setFailure({
              name: file.name,
              revision: useMediaStore.getState().revision,
            })
          }
        />
      ) : (
        <Icon name="hourglass-outline" size={16} tone="soft" />
      )}
    </View>
  );
}
