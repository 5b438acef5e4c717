import type {PermissionResponse} from 'expo';
import {Camera} from 'expo-camera';
import * as Location from 'expo-location';
import * as MediaLibrary from 'expo-media-library';
import {Linking} from 'react-native';

import type {PermissionName, Permissions} from '@/services/capabilities/system';

type PermissionCalls = {
  get: () => Promise<PermissionResponse>;
  request: () => Promise<PermissionResponse>;
};

// Without this list Android also asks for audio files.
const MEDIA_TYPES: MediaLibrary.GranularPermission[] = ['photo', 'video'];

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
};

export const permissions: Permissions = {
  getStatus: async name => (await PERMISSION_CALLS[name].get()).status,
  request: async name => (await PERMISSION_CALLS[name].request()).status,
  openSettings: () => Linking.openSettings(),
};
