import {useServices} from '@/hooks/useServices';
import {describeStatus, STATUS_TITLES} from '@/services/sync/statusText';
import {useSyncStore} from '@/store/syncStore';

export function useSyncStatus() {
  const {kind} = useServices().device.syncProvider;
  const status = useSyncStore(state => state.status);
  const requestSync = useSyncStore(state => state.requestSync);
  return {
    state: status.state,
    title: STATUS_TITLES[status.state],
    detail: describeStatus(status, kind),
    requestSync,
  };
}
