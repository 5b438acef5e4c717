import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';

/** Calls `onLeave` on unmount, and whenever the app leaves the foreground. */
export function useOnLeave(onLeave: () => void): void {
  const handleLeave = useEffectEvent(onLeave);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') handleLeave();
    });
    return () => {
      subscription.remove();
      handleLeave();
    };
  }, []);
}
