import {useEffect, useRef, useState} from 'react';

import {showError, showToast} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import type {Camera} from '@/services/capabilities/capture';
import {capturePhoto} from '@/services/intake/capture/capturePhoto';
import {captureVideo} from '@/services/intake/capture/captureVideo';
import {useCameraStore} from '@/store/cameraStore';
import {useQuickFileStore} from '@/store/quickFileStore';
import {useViewfinderStore} from '@/store/viewfinderStore';

import {useShotSaver, type ShotCapture} from './useShotSaver';

function showLowSpaceToast() {
  showToast('Recording stopped, as space is running out. The video is kept.');
}

export type Shutter = ReturnType<typeof useShutter>;

export function useShutter(isActive: boolean) {
  const {archive} = useServices();
  const {saveShot, isInRun, isLoaded} = useShotSaver(isActive);
  const readyCamera = useViewfinderStore(state => state.camera);
  const isVideo = useViewfinderStore(state => state.mode === 'video');
  // In a run every tap is a shot. Otherwise a second tap is a double tap.
  const isBurstAllowed = isInRun && !isVideo;
  const pendingShotsRef = useRef(new Set<Promise<void>>());
  const isLockedRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [recording, setRecording] = useState<AbortController | null>(null);

  useEffect(() => {
    if (!isActive) recording?.abort();
    return () => recording?.abort();
  }, [isActive, recording]);

  function startShot(errorTitle: string, capture: ShotCapture) {
    const pendingShots = pendingShotsRef.current;
    const shot = saveShot(capture)
      .catch((error: unknown) => showError(errorTitle, error))
      .finally(() => {
        pendingShots.delete(shot);
        if (pendingShots.size > 0) return;
        isLockedRef.current = false;
        setIsBusy(false);
        setRecording(null);
      });
    pendingShots.add(shot);
    setIsBusy(true);
  }

  function takePhoto(camera: Camera) {
    const {aspect, look, isStraightenOn} = useCameraStore.getState();
    startShot('The photo was not saved', fields =>
      capturePhoto(archive, camera, {
        aspect,
        shouldStraighten: isStraightenOn,
        fields: {...fields, look},
      }),
    );
  }

  function startRecording(camera: Camera) {
    const controller = new AbortController();
    setRecording(controller);
    useQuickFileStore.getState().setStage(null);
    startShot('The video was not saved', fields =>
      captureVideo(archive, camera, {
        fields,
        stopSignal: controller.signal,
        onLowSpace: showLowSpaceToast,
      }),
    );
  }

  function pressShutter() {
    if (recording) return recording.abort();
    if (!readyCamera || isLockedRef.current) return;
    isLockedRef.current = !isBurstAllowed;
    if (isVideo) startRecording(readyCamera);
    else takePhoto(readyCamera);
  }

  /** Stops a recording, and resolves once every shot has been saved. */
  async function finishShots() {
    recording?.abort();
    await Promise.all([...pendingShotsRef.current]);
  }

  return {
    isReady: readyCamera !== null && isLoaded,
    isBusy,
    isBurstAllowed,
    isRecording: recording !== null,
    pressShutter,
    finishShots,
  };
}
