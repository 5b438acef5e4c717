import type {
  PermissionName,
  PermissionStatus,
} from '@/services/capabilities/system';

import {createControlStore} from './createControlStore';

export const usePermissionControls = createControlStore<
  Record<PermissionName, PermissionStatus>
>('permissions', {
  camera: 'undetermined',
  microphone: 'undetermined',
  location: 'undetermined',
  photos: 'undetermined',
  libraryWrite: 'undetermined',
});

type LibraryControls = {
  access: 'all' | 'limited';
  /** Android's photo picker removes GPS, so the app prefers its own there. */
  picker: 'iOS' | 'Android';
};

export const useLibraryControls = createControlStore<LibraryControls>(
  'library',
  {access: 'all', picker: 'iOS'},
);

export const useStorageControls = createControlStore('storage', {
  freeMegabytes: 64_000,
});

/** `townName` is a name from `TOWNS`. Any other value means no fix. */
export const usePositionControls = createControlStore('position', {
  townName: 'Helsinki',
});
