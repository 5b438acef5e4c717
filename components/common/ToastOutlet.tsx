import {PortalHost} from '@gorhom/portal';
import {useEffect, useId} from 'react';

import {useToastOutletStore} from '@/store/toastOutletStore';

/** Shows the toast, until another outlet mounts. Takes no space without one. */
export default function ToastOutlet() {
  const id = useId();

  useEffect(() => {
    const {addOutlet, removeOutlet} = useToastOutletStore.getState();
    addOutlet(id);
    return () => removeOutlet(id);
  }, [id]);

  return <PortalHost name={id} />;
}
