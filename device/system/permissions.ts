import {Camera} from 'expo-camera';
import * as Location from 'expo-location';
import * as MediaLibrary from 'expo-media-library';
import {Linking, Platform} from 'react-native';

import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '@/services/capabilities/system';

type PermissionCalls = {
  get: () => Promise<{status: PermissionStatus}>;
  request: () => Promise<{status: PermissionStatus}>;
};

// Without this list Android also asks for audio files.
export const MEDIA_TYPES: MediaLibrary.GranularPermission[] = [
  'photo',
  'video',
];

// From Android 11, adding to the library needs no permission, and asking for
// one would prompt for access to all photos.
const canAlwaysWrite = () =>
  Platform.OS === 'android' && Platform.Version >= 30;
const GRANTED = {status: 'granted'} as const;

const PERMISSION_CALLS: Record<PermissionName, PermissionCalls> = {
  camera: {
    get: Camera.getCameraPermissionsAsync,
    request: Camera.requestCameraPermissionsAsync,
  },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
  photos: {
    get: () => MediaLibrary.getPermissionsAsync(false, MEDIA_TYPES),
    request: () => MediaLibrary.requestPermissionsAsync(false, MEDIA_TYPES),
  },
  libraryWrite: {
    get: async () =>
      canAlwaysWrite() ? GRANTED : MediaLibrary.getPermissionsAsync(true),
    request: async () =>
      canAlwaysWrite() ? GRANTED : MediaLibrary.requestPermissionsAsync(true),
  },
};

export const permissions: Permissions = {
  getStatus: async name => (await PERMISSION_CALLS[name].get()).status,
  request: async name => (await PERMISSION_CALLS[name].request()).status,
  openSettings: () => Linking.openSettings(),
};
