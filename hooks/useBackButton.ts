import {useEffect, useEffectEvent} from 'react';

import {useServices} from './useServices';

/** While `isActive`, Android's back button calls `onBack` and does not navigate. */
export function useBackButton(onBack: () => void, isActive = true): void {
  const {device} = useServices();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (isActive) return device.subscribeToBackButton(() => handleBack());
  }, [device, isActive]);
}
