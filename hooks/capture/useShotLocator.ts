import {useEffect, useState} from 'react';

import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import type {Unsubscribe} from '@/services/capabilities/system';
import {
  createShotLocator,
  type ShotLocator,
} from '@/services/intake/capture/shotLocator';
import {useQuickFileStore} from '@/store/quickFileStore';
import {logError} from '@/utils/errors';

import {usePermission} from './usePermission';

/** Watches the position while `isActive`, to locate shots and to end a run. */
export function useShotLocator(isActive: boolean): ShotLocator {
  const {archive, device} = useServices();
  const [locator] = useState(() => createShotLocator(archive));
  const isGranted = usePermission('location', isActive) === 'granted';

  useEffect(() => {
    if (!isActive || !isGranted) return;
    const watch: Promise<Unsubscribe | void> = device.location
      .watchPosition(fix => {
        runAction('The location was not saved', () => locator.receiveFix(fix));
        const {checkRun} = useQuickFileStore.getState();
        checkRun(archive.getTime(), locator.getRecentFix());
      })
      // With location services off, shots are saved without a place.
      .catch((error: unknown) => logError('watchPosition failed', error));
    return () => void watch.then(unsubscribe => unsubscribe?.());
  }, [archive, device, locator, isActive, isGranted]);

  return locator;
}
