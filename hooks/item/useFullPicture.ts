import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import {useServices} from '@/hooks/useServices';
import {getDisplayFile, getMediaUri} from '@/services/media/mediaFiles';
import {createDisplayCopy} from '@/services/pictures/displayCopy';
import type {Item} from '@/services/records/records';
import {useMediaStore} from '@/store/mediaStore';

/**
 * Tries the item's own file first. If the image view rejects it, the file has
 * either not synced yet, or is in a format that must be rendered to be shown.
 */
export function useFullPicture(item: Item) {
  const services = useServices();
  const {files} = services.archive;
  const fileUri = getMediaUri(files, getDisplayFile(item));
  const [rejectedUri, setRejectedUri] = useState<string>();
  const isRejected = rejectedUri === fileUri;
  const revision = useMediaStore(state => (isRejected ? state.revision : null));

  const {data: fileExists} = useQuery({
    queryKey: ['fileExists', fileUri, revision],
    queryFn: async () => (await files.getInfo(fileUri)) !== null,
    enabled: isRejected,
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  const displayCopy = useQuery({
    queryKey: ['displayCopy', fileUri],
    queryFn: () => createDisplayCopy(services, fileUri),
    enabled: isRejected && fileExists === true,
    gcTime: Infinity,
  });

  return {
    uri: displayCopy.data ?? (isRejected ? null : fileUri),
    isMissing: isRejected && fileExists === false,
    isUnreadable: displayCopy.isError,
    reportLoadError: () => setRejectedUri(fileUri),
  };
}
