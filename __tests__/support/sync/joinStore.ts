import {setSyncLocation} from '@/services/sync/syncSettings';
import {attemptSync} from '@/services/sync/syncStatus';

import {openDirectoryStore} from '../format1';
import {createTemporaryDirectory} from '../temporaryDirectory';

export const createTestStore = () =>
  openDirectoryStore(createTemporaryDirectory());

/** Sets up sync through `store` for services on real files, and syncs once. */
export async function joinStore(services, store) {
  Object.assign(services.device, {
    syncProviders: [{openStore: () => store}],
    network: {getType: async () => 'wifi'},
  });
  await setSyncLocation(services.archive, {id: 'test', name: 'Test'});
  await attemptSync(services);
  return services;
}

export async function syncServices(...devices) {
  for (const services of devices) await attemptSync(services);
}
