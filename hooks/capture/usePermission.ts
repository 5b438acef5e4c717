import {useEffect, useRef, useState} from 'react';

import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import type {
  PermissionName,
  PermissionStatus,
} from '@/services/capabilities/system';

// On Android every request pauses the camera, even one that shows no prompt,
// so a refused permission is requested only once per launch.
const requestedNames = new Set<PermissionName>();

function shouldRequest(name: PermissionName, status: PermissionStatus) {
  return status === 'denied' ? !requestedNames.has(name) : status !== 'granted';
}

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
      if (shouldRequest(name, await permissions.getStatus(name))) {
        requestedNames.add(name);
        requestRef.current ??= permissions.request(name);
      }
      await requestRef.current;
      setStatus(await permissions.getStatus(name));
    });
  }, [permissions, name, isNeeded]);

  return status;
}
