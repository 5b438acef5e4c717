import {useIsFocused} from 'expo-router';
import {useEffect, useState} from 'react';

const SETTLE_DELAY_MS = 400;

/** True once swiping has stopped on `itemId`. Slower queries wait for it. */
export function useIsSettled(itemId: string): boolean {
  const isFocused = useIsFocused();
  const [settledId, setSettledId] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setSettledId(itemId), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [itemId]);

  return isFocused && settledId === itemId;
}
