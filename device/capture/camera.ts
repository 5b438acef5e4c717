import type {CameraView} from 'expo-camera';
import pLimit from 'p-limit';

import CameraControls from '@/modules/camera-controls';
import type {Camera} from '@/services/capabilities/capture';

import {withDiskFullCode} from '../storage/diskFullCode';

const PHOTO_QUALITY = 0.92;
const STOP_RETRY_INTERVAL_MS = 250;

function createRecorder(view: CameraView) {
  let isRecording = false;
  let stopTimer: ReturnType<typeof setInterval> | undefined;

  async function recordVideo() {
    // On iOS a second `recordAsync` never settles.
    if (isRecording) throw new Error('recordVideo is already in progress');
    isRecording = true;
    try {
      const video = await withDiskFullCode(() => view.recordAsync());
      if (!video) throw new Error('recordAsync returned no video');
      return video.uri;
    } finally {
      isRecording = false;
      clearInterval(stopTimer);
    }
  }

  function stopRecording() {
    if (!isRecording) return;
    view.stopRecording();
    // The native side ignores a stop that arrives before recording has begun.
    clearInterval(stopTimer);
    stopTimer = setInterval(() => view.stopRecording(), STOP_RETRY_INTERVAL_MS);
  }

  return {recordVideo, stopRecording};
}

/** `viewTag` is the native tag of the view that contains `view`. */
export async function createCamera(
  view: CameraView,
  viewTag: number,
): Promise<Camera> {
  // iOS rejects a capture while another is in progress.
  const enqueueCapture = pLimit(1);
  return {
    ...createRecorder(view),
    limits: await CameraControls.getLimits(viewTag),
    // Without `exif`, Android rotates the pixels and reports the upright size.
    takePhoto: () =>
      enqueueCapture(() =>
        withDiskFullCode(() => view.takePictureAsync({quality: PHOTO_QUALITY})),
      ),
    focusAt: ({x, y}) => CameraControls.focusAt(viewTag, x, y),
    resetFocus: () => CameraControls.resetFocus(viewTag),
    setExposureBias: bias => CameraControls.setExposureBias(viewTag, bias),
  };
}
