import {useIsFocused} from 'expo-router';

import {useSettledValue} from '@/hooks/browse/useSettledValue';

const SETTLE_DELAY_MS = 400;

/** True once swiping has stopped on `itemId`. Slower queries wait for it. */
export function useIsSettled(itemId: string): boolean {
  const settledId = useSettledValue(itemId, SETTLE_DELAY_MS);
  return useIsFocused() && settledId === itemId;
}
