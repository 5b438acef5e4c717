/** Toasts, and the way an event handler reports a failure. */

import Toast from 'react-native-toast-message';

import {CancelledError} from '@/utils/cancellation';
import {
  describeError,
  isDiskFullError,
  logError,
  NOT_ENOUGH_SPACE_ADVICE,
} from '@/utils/errors';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

export type ToastAction = {label: string; onPress: () => void};

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'info',
    text1: message,
    props: {action},
    visibilityTime: action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

/** `title` says what failed. A cancelled job is not a failure. */
export function showError(title: string, error: unknown): void {
  if (error instanceof CancelledError) return;
  logError(title, error);
  const [text1, text2] = isDiskFullError(error)
    ? [describeError(error), `${title}. ${NOT_ENOUGH_SPACE_ADVICE}`]
    : [title, describeError(error)];
  Toast.show({type: 'error', text1, text2, visibilityTime: LONG_DURATION_MS});
}

/** Starts `action` from an event handler, and shows its failure. */
export function runAction(
  errorTitle: string,
  action: () => Promise<unknown>,
): void {
  action().catch((error: unknown) => showError(errorTitle, error));
}
