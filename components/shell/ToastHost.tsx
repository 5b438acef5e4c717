import {Portal, PortalHost} from '@gorhom/portal';
import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import Toast from 'react-native-toast-message';

import SafeView from '@/components/common/SafeView';
import {useKeyboardHeight} from '@/hooks/useKeyboardHeight';
import {useToastOutletStore} from '@/store/toastOutletStore';

import ToastCard, {type ToastProps} from './ToastCard';

const DEFAULT_HOST_NAME = 'toast';

type PortalProps = {toast: ToastProps; keyboardHeight: number};

function ToastPortal({toast, keyboardHeight}: PortalProps) {
  const {text1, text2} = toast;
  const outletId = useToastOutletStore(state => state.outletIds.at(-1));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility([text1, text2].join(' '));
  }, [text1, text2]);

  if (outletId !== undefined) {
    return (
      <Portal key={outletId} hostName={outletId}>
        <ToastCard {...toast} />
      </Portal>
    );
  }
  return (
    <Portal hostName={DEFAULT_HOST_NAME}>
      <SafeView edges={['bottom']}>
        <ToastCard {...toast} />
        <View style={{height: keyboardHeight}} />
      </SafeView>
    </Portal>
  );
}

/**
 * A toast has space of its own in the layout, so it covers no control: in the
 * current `ToastOutlet`, or else here, below the screen.
 */
export default function ToastHost() {
  const keyboardHeight = useKeyboardHeight();
  // The library keeps a hidden toast mounted, where screen readers would find it.
  const renderToast = (toast: ToastProps) =>
    toast.isVisible && (
      <ToastPortal toast={toast} keyboardHeight={keyboardHeight} />
    );

  return (
    <>
      <PortalHost name={DEFAULT_HOST_NAME} />
      <Toast config={{info: renderToast, error: renderToast}} />
    </>
  );
}
