import {useQuery} from '@tanstack/react-query';

import {useIsScreenActive} from '@/hooks/capture/useIsScreenActive';
import {useServices} from '@/hooks/useServices';

/** Never prompts. Checks again on return from the camera or from Settings. */
export function useIsLocationDenied(): boolean {
  const {permissions} = useServices().device;
  const {data: status} = useQuery({
    queryKey: ['locationPermission'],
    queryFn: () => permissions.getStatus('location'),
    enabled: useIsScreenActive(),
    staleTime: 0,
    throwOnError: true,
  });
  return status === 'denied';
}
