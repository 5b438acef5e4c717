import {useIsFocused} from 'expo-router';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// iOS is "inactive" under a permission prompt, where the screen stays visible.
const isInForeground = () => AppState.currentState !== 'background';

/** False while another screen covers this one or the app is in the background. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  return useSyncExternalStore(subscribeToAppState, isInForeground) && isFocused;
}
