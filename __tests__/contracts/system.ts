import {expect} from 'expect';

import type {
  PermissionName,
  Permissions,
  SystemCapabilities,
} from '@/services/capabilities/system';

import type {Contract} from './contract';

type Subject = {
  permissions: Permissions;
  denyPermission: (name: PermissionName) => unknown;
};

const PERMISSION_NAMES = [
  'camera',
  'microphone',
  'location',
  'photos',
] as const;

export const permissionsContract: Contract<Subject> = {
  async 'getStatus does not prompt'({permissions}) {
    for (const name of PERMISSION_NAMES) {
      expect(await permissions.getStatus(name)).toBe('undetermined');
    }
  },

  async 'a request affects only the named permission'({permissions}) {
    expect(await permissions.request('camera')).toBe('granted');
    expect(await permissions.getStatus('microphone')).toBe('undetermined');
  },

  async 'a refusal resolves as denied'({permissions, denyPermission}) {
    for (const name of PERMISSION_NAMES) {
      await denyPermission(name);
      expect(await permissions.request(name)).toBe('denied');
    }
  },
};

export const appListingContract: Contract<SystemCapabilities> = {
  async 'the version comes from the app config'({appListing}) {
    expect(await appListing.getVersion()).toMatch(/^\d+\.\d+\.\d+$/);
  },
};
