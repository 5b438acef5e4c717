import type {ComponentType} from 'react';

import type {Look} from '@/constants/looks';

import type {ImageFile, Size} from './media';
import type {Unsubscribe} from './system';

export type CameraMode = 'photo' | 'video';
export type Point = {x: number; y: number};

export type CameraLimits = {
  maxZoom: number;
  /** In EV. Both are 0 where exposure cannot be adjusted. */
  minExposureBias: number;
  maxExposureBias: number;
  canFocus: boolean;
  hasTorch: boolean;
};

export type Camera = {
  limits: CameraLimits;
  /** A JPEG in the cache directory, with its upright size. Calls may overlap. */
  takePhoto(): Promise<ImageFile>;
  /** Resolves to a cache file's URI once the recording has stopped. */
  recordVideo(): Promise<string>;
  stopRecording(): void;
  /** Focuses and meters at `point`, in fractions of the preview, until reset. */
  focusAt(point: Point): Promise<void>;
  resetFocus(): Promise<void>;
  /** `bias` is in EV, and is clamped to `limits`. */
  setExposureBias(bias: number): Promise<void>;
};

export type CameraPreviewProps = {
  /** Fixed while mounted: iOS does not report readiness after a change. */
  mode: CameraMode;
  /** A magnification from 1 to `limits.maxZoom`. */
  zoom: number;
  isTorchOn: boolean;
  /** Must be true without the microphone permission. */
  isMuted: boolean;
  /** `camera` works until the preview unmounts. */
  onReady: (camera: Camera) => void;
  onError: (error: unknown) => void;
};

export type LocationFix = {
  lat: number;
  lng: number;
  accuracyMeters: number;
  timestampMs: number;
};

export type LocationProvider = {
  /** Starts with the last known fix. Rejects without the permission. */
  watchPosition(listener: (fix: LocationFix) => void): Promise<Unsubscribe>;
};

/**
 * Points at the ground, in any unit. With the screen in portrait, x is to the
 * right, y is to the top and z is towards the user.
 */
export type Gravity = {x: number; y: number; z: number};

/** Plain data, so that it can cross to another thread. */
export type RenderPlan = Size &
  Pick<Look, 'contrast' | 'tint' | 'blackLevel' | 'grain'> & {
    /** The row-major 3×3 matrix from source pixels to output pixels. */
    transform: number[];
    /** A row-major 4×5 matrix on RGBA. */
    colorMatrix: number[];
    /** In cycles per pixel. */
    grainFrequency: number;
    /** JPEG quality, 0 to 1. */
    quality: number;
  };

export type VideoPlayerProps = {uri: string; isActive: boolean};

export type CaptureCapabilities = {
  /** Fills its parent. iOS crops stills to that shape, so keep it 4:3. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Whether a view's `mixBlendMode` reaches the preview beneath it. */
  canBlendPreview: boolean;
  /** Fills its parent, with controls. Pauses when it stops being active. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
  location: LocationProvider;
  /** `listener` is never called on a device without the sensors. */
  watchGravity: (listener: (gravity: Gravity) => void) => Unsubscribe;
  playHapticTick: () => Promise<void>;
  /** Runs Skia on an upright JPEG, off the JS thread, and returns a JPEG. */
  renderPicture: (jpeg: Uint8Array, plan: RenderPlan) => Promise<Uint8Array>;
};
