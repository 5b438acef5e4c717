import {Portal} from '@gorhom/portal';
import {useEffect, useId, type ReactNode} from 'react';
import {Keyboard, View} from 'react-native';

import {useBackButton} from '@/hooks/useBackButton';
import {useOverlayStore} from '@/store/overlayStore';

type Props = {label: string; onClose: () => void; children: ReactNode};

/**
 * A modal layer above the router. It is a portal and not a `Modal`, because
 * iOS cannot present a picker or share sheet while a `Modal` is closing.
 * `children` see the app's providers, but not the contexts of their screen.
 */
export default function Overlay({label, onClose, children}: Props) {
  const id = useId();
  const isCovered = useOverlayStore(
    ({overlayIds}) => overlayIds.includes(id) && overlayIds.at(-1) !== id,
  );
  useBackButton(onClose);

  useEffect(() => {
    const {addOverlay, removeOverlay} = useOverlayStore.getState();
    Keyboard.dismiss();
    addOverlay(id);
    return () => removeOverlay(id);
  }, [id]);

  return (
    <Portal name={id}>
      <View
        key={id}
        role="dialog"
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        aria-label={label}
        className="absolute inset-0"
      >
        {children}
      </View>
    </Portal>
  );
}
