import {Image} from 'expo-image';
import {useState} from 'react';

import {useServices} from '@/hooks/useServices';
import {getMediaUri, getThumbnailFile} from '@/services/media/mediaFiles';
import {useMediaStore} from '@/store/mediaStore';

import Icon from './Icon';

const FILL_PARENT = {width: '100%', height: '100%'} as const;

type Props = {thumbName: string | null};

/** Shows a waiting icon until the file has been developed or has synced. */
export default function ThumbnailImage({thumbName}: Props) {
  const {files} = useServices().archive;
  const [failure, setFailure] = useState<{name: string; revision: number}>();
  const isMissing = useMediaStore(
    state => failure?.name === thumbName && failure.revision === state.revision,
  );
  const file = getThumbnailFile({thumbName});

  if (!file || isMissing) {
    return <Icon name="hourglass-outline" size={16} tone="soft" />;
  }
  return (
    <Image
      accessibilityLabel=""
      source={getMediaUri(files, file)}
      recyclingKey={file.name}
      pointerEvents="none"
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
  );
}
