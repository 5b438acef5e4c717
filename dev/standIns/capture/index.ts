import type {CaptureCapabilities} from '@/services/capabilities/capture';

import CameraPreview from './CameraPreview';
import {location} from './location';

export const captureCapabilities: CaptureCapabilities = {
  CameraPreview,
  location,
};
