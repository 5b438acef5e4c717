import VideoPlayer from '@/device/capture/VideoPlayer';
import type {CaptureCapabilities} from '@/services/capabilities/capture';

import CameraPreview from './CameraPreview';
import {location} from './location';
import {renderPicture} from './renderPicture';
import {playHapticTick, watchGravity} from './sensors';

export const captureCapabilities: CaptureCapabilities = {
  CameraPreview,
  canBlendPreview: true,
  VideoPlayer,
  location,
  watchGravity,
  playHapticTick,
  renderPicture,
};
