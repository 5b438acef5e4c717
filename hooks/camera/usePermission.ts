import {useEffect, useRef, useState} from 'react';

import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import type {
  PermissionName,
  PermissionStatus,
} from '@/services/capabilities/system';

/**
 * Prompts the first time `isNeeded` is true. Later it only reads the status,
 * which may have changed in Settings. Null until the user has answered.
 */
export function usePermission(
  name: PermissionName,
  isNeeded: boolean,
): PermissionStatus | null {
  const {permissions} = useServices().device;
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const requestRef = useRef<Promise<unknown> | null>(null);

  useEffect(() => {
    if (!isNeeded) return;
    runAction(`Access to the ${name} could not be checked`, async () => {
      // Android's prompt pauses the app even when it has nothing to ask.
      if ((await permissions.getStatus(name)) !== 'granted') {
        requestRef.current ??= permissions.request(name);
        await requestRef.current;
      }
      setStatus(await permissions.getStatus(name));
    });
  }, [permissions, name, isNeeded]);

  return status;
}
