import {useState} from 'react';

import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {useServices} from '@/hooks/useServices';
import {isActiveRecord} from '@/services/records/records';
import {measureStorage} from '@/services/storage/storageUsage';
import {useSyncStore} from '@/store/syncStore';
import type {Progress} from '@/utils/cancellation';

export function useStorageUsage() {
  const services = useServices();
  const isSyncing = useSyncStore(state => state.status.state === 'syncing');
  const [progress, onProgress] = useState<Progress>({completed: 0, total: 0});
  const {data: usage, refetch} = useArchiveQuery(
    ['storageUsage', isSyncing],
    () => measureStorage(services, {onProgress}),
    {
      keepPrevious: true,
      isAffectedBy: ({previous, next}) =>
        previous !== null && !isActiveRecord(next),
    },
  );
  return {usage, progress, measureAgain: () => void refetch()};
}
