import {useIsFocused} from 'expo-router';

import {useKeyboardHeight} from '@/hooks/useKeyboardHeight';
import {useOverlayStore} from '@/store/overlayStore';

import ToastOutlet from './ToastOutlet';

/**
 * Goes between a screen's content and its bottom bar, so that a toast takes
 * its space from the content and the bar's buttons do not move.
 */
export default function ToastSlot() {
  const isFocused = useIsFocused();
  const hasOverlay = useOverlayStore(state => state.overlayIds.length > 0);
  const hasKeyboard = useKeyboardHeight() > 0;
  return isFocused && !hasOverlay && !hasKeyboard && <ToastOutlet />;
}
