import {useRef, useState} from 'react';

import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import type {Filing} from '@/services/archive/filing';
import {updateItems} from '@/services/archive/items';
import type {CameraHandle} from '@/services/capabilities/capture';
import {capturePhoto} from '@/services/intake/capturePhoto';

export function useCapture() {
  const {archive, device} = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [itemId, setItemId] = useState<string | null>(null);

  return {
    CameraPreview: device.CameraPreview,
    cameraRef,
    isReady,
    itemId,
    markReady: () => setIsReady(true),
    closeSheet: () => setItemId(null),
    takePhoto: () =>
      runAction('The photo was not saved', async () => {
        if (!cameraRef.current) return;
        setItemId((await capturePhoto(archive, cameraRef.current)).id);
      }),
    fileItem: (filing: Partial<Filing>) =>
      runAction('The photo was not filed', () =>
        updateItems(archive, itemId ? [itemId] : [], filing),
      ),
  };
}
