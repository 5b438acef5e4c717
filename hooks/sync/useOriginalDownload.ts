import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import {useServices} from '@/hooks/useServices';
import {FETCH_MESSAGES, fetchOriginals} from '@/services/sync/fetchOriginals';
import {useMediaStore} from '@/store/mediaStore';
import {useSyncStore} from '@/store/syncStore';
import {describeError} from '@/utils/errors';

/** Fetches an item's full-size files, and tells the views that wait for them. */
export function useOriginalDownload(itemId: string) {
  const services = useServices();
  const isPaused = useSyncStore(state => state.status.state === 'paused');
  const [mobileDataItemId, setMobileDataItemId] = useState<string>();
  const allowsMobileData = mobileDataItemId === itemId;

  const query = useQuery({
    queryKey: ['originalDownload', itemId, allowsMobileData, isPaused],
    async queryFn({signal}) {
      const options = {signal, allowsMobileData};
      const failure = await fetchOriginals(services, [itemId], options);
      useMediaStore.getState().incrementRevision();
      return failure;
    },
    gcTime: 0,
  });

  const {data: failure, error, isFetching} = query;
  if (isFetching || !(failure ?? error))
    return {message: 'Downloading the original'};
  return {
    message: failure ? FETCH_MESSAGES[failure] : describeError(error),
    action:
      failure === 'needsWifi'
        ? {label: 'Download now', onPress: () => setMobileDataItemId(itemId)}
        : {label: 'Retry', onPress: () => void query.refetch()},
  };
}
