import {
  describeStatus,
  getSyncFix,
  STATUS_TITLES,
} from '@/services/sync/statusText';
import {useSyncStore} from '@/store/syncStore';

import {useSyncProvider} from './useSyncProvider';

export function useSyncStatus() {
  const {kind} = useSyncProvider();
  const status = useSyncStore(state => state.status);
  const requestSync = useSyncStore(state => state.requestSync);
  return {
    state: status.state,
    title: STATUS_TITLES[status.state],
    detail: describeStatus(status, kind),
    fix: getSyncFix(status),
    requestSync,
  };
}
