import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';

/** Returns a handler that opens this app's page in the system's Settings. */
export function useOpenSettings(): () => void {
  const {permissions} = useServices().device;
  return () =>
    runAction('Settings did not open', () => permissions.openSettings());
}
