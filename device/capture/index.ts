import {selectionAsync} from 'expo-haptics';
import {Platform} from 'react-native';

import type {CaptureCapabilities} from '@/services/capabilities/capture';

import CameraPreview from './CameraPreview';
import {watchGravity} from './gravity';
import {location} from './location';
import {renderPicture} from './renderPicture';
import VideoPlayer from './VideoPlayer';

export const captureCapabilities: CaptureCapabilities = {
  CameraPreview,
  // Android draws the preview on a surface of its own, behind the window.
  canBlendPreview: Platform.OS === 'ios',
  VideoPlayer,
  location,
  watchGravity,
  playHapticTick: selectionAsync,
  renderPicture,
};
