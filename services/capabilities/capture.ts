import type {ComponentType, Ref} from 'react';

import type {ImageFile} from './media';
import type {Unsubscribe} from './system';

export type CameraHandle = {
  /** A JPEG in the cache directory, with its upright size. */
  takePhoto(): Promise<ImageFile>;
};

export type CameraPreviewProps = {
  ref: Ref<CameraHandle>;
  onReady: () => void;
  onError: (error: Error) => void;
};

export type LocationFix = {lat: number; lng: number; timestampMs: number};

export type LocationProvider = {
  /** Requires the location permission. */
  watchPosition(listener: (fix: LocationFix) => void): Promise<Unsubscribe>;
};

export type CaptureCapabilities = {
  /** Fills its parent, which must be 3:4: iOS crops stills to its shape. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  location: LocationProvider;
};
